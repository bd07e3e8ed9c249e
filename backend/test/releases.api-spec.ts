// Data that a release stored must open in every later one. If this fails, add a migration; change
// neither the stored rows nor a migration that has been released.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { connectTo } from '../src/database/database.js';
import { migrate } from '../src/database/migrate.js';
import { loadSettings } from '../src/settings/settings.js';
import { act, book, stock } from './bookings/client.js';
import { TestServer } from './support/server.js';
import { createStorage } from './support/storage.js';

const STORED = fileURLToPath(new URL('releases/0.1.0', import.meta.url));
const LAST_MIGRATION = '7';

const id = (serial) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
const [PHOTO, LICENCE, BOOKING, PAST_BOOKING, REQUEST, OFFER] = [5, 6, 8, 9, 10, 11].map(id);
const TRIP = { id: '01a2ea67-551c-73f4-a469-1f29204e312b' };
const [passenger, driver] = [{ token: 'passenger-token' }, { token: 'driver-token' }];
const NAMES = ['سلمى نبيل', 'Omar Nabil'];
const VAN = { make: 'Toyota', model: 'HiAce', amenities: ['ac', 'usb'], photoKeys: [PHOTO] };

const server = new TestServer({ APP_SECRET: 'the-secret-of-release-0.1' });
const read = async (person, path) => (await server.api(person).get(path).expect(200)).body;
const list = async (person, path) => (await read(person, path)).items;

const emptyTables = [];

beforeAll(async () => {
  server.storage = await createStorage();
  const { env } = server.storage;
  const connection = await connectTo(loadSettings(env), pino({ level: 'silent' }));
  await connection
    .withScripts(async (run) => {
      await migrate(run, LAST_MIGRATION);
      await run(readFileSync(join(STORED, 'rows.sql'), 'utf8'));
      const tables = await run("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
      for (const { tablename } of tables.rows) {
        const { rows } = await run(`SELECT 1 FROM ${tablename}`);
        if (rows.length === 0) emptyTables.push(tablename);
      }
    })
    .finally(() => connection.close());
  cpSync(join(STORED, 'files'), join(env.DATA_DIR, 'files'), { recursive: true });
  server.clock.set('2027-01-11T09:05:00Z');
  await server.start();
  await server.sweep();
}, 120_000);
afterAll(() => server.remove());

test('the stored rows cover every table of their release', () => {
  expect(emptyTables).toEqual([]);
});

test('sessions, PINs, devices and a waiting code still work', async () => {
  expect(await read(passenger, '/me')).toMatchObject({
    phone: '+201001234567',
    name: NAMES[0],
    language: 'ar',
    idStatus: 'verified',
  });
  await server.api(passenger).post('/auth/pin/unlock').send({ pin: '2580' }).expect(200);
  const code = { phone: '+201223456789', code: '795350' };
  await server.api().post('/auth/otp/verify').send(code).expect(200);
  // No call reads a device back.
  expect(await server.db.device.findMany()).toMatchObject([{ pushToken: 'device-1' }]);
});

test("a driver's documents, vehicles, routes, trips and files open", async () => {
  expect(await list(driver, '/documents')).toMatchObject([
    { kind: 'licence', status: 'approved', expiresOn: '2030-06-30', fileKey: LICENCE },
  ]);
  expect(await list(driver, '/vehicles')).toMatchObject([{ ...VAN, plate: 'ق ط ر 4821' }]);
  expect(await list(driver, '/driver/routes')).toMatchObject([{ destCity: 'suez' }]);
  expect(await read(driver, `/driver/trips/${TRIP.id}`)).toMatchObject({ wholePrice: '1500.00' });
  expect(await read(driver, `/driver/trips/${id(12)}`)).toMatchObject({ status: 'completed' });
  const bytes = (name) => readFileSync(join(STORED, 'files', name));
  expect(await read(undefined, `/files/${PHOTO}`)).toEqual(bytes(`${PHOTO}.full.jpg`));
  expect(await read(undefined, `/files/${PHOTO}?size=thumb`)).toEqual(bytes(`${PHOTO}.thumb.jpg`));
  expect(await read(driver, `/files/${LICENCE}`)).toEqual(bytes(`${LICENCE}.full.jpg`));
  await server.api().get(`/files/${LICENCE}`).expect(404);
});

test('search finds the trip by its stop, amenities and price', async () => {
  const path = '/trips?origin=tanta&dest=alexandria&type=van&amenities=ac,usb&maxPrice=180.50';
  expect(await list(undefined, path)).toMatchObject([
    {
      ...TRIP,
      seatsLeft: 8,
      seatPrice: '180.50',
      leg: { boardAt: '2027-01-13T07:15:00.000Z', alightAt: '2027-01-13T09:00:00.000Z' },
      vehicle: VAN,
      driver: { name: 'Karim', ratingAvg: 4, ratingCount: 1 },
    },
  ]);
});

test('notifications read in both languages', async () => {
  const [arabic, english] = [
    await list(passenger, '/notifications'),
    await list(driver, '/notifications'),
  ];
  expect([arabic.length, english.length]).toEqual([4, 4]);
  expect(arabic[0]).toMatchObject({
    refId: REQUEST,
    body: expect.stringMatching(/السويس.*850\.25/),
  });
  expect(english[0]).toMatchObject({ refId: REQUEST, body: expect.stringContaining('Suez') });
});

test('bookings open, keep their idempotency key, and give their seats back', async () => {
  expect(await list(passenger, '/activity?tab=history')).toMatchObject([
    { id: PAST_BOOKING, status: 'completed', stars: 4 },
  ]);
  expect(await read(passenger, `/bookings/${BOOKING}`)).toMatchObject({
    status: 'confirmed',
    passengerNames: NAMES,
    total: '361.00',
    meetingPoint: 'Ramses Square',
    driverPhone: '+201112345678',
    vehicle: { ...VAN, plate: 'ق ط ر 4821' },
  });
  const again = await book(
    server,
    passenger,
    TRIP,
    { seats: 2, passengerNames: NAMES },
    'booking-1',
  );
  expect(again.body.id).toBe(BOOKING);
  await act(server, passenger, { id: BOOKING }, 'cancel').expect(200);
  expect(await stock(server, TRIP)).toMatchObject({ seatsBooked: 0, onSale: [10] });
});

test('an auction opens, and its bid can be accepted', async () => {
  expect(await read(passenger, `/requests/${REQUEST}`)).toMatchObject({
    budget: '900.00',
    notes: 'Two large bags',
    endsAt: '2027-01-12T09:00:00.000Z',
    offers: [{ id: OFFER, price: '850.25', message: 'Door to door' }],
  });
  const { body } = await server.api(passenger).post(`/offers/${OFFER}/accept`).send({});
  expect(body).toMatchObject({ status: 'confirmed', total: '850.25' });
});
