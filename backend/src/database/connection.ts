import type { SqlDriverAdapterFactory } from '@prisma/client/runtime/client';

export const TRANSACTION_LIMIT_MS = 60_000;

/** Runs a script of one or more statements, and gives the last one's rows. */
export type RunScript = (sql: string) => Promise<{ rows: unknown[] }>;

/** All that differs between the embedded database and a PostgreSQL server. */
export interface Connection {
  adapter: SqlDriverAdapterFactory;
  /** Prisma cannot run scripts, so migrations get one raw connection. */
  withScripts(use: (run: RunScript) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}
