import { Injectable } from '@nestjs/common';
import type { BodyOf, meApi } from '@sekka/contract';
import { Database } from '../database/database.js';
import { Images } from '../files/images.js';
import type { User } from '../generated/client.js';
import { holdAccount } from './standing.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly images: Images,
  ) {}

  update(userId: string, change: BodyOf<typeof meApi.update>): Promise<User> {
    return this.db.transact(async (work) => {
      const before = await holdAccount(work, userId);
      const user = await work.tx.user.update({
        where: { id: userId },
        data: { ...change, isDriver: change.activeRole === 'driver' || undefined },
      });
      if (change.photoKey) {
        await this.images.requirePhotos(work, userId, [change.photoKey], 'photoKey');
      }
      if (before.photoKey !== null && before.photoKey !== user.photoKey) {
        await this.images.release(work, [before.photoKey]);
      }
      return user;
    });
  }
}
