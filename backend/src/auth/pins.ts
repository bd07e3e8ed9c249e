import { Injectable } from '@nestjs/common';
import { type authApi, type BodyOf, MAX_TRIES } from '@sekka/contract';
import bcrypt from 'bcrypt';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import type { User } from '../generated/client.js';
import { Secret } from '../settings/secret.js';
import { holdAccount, holdSession } from '../users/standing.js';
import type { Caller } from './caller.js';
import { Sessions } from './sessions.js';

const BCRYPT_COST = 10;

/** A PIN belongs to one device's session, and five wrong ones in a row end that session. */
@Injectable()
export class Pins {
  constructor(
    private readonly db: Database,
    private readonly secret: Secret,
    private readonly sessions: Sessions,
  ) {}

  async set({ sessionId, user }: Caller, body: BodyOf<typeof authApi.setPin>): Promise<User> {
    const oldHash = await this.storedHash(sessionId);
    if (oldHash !== null) {
      if (body.currentPin === undefined) throw ApiError.atFields({ currentPin: 'required' });
      await this.check(sessionId, oldHash, 'currentPin', body.currentPin);
    }
    const pinHash = await bcrypt.hash(this.secret.hash('pin', body.pin), BCRYPT_COST);
    return this.db.transact(async (work) => {
      const { tx } = work;
      await holdAccount(work, user.id);
      const { count } = await tx.session.updateMany({
        where: { id: sessionId, pinHash: oldHash },
        data: { pinHash },
      });
      if (count === 0) {
        await holdSession(work, sessionId);
        throw ApiError.atFields({ currentPin: 'required' });
      }
      return tx.user.update({ where: { id: user.id }, data: { name: body.name } });
    });
  }

  async unlock({ sessionId }: Caller, pin: string): Promise<void> {
    const hash = await this.storedHash(sessionId);
    if (hash === null) throw new ApiError('pin_not_set');
    await this.check(sessionId, hash, 'pin', pin);
  }

  private async storedHash(id: string): Promise<string | null> {
    const session = await this.db.client.session.findUnique({ where: { id } });
    if (session === null) throw new ApiError('unauthenticated');
    return session.pinHash;
  }

  /**
   * The slow comparison holds no lock. Its result is told only if recording it finds the session
   * still alive, so parallel guesses learn no more than five in a row would.
   */
  private async check(id: string, hash: string, field: string, pin: string): Promise<void> {
    const right = await bcrypt.compare(this.secret.hash('pin', pin), hash);
    const triesLeft = await this.db.transact(async (work) => {
      const [session] = await work.tx.session.updateManyAndReturn({
        where: { id },
        data: { pinFailures: right ? 0 : { increment: 1 } },
      });
      const left = MAX_TRIES - (session?.pinFailures ?? MAX_TRIES);
      if (left <= 0) await this.sessions.end(work, { id });
      return left;
    });
    if (triesLeft <= 0) throw new ApiError('pin_locked');
    if (!right) throw ApiError.atFields({ [field]: 'wrong_pin' }, { triesLeft });
  }
}
