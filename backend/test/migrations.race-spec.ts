import { readdirSync } from 'node:fs';
import pg from 'pg';
import { pino } from 'pino';
import { packagePath } from '../src/common/paths.js';
import { Database } from '../src/database/database.js';
import { loadSettings } from '../src/settings/settings.js';
import { storageForFile } from './support/storage.js';

const newStorage = storageForFile();
const open = (env) => Database.open(loadSettings(env), pino({ level: 'silent' }));

async function query({ DATABASE_URL }, sql) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

test('servers that start together apply each migration once', async () => {
  const env = await newStorage();
  const opened = await Promise.all([open(env), open(env), open(env)]);
  await Promise.all(opened.map((db) => db.close()));
  const applied = await query(env, 'SELECT version FROM schemaversion WHERE version > 0');
  expect(applied).toHaveLength(readdirSync(packagePath('prisma/migrations')).length);
});

test('a migration that fails leaves the database as it was', async () => {
  const env = await newStorage();
  await query(env, 'CREATE TABLE bookings (other integer)');
  await expect(open(env)).rejects.toThrow(
    'cannot be migrated: relation "bookings" already exists.',
  );
  const tables = await query(env, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  expect(tables).toEqual([{ tablename: 'bookings' }]);
});

test('a database from a newer release is refused', async () => {
  const env = await newStorage();
  await (await open(env)).close();
  await query(env, 'INSERT INTO schemaversion (version) VALUES (999)');
  await expect(open(env)).rejects.toThrow('written by a newer Sekka');
});
