import { Injectable } from '@nestjs/common';
import type { authApi, BodyOf, ReplyOf } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { RegionService } from '../region/region.service.js';
import { presentUser } from '../users/user.view.js';
import type { Caller } from './caller.js';
import { Reviewers } from './reviewers.js';
import { Sessions } from './sessions.js';
import { SignInCodes } from './sign-in-codes.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
    private readonly reviewers: Reviewers,
  ) {}

  requestCode(body: BodyOf<typeof authApi.requestCode>): Promise<void> {
    return this.codes.send(this.regions.phone(body.phone), body.language);
  }

  signIn(body: BodyOf<typeof authApi.verifyCode>): Promise<ReplyOf<typeof authApi.verifyCode>> {
    const phone = this.regions.phone(body.phone);
    return this.codes.redeem(phone, body.code, async (work) => {
      const known = await work.tx.user.findUnique({ where: { phone } });
      const user =
        known ??
        (await work.tx.user.create({
          data: { phone, language: body.language, createdAt: this.clock.now() },
        }));
      return {
        token: await this.sessions.start(work, user.id),
        user: presentUser(user, this.reviewers.has(phone)),
        isNew: known === null,
      };
    });
  }

  signOut({ sessionId }: Caller): Promise<void> {
    return this.db.transact((work) => this.sessions.end(work, { id: sessionId }));
  }
}
