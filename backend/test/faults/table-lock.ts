import pg from 'pg';
import { eventually } from '../support/process.js';

/** Holds up every write to a table, which leaves the servers in the middle of their transactions. */
export async function lockTable(url: string, table: string, mode = 'EXCLUSIVE') {
  const client = new pg.Client(url);
  // Some tests stop the database under it.
  client.on('error', () => {});
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table} IN ${mode} MODE`);
  const waiting = async () =>
    (await client.query('SELECT FROM pg_locks WHERE NOT granted')).rowCount;
  return {
    awaitedBy: (count: number) => eventually(async () => (await waiting()) >= count),
    release: () => client.end(),
  };
}
