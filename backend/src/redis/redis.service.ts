import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Redis, type RedisOptions } from 'ioredis';
import { LOG, type Log } from '../common/log.js';
import { SETTINGS, type Settings } from '../settings/settings.js';

@Injectable()
export class RedisService implements OnApplicationShutdown {
  private readonly clients: Redis[] = [];

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** A connection of the caller's own, or null where the server runs alone. */
  connect(options: RedisOptions): Redis | null {
    if (this.settings.REDIS_URL === undefined) return null;
    const client = new Redis(this.settings.REDIS_URL, options);
    client.on('error', (err: Error) => this.log.warn({ cause: err.message }, 'redis unreachable'));
    this.clients.push(client);
    return client;
  }

  onApplicationShutdown(): void {
    for (const client of this.clients) client.disconnect();
  }
}
