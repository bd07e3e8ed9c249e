import { createHash } from 'node:crypto';
import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import type { Log } from '../common/log.js';
import { messageOf, StartupError } from '../common/startup-error.js';
import { type Connection, TRANSACTION_LIMIT_MS } from './connection.js';

/** SQL that starts with this is prepared once on each connection, not planned on each call. */
export const PREPARED = '/* prepared */';

export function statementName({ sql }: { sql: string }): string {
  return sql.startsWith(PREPARED) ? createHash('sha1').update(sql).digest('base64url') : '';
}

function reportLoss(log: Log): (err: Error) => void {
  return (err) => log.warn({ err }, 'database connection lost');
}

export function openPool(url: string, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // A connection's prepared plans go with it, so it outlasts a lull.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that freezes or loses power would otherwise hold its locks against all the others.
    idle_in_transaction_session_timeout: TRANSACTION_LIMIT_MS,
    // The adapter sends instants without a zone. Compiling costs more than any query here saves.
    options: '-c timezone=UTC -c jit=off',
  });
  return pool.on('error', reportLoss(log));
}

export function openPostgres(url: string, log: Log): Connection {
  const pool = openPool(url, log);
  return {
    adapter: new PrismaPg(pool, {
      statementNameGenerator: statementName,
      onConnectionError: reportLoss(log),
    }),
    withScripts: async (use) => {
      const client = await pool.connect().catch((error: unknown) => {
        throw new StartupError(
          `The database at DATABASE_URL cannot be reached: ${messageOf(error)}.`,
        );
      });
      client.on('error', reportLoss(log));
      try {
        await use(async (sql) => ({ rows: [await client.query(sql)].flat().at(-1)?.rows ?? [] }));
      } finally {
        // Closing it also undoes a transaction that a script left open.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
