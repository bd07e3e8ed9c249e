import { addCrowd, halfWritten, startSeeder, streamBookings } from './faults/scene.js';
import { inconsistentTrips } from './support/demo.js';
import { eventually, processLauncher } from './support/process.js';

const launch = processLauncher();

let seeder;
afterAll(() => seeder?.remove());

test('kill -9 among bookings loses no acknowledged one, and a repeat books the rest once', async () => {
  seeder = await startSeeder();
  const crowd = await addCrowd(seeder);
  await seeder.stop();

  const server = await launch(seeder.shared).ready();
  const stream = streamBookings(server, crowd);
  await eventually(() => stream.answered(201).length >= 40);
  await server.stop('SIGKILL');
  const calls = await stream.end();
  expect(new Set(calls.map(({ status }) => status))).toEqual(new Set([201, 0]));

  await seeder.start();
  const stored = (await seeder.db.booking.findMany()).map(({ id }) => id);
  expect(stored).toEqual(expect.arrayContaining(stream.answered(201).map(({ id }) => id)));
  expect([await inconsistentTrips(seeder), await halfWritten(seeder)]).toEqual([[], []]);

  for (const { send } of stream.answered(0)) await send(seeder).expect(201);
  expect(await seeder.db.booking.count()).toBe(calls.length);
  expect(await inconsistentTrips(seeder)).toEqual([]);
}, 180_000);
