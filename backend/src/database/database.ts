import type { Log } from '../common/log.js';
import { type Prisma, PrismaClient } from '../generated/client.js';
import type { Settings } from '../settings/settings.js';
import { type Connection, TRANSACTION_LIMIT_MS } from './connection.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';

/** One transaction. The embedded database has a single connection, so use only `tx` inside. */
export interface Work {
  tx: Prisma.TransactionClient;
  /** For what must not happen unless the change is committed, such as an event. */
  afterCommit(effect: () => void | Promise<void>): void;
}

export async function connectTo(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Log,
): Promise<Connection> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL, log);
  return (await import('./embedded.js')).openEmbedded(DATA_DIR);
}

export class Database {
  readonly client: PrismaClient;

  private constructor(
    private readonly connection: Connection,
    private readonly log: Log,
  ) {
    this.client = new PrismaClient({
      adapter: connection.adapter,
      transactionOptions: { maxWait: 14_000, timeout: TRANSACTION_LIMIT_MS },
    });
  }

  static async open(settings: Settings, log: Log): Promise<Database> {
    const connection = await connectTo(settings, log);
    try {
      await connection.withScripts(migrate);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new Database(connection, log);
  }

  async transact<Result>(change: (work: Work) => Promise<Result>): Promise<Result> {
    const effects: (() => void | Promise<void>)[] = [];
    const result = await this.client.$transaction((tx) =>
      change({ tx, afterCommit: (effect) => void effects.push(effect) }),
    );
    for (const effect of effects) {
      try {
        await effect();
      } catch (err) {
        // The change stands, so its caller must still be told that it succeeded.
        this.log.error({ err }, 'an effect of a committed change failed');
      }
    }
    return result;
  }

  async close(): Promise<void> {
    await this.client.$disconnect();
    await this.connection.close();
  }
}
