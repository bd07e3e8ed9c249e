import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { postgresProgram } from '../../scripts/programs.js';
import { startPostgres } from '../../scripts/services.js';
import { booked, read } from './bookings/client.js';
import { startSeeder } from './faults/scene.js';
import { processLauncher } from './support/process.js';
import { storageForFile } from './support/storage.js';
import { sendPhoto } from './support/uploads.js';

const launch = processLauncher();
const newStorage = storageForFile();
const PIN = { pin: '2580' };

let postgres, seeder;
afterEach(async () => {
  await seeder?.remove();
  await postgres?.remove();
});

/** A booking is in the database, a photo in the files, and a PIN needs the secret. */
async function addRecords() {
  const { passenger, booking } = await booked(seeder);
  await seeder.api(passenger).post('/auth/pin').send(PIN).expect(200);
  const photo = `/files/${(await sendPhoto(seeder, passenger).expect(201)).body.fileKey}`;
  const look = async (server) => {
    await server.api(passenger).post('/auth/pin/unlock').send(PIN).expect(200);
    return [
      await read(server, passenger, booking),
      (await server.api().get(photo).expect(200)).body,
      (await server.api().get('/trips?origin=cairo').expect(200)).body.items,
    ];
  };
  return { look, seen: await look(seeder) };
}

/** These are the commands of docs/deployment.md. */
async function moveFolderByArchive() {
  const [{ DATA_DIR: shelf }, restored] = [await newStorage(), await newStorage()];
  const archive = join(shelf, 'sekka.tar.gz');
  execFileSync('tar', ['-czf', archive, '-C', seeder.shared.DATA_DIR, '.']);
  rmSync(seeder.shared.DATA_DIR, { recursive: true });
  execFileSync('tar', ['-xzf', archive, '-C', restored.DATA_DIR]);
  return restored;
}

test('the embedded database, files and secret come back from an archive of DATA_DIR', async () => {
  seeder = await startSeeder();
  const { look, seen } = await addRecords();
  await seeder.stop();
  expect(await look(await launch(await moveFolderByArchive()).ready())).toEqual(seen);
}, 180_000);

test('PostgreSQL comes back from a dump taken while the server runs', async () => {
  postgres = await startPostgres();
  seeder = await startSeeder({ DATABASE_URL: postgres.url });
  const { look, seen } = await addRecords();
  const run = (name, args, input?) => execFileSync(postgresProgram(name), args, { input });
  const dump = run('pg_dump', ['--format=custom', postgres.url]);
  const folder = await moveFolderByArchive();
  await seeder.stop();
  await postgres.remove();

  postgres = await startPostgres();
  run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${postgres.url}`], dump);
  run('psql', [postgres.url, '-c', 'VACUUM ANALYZE']);
  const server = await launch({ ...folder, DATABASE_URL: postgres.url }).ready();
  expect(await look(server)).toEqual(seen);
}, 180_000);
