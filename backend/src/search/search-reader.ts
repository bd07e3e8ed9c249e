import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Pool } from 'pg';
import { LOG, type Log } from '../common/log.js';
import { Database } from '../database/database.js';
import { openPool } from '../database/postgres.js';
import { SETTINGS, type Settings } from '../settings/settings.js';

/**
 * Where searches run. On PostgreSQL they have connections of their own, so that a crowd of
 * searches never keeps a booking waiting for one, and they skip Prisma's work on each call.
 */
@Injectable()
export class SearchReader implements OnApplicationShutdown {
  private readonly pool: Pool | null;

  constructor(
    private readonly db: Database,
    @Inject(SETTINGS) { DATABASE_URL }: Settings,
    @Inject(LOG) log: Log,
  ) {
    this.pool = DATABASE_URL ? openPool(DATABASE_URL, log) : null;
  }

  /** The `json` column of a query that gives one row. */
  async json({ name, text }: { name: string; text: string }, values: unknown[]): Promise<string> {
    const rows = this.pool
      ? (await this.pool.query({ name, text, values })).rows
      : await this.db.client.$queryRawUnsafe(text, ...values);
    return (rows as [{ json: string }])[0].json;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool?.end();
  }
}
