import { once } from 'node:events';
import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Redis, type RedisOptions } from 'ioredis';
import { LOG, type Log } from '../common/log.js';
import { messageOf, StartupError } from '../common/startup-error.js';
import { SETTINGS, type Settings } from '../settings/settings.js';

const SILENCE_MS = 3000;

/** A command that cannot go now is dropped, so an outage builds up no queue and no late replay. */
const NOW_OR_NEVER: RedisOptions = {
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  commandTimeout: 500,
  socketTimeout: SILENCE_MS,
};

/** Subscriptions are few and must outlast any outage. Only a probe finds a listener's line dead. */
const UNTIL_DONE: RedisOptions = { maxRetriesPerRequest: null, keepAlive: 10_000 };

/** Socket.IO's adapter awaits none of its commands, so one that failed would end the process. */
class ForgivingRedis extends Redis {
  override sendCommand(...args: Parameters<Redis['sendCommand']>): unknown {
    args[0].promise.catch((error: unknown) => this.emit('dropped', error));
    return super.sendCommand(...args);
  }
}

/** Each caller gets a connection of its own, or null where the server runs alone. */
@Injectable()
export class RedisService implements OnModuleInit, OnApplicationShutdown {
  private readonly clients: Redis[] = [];
  private readonly firstTries: Promise<unknown>[] = [];

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  sender(): Redis | null {
    return this.connect(NOW_OR_NEVER);
  }

  listener(): Redis | null {
    return this.connect(UNTIL_DONE);
  }

  /** An absent Redis may come back, but a wrong password will not mend itself. */
  async onModuleInit(): Promise<void> {
    const outcomes = await Promise.all(this.firstTries);
    const refusal = outcomes.map(messageOf).find((text) => /^(WRONGPASS|NOAUTH)/.test(text));
    if (refusal) throw new StartupError(`Redis at REDIS_URL refuses this server: ${refusal}.`);
  }

  onApplicationShutdown(): void {
    for (const client of this.clients) client.disconnect();
  }

  private connect(options: RedisOptions): Redis | null {
    if (this.settings.REDIS_URL === undefined) return null;
    const client = new ForgivingRedis(this.settings.REDIS_URL, options);
    // Only the message: the error itself carries its command, which may be the password.
    client.on('error', (err) => this.log.warn({ cause: messageOf(err) }, 'redis unreachable'));
    client.on('dropped', (err) => this.log.debug({ cause: messageOf(err) }, 'redis call dropped'));
    this.clients.push(client);
    const ready = once(client, 'ready', { signal: AbortSignal.timeout(SILENCE_MS) });
    this.firstTries.push(ready.catch((error: unknown) => error));
    return client;
  }
}
