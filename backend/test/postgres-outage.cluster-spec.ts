import { startPostgres } from '../../scripts/services.js';
import { book, outcome } from './bookings/client.js';
import { addCrowd, halfWritten, startSeeder, streamBookings } from './faults/scene.js';
import { lockTable } from './faults/table-lock.js';
import { inconsistentTrips } from './support/demo.js';
import { newPhone } from './support/fixtures.js';
import { eventually, processLauncher } from './support/process.js';
import { sendPhoto } from './support/uploads.js';

const launch = processLauncher(afterAll);
const SEARCH = '/trips?origin=cairo&dest=alexandria';

let postgres, seeder, crowd, server;

beforeAll(async () => {
  postgres = await startPostgres();
  seeder = await startSeeder({ DATABASE_URL: postgres.url });
  crowd = await addCrowd(seeder);
  server = await launch(seeder.shared).ready();
}, 180_000);
afterAll(async () => {
  await seeder?.remove();
  await postgres?.remove();
});

async function statuses() {
  const [[person], [trip]] = [crowd.passengers, crowd.trips.slice(-1)];
  const replies = await Promise.all([
    server.api().get('/health'),
    server.api().get(SEARCH),
    server.api().get('/trips/calendar?origin=cairo&dest=alexandria'),
    server.api().get(`/trips/${trip.id}`),
    server.api(person).get('/activity'),
    server.api().post('/auth/otp/request').send({ phone: newPhone() }),
    book(server, person, trip),
    sendPhoto(server, person),
  ]);
  return replies.map(({ status }) => status);
}

describe.each([
  ['a clean shutdown', 'SIGINT'],
  ['an immediate shutdown', 'SIGQUIT'],
])('after %s', (_, signal) => {
  test('calls in mid-transaction and new ones get 503, leave nothing, and then work again', async () => {
    const before = await seeder.db.booking.count();
    // A booking writes its notifications last.
    const lock = await lockTable(postgres.url, 'notifications');
    const open = Promise.all(
      crowd.passengers.map((person, index) => book(server, person, crowd.trips[index])),
    );
    await lock.awaitedBy(crowd.passengers.length);
    await postgres.stop(signal);
    try {
      expect(new Set((await open).map(outcome))).toEqual(new Set(['503 unavailable']));
      expect(await statuses()).toEqual(Array(8).fill(503));
      await server.api().get('/health/live').expect(200);
    } finally {
      await postgres.start();
    }
    expect(await seeder.db.booking.count()).toBe(before);
    expect(await statuses()).toEqual([200, 200, 200, 200, 200, 200, 201, 201]);
  });

  test('a stream of bookings and searches sees only success and 503, and loses nothing', async () => {
    const stream = streamBookings(server, crowd);
    const searched = new Set();
    let searching = true;
    const searches = (async () => {
      while (searching) searched.add((await server.api().get(SEARCH)).status);
    })();
    try {
      await eventually(() => stream.answered(201).length >= 16);
      await postgres.stop(signal);
      await eventually(() => searched.has(503) && stream.answered(503).length > 0);
      await postgres.start();
    } finally {
      searching = false;
    }
    const [calls] = await Promise.all([stream.end(), searches]);

    expect(new Set(calls.map(({ status }) => status))).toEqual(new Set([201, 503]));
    expect(searched).toEqual(new Set([200, 503]));
    const ids = stream.answered(201).map(({ id }) => id);
    expect(await seeder.db.booking.count({ where: { id: { in: ids } } })).toBe(ids.length);
    expect([await inconsistentTrips(seeder), await halfWritten(seeder)]).toEqual([[], []]);
  });
});

test('a database with no connection to spare gives 503', async () => {
  await seeder.db.$executeRaw`CREATE ROLE scarce LOGIN PASSWORD 'scarce' IN ROLE postgres`;
  const url = Object.assign(new URL(postgres.url), { username: 'scarce', password: 'scarce' });
  const starved = await launch({ ...seeder.shared, DATABASE_URL: url.href }).ready();
  await seeder.db.$executeRaw`ALTER ROLE scarce CONNECTION LIMIT 0`;
  await starved.api().get(SEARCH).expect(503);
  await seeder.db.$executeRaw`ALTER ROLE scarce CONNECTION LIMIT -1`;
  await starved.api().get(SEARCH).expect(200);
});

test('a server that loses the database while it migrates says so in one sentence', async () => {
  const holder = await lockTable(postgres.url, 'schemaversion', 'ACCESS EXCLUSIVE');
  const starting = launch(seeder.shared);
  await holder.awaitedBy(1);
  await postgres.stop('SIGQUIT');
  expect(await starting.exited).toBe(1);
  expect(starting.stderr).toMatch(/^The database cannot be migrated: [^\n]+\.\n$/);
});

test('the server has not crashed, and shuts down cleanly while the database is away', async () => {
  await postgres.stop();
  expect([await server.stop(), server.stderr]).toEqual([0, '']);
});
