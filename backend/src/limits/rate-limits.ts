import { Inject, Injectable } from '@nestjs/common';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { ApiError } from '../common/api-error.js';
import { RedisService } from '../redis/redis.service.js';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { addressKey } from './address-key.js';

/** Calls allowed in `duration` seconds. Mobile carriers put many people behind one address. */
export const RATE_LIMITS = {
  address: { points: 1800, duration: 60 },
  account: { points: 600, duration: 60 },
  smsByAddress: { points: 60, duration: 600 },
  uploadByAccount: { points: 120, duration: 3600 },
};

type LimitName = keyof typeof RATE_LIMITS;

@Injectable()
export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterAbstract>();

  constructor(@Inject(SETTINGS) settings: Settings, redis: RedisService) {
    if (!settings.RATE_LIMITS) return;
    const storeClient = redis.sender();
    for (const [name, limit] of Object.entries(RATE_LIMITS)) {
      const options = { ...limit, keyPrefix: `limit:${name}` };
      const own = new RateLimiterMemory(options);
      const shared =
        storeClient && new RateLimiterRedis({ ...options, storeClient, insuranceLimiter: own });
      this.limiters.set(name, shared ?? own);
    }
  }

  /** Counts one call, or refuses it with 429. `key` is an address or an account's id. */
  async spend(name: LimitName, key: string | undefined): Promise<void> {
    try {
      await this.limiters.get(name)?.consume(addressKey(key ?? 'unknown'));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const retryAfter = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      throw new ApiError('rate_limited', { retryAfter });
    }
  }
}
