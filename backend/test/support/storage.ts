import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(sql) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty data folder and, for `postgres`, an empty database: the settings that name them. */
export async function createStorage(database = globalThis.DATABASE) {
  const env: Record<string, string> = { DATA_DIR: mkdtempSync(join(tmpdir(), 'sekka-')) };
  const name = `sekka_test_${randomBytes(6).toString('hex')}`;
  if (database === 'postgres') {
    if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL, or use npm test');
    await administer(`CREATE DATABASE ${name}`);
    const url = new URL(process.env.TEST_DATABASE_URL);
    url.pathname = name;
    env.DATABASE_URL = url.href;
  }
  return {
    env,
    async remove() {
      if (env.DATABASE_URL) await administer(`DROP DATABASE ${name} WITH (FORCE)`);
      rmSync(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** Gives a way to make empty storage that is removed after the file's tests. */
export function storageForFile() {
  const made = [];
  afterAll(() => Promise.all(made.map((storage) => storage.remove())));
  return async (): Promise<Record<string, string>> => {
    const storage = await createStorage();
    made.push(storage);
    return storage.env;
  };
}
