import { randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import {
  CODE_LENGTH,
  CODE_RESEND_SECONDS,
  HOUR_MS,
  type Language,
  MAX_TRIES,
  MINUTE_MS,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { LOG, type Log } from '../common/log.js';
import { Database, type Work } from '../database/database.js';
import type { SignInCode } from '../generated/client.js';
import { Secret } from '../settings/secret.js';
import { Sweeper } from '../sweep/sweeper.js';
import { mayHaveSent, SmsSender } from './sms.js';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const SENDS_AN_HOUR = 4;

function refuseUntil(
  code: 'code_locked' | 'code_limit' | 'code_too_soon',
  since: Date | undefined,
  waitMs: number,
  now: Date,
): void {
  const leftMs = since === undefined ? 0 : since.getTime() + waitMs - now.getTime();
  if (leftMs > 0) throw new ApiError(code, { retryAfter: Math.ceil(leftMs / 1000) });
}

/** One-time codes. Their limits live in the database, under a row lock, so that they always hold. */
@Injectable()
export class SignInCodes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    private readonly sms: SmsSender,
    @Inject(LOG) private readonly log: Log,
    sweeper: Sweeper,
  ) {
    sweeper.add('forget old codes', async (now) => {
      const touchedAt = { lt: new Date(now.getTime() - HOUR_MS) };
      await db.client.signInCode.deleteMany({ where: { touchedAt } });
      return false;
    });
  }

  async send(phone: string, language: Language): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = this.secret.hash('code', phone, code);
    const now = this.clock.now();
    const before = await this.db.transact(async (work) => {
      const state = await this.lock(work, phone, now);
      refuseUntil('code_limit', state.sentAt.at(-SENDS_AN_HOUR), HOUR_MS, now);
      refuseUntil('code_too_soon', state.sentAt.at(-1), CODE_RESEND_SECONDS * 1000, now);
      await work.tx.signInCode.update({
        where: { phoneHash: state.phoneHash },
        data: {
          codeHash,
          codeExpiresAt: new Date(now.getTime() + CODE_LIFE_MS),
          sentAt: [...state.sentAt, now],
        },
      });
      return state;
    });
    try {
      await this.sms.sendCode(phone, code, language);
    } catch (err) {
      this.log.error({ err }, 'sms failed');
      // Otherwise a slow gateway would send without limit, and none of its codes would work.
      if (mayHaveSent(err)) return;
      // A code that never left costs no send, and the earlier one still works.
      await this.db.client.signInCode.updateMany({
        where: { phoneHash: before.phoneHash, codeHash },
        data: {
          codeHash: before.codeHash,
          codeExpiresAt: before.codeExpiresAt,
          sentAt: before.sentAt,
        },
      });
      throw new ApiError('sms_failed');
    }
  }

  /** Uses the code up and runs `admit` in the same transaction. */
  async redeem<Result>(
    phone: string,
    code: string,
    admit: (work: Work) => Promise<Result>,
  ): Promise<Result> {
    const now = this.clock.now();
    // A wrong try is returned, not thrown, so that its count is committed.
    const outcome = await this.db.transact(async (work) => {
      const { phoneHash, codeHash, codeExpiresAt, failedAt } = await this.lock(work, phone, now);
      refuseUntil('code_locked', failedAt.at(-MAX_TRIES), HOUR_MS, now);
      const right =
        codeHash === this.secret.hash('code', phone, code) && now < (codeExpiresAt ?? now);
      await work.tx.signInCode.update({
        where: { phoneHash },
        data: right ? { codeHash: null, failedAt: [] } : { failedAt: [...failedAt, now] },
      });
      return right
        ? { admitted: await admit(work) }
        : { triesLeft: MAX_TRIES - failedAt.length - 1 };
    });
    if ('triesLeft' in outcome) throw ApiError.atFields({ code: 'wrong_code' }, outcome);
    return outcome.admitted;
  }

  /** The number's state, holding only the last hour's sends and failures. */
  private async lock({ tx }: Work, phone: string, now: Date): Promise<SignInCode> {
    const phoneHash = this.secret.hash('phone', phone);
    await tx.$executeRaw`
      INSERT INTO sign_in_codes ("phoneHash", "touchedAt") VALUES (${phoneHash}, ${now})
      ON CONFLICT ("phoneHash") DO UPDATE SET "touchedAt" = excluded."touchedAt"`;
    const state = await tx.signInCode.findUniqueOrThrow({ where: { phoneHash } });
    const recent = (at: Date): boolean => now.getTime() - at.getTime() < HOUR_MS;
    return {
      ...state,
      sentAt: state.sentAt.filter(recent),
      failedAt: state.failedAt.filter(recent),
    };
  }
}
