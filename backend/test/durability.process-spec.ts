import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { processLauncher } from './support/process.js';
import { storageForFile } from './support/storage.js';

const launch = processLauncher();
const newStorage = storageForFile();

/** Loaded into the server: notes each file that it really syncs. */
const RECORDER = `
  const fs = require('node:fs');
  const fsync = fs.fsyncSync;
  fs.fsyncSync = (file) => {
    fsync(file);
    fs.appendFileSync(process.env.SYNCED, fs.fstatSync(file).ino + '\\n');
  };`;

test('the embedded database syncs its first files, and its log before a commit is answered', async () => {
  const { DATA_DIR } = await newStorage();
  const [recorder, SYNCED] = [join(DATA_DIR, 'recorder.cjs'), join(DATA_DIR, 'synced')];
  writeFileSync(recorder, RECORDER);
  const synced = () => readFileSync(SYNCED, 'utf8').split('\n').filter(Boolean).map(Number);
  const inode = (path) => statSync(join(DATA_DIR, 'database', path)).ino;

  const server = await launch({ DATA_DIR, SYNCED, NODE_OPTIONS: `-r "${recorder}"` }).ready();
  expect(synced()).toContain(inode('PG_VERSION'));

  const person = await server.signIn('+201001234567');
  const log = readdirSync(join(DATA_DIR, 'database/pg_wal')).map((name) => inode(`pg_wal/${name}`));
  for (const name of ['Hala', 'Mona']) {
    writeFileSync(SYNCED, '');
    await server.api(person).patch('/me').send({ name }).expect(200);
    expect(synced().filter((file) => log.includes(file))).not.toEqual([]);
  }
  await server.stop();
});
