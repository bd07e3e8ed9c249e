import { Injectable } from '@nestjs/common';
import type { BodyOf, meApi } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import type { User } from '../generated/client.js';

@Injectable()
export class UsersService {
  constructor(private readonly db: Database) {}

  update(userId: string, change: BodyOf<typeof meApi.update>): Promise<User> {
    return this.db.transact(async ({ tx }) => {
      if (change.photoKey) {
        const where = { key: change.photoKey, ownerId: userId, purpose: 'photo' } as const;
        if ((await tx.storedFile.count({ where })) === 0) {
          throw ApiError.atFields({ photoKey: 'invalid' });
        }
      }
      return tx.user.update({
        where: { id: userId, deletedAt: null },
        data: { ...change, isDriver: change.activeRole === 'driver' || undefined },
      });
    });
  }
}
