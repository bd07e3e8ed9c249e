import { DAY_MS, HOUR_MS, MAX_TRIES } from '@sekka/contract';
import { startPostgres, startRedis } from '../../scripts/services.js';
import { RATE_LIMITS } from '../src/limits/rate-limits.js';
import { book, booked, outcome, stock } from './bookings/client.js';
import { several, startSeeder } from './faults/scene.js';
import { lockTable } from './faults/table-lock.js';
import { inconsistentTrips } from './support/demo.js';
import { addPassenger, addPerson, addTrip, newPhone } from './support/fixtures.js';
import { eventually, processLauncher } from './support/process.js';
import { addBidder, addOffer, addRequest, requestCalls } from './support/requests.js';
import { sendPhoto } from './support/uploads.js';

const launch = processLauncher(afterAll);
const DUE = 10;

let postgres, redis, seeder, first, second;

const fromNow = (ms) => new Date(Date.now() + ms);
const alternately = (index) => (index % 2 === 0 ? first : second);

/** Written three days ago, so that every timed rule has rows to handle. */
async function addBacklog() {
  await several(DUE, async () => {
    await booked(seeder, { instantBook: false, departAt: fromNow(DAY_MS) });
    await booked(seeder, { departAt: fromNow(-2 * DAY_MS) });
    await addOffer(seeder, await addRequest(seeder, { departAt: fromNow(-DAY_MS) }));
    await addOffer(seeder, await addRequest(seeder, { endsAt: fromNow(-HOUR_MS) }));
  });
  await seeder.db.notification.deleteMany();
}

beforeAll(async () => {
  [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  seeder = await startSeeder({ DATABASE_URL: postgres.url }, fromNow(-3 * DAY_MS));
  await addBacklog();
  // Each server sweeps as it starts. The lock makes sure that the two sweeps overlap.
  const lock = await lockTable(postgres.url, 'notifications');
  const env = { ...seeder.shared, REDIS_URL: redis.url, RATE_LIMITS: 'on' };
  [first, second] = await Promise.all([launch(env).ready(), launch(env).ready()]);
  await lock.awaitedBy(2);
  await lock.release();
}, 180_000);
afterAll(async () => {
  await seeder?.remove();
  await Promise.all([postgres?.remove(), redis?.remove()]);
});

test('each timed rule fires once, and tells each person once', async () => {
  const { db } = seeder;
  const unhandled = () => db.$queryRaw`
    SELECT id FROM bookings WHERE status IN ('pending', 'confirmed')
    UNION SELECT id FROM trips WHERE "arriveAt" < now() AND status <> 'completed'
    UNION SELECT id FROM trip_requests WHERE status = 'open' AND NOT "closeAnnounced"`;
  await eventually(async () => (await unhandled()).length === 0);
  // A repeat that is still under way would show only once it has committed.
  const writing = () =>
    db.$queryRaw`SELECT pid FROM pg_stat_activity WHERE backend_xid IS NOT NULL`;
  await eventually(async () => (await writing()).length === 0);

  const told = await db.$queryRaw`
    SELECT kind, count(*)::int AS sent, count(DISTINCT "userId")::int AS people
    FROM notifications GROUP BY kind ORDER BY kind`;
  const once = (kind, people) => ({ kind, sent: people, people });
  expect(told).toEqual([
    once('auction_closed', DUE),
    once('booking_completed', DUE),
    once('booking_expired', 2 * DUE),
    once('request_expired', 2 * DUE),
  ]);
  expect(await inconsistentTrips(seeder)).toEqual([]);
});

test('a bid on one server reaches a socket on the other, once', async () => {
  const request = await addRequest(seeder, { endsAt: fromNow(HOUR_MS) });
  const { watch, received } = await second.socket(request.passenger);
  await watch([]);
  const bidder = await addBidder(seeder);
  const { body: offer } = await requestCalls(first).bid(bidder, request, 750).expect(201);
  await requestCalls(first).withdraw(bidder, offer).expect(200);
  const offerEvents = async () => (await received()).filter((event) => event.offer);
  await eventually(async () => (await offerEvents()).at(-1)?.offer.status === 'withdrawn');
  expect(await offerEvents()).toMatchObject([
    { type: 'offer.created', offer: { id: offer.id, price: '750.00' } },
    { offer: { status: 'withdrawn' } },
  ]);
});

test('a photo uploaded to one server is served by the other', async () => {
  const { body } = await sendPhoto(first, await addPerson(seeder)).expect(201);
  const read = (server) => server.api().get(`/files/${body.fileKey}`).expect(200);
  expect((await read(second).expect('content-type', 'image/jpeg')).body).toEqual(
    (await read(first)).body,
  );
});

test('the last seat goes once', async () => {
  const trip = await addTrip(seeder, { seatsOffered: 1, departAt: fromNow(DAY_MS) });
  const rivals = await several(8, () => addPassenger(seeder));
  const lock = await lockTable(postgres.url, 'trips');
  const replies = Promise.all(rivals.map((rival, index) => book(alternately(index), rival, trip)));
  await lock.awaitedBy(rivals.length);
  await lock.release();
  expect((await replies).map(outcome).sort()).toEqual([
    '201 confirmed',
    ...Array(7).fill('409 seats_unavailable'),
  ]);
  expect(await stock(seeder, trip)).toMatchObject({ status: 'full', seatsBooked: 1 });
});

test("a code from one server works on the other, and a number's limits are shared", async () => {
  const ask = (server, phone) => server.api().post('/auth/otp/request').send({ phone });
  const verify = (server, body) => server.api().post('/auth/otp/verify').send(body);
  const sendCode = async (phone) => {
    await ask(first, phone).expect(200);
    return { phone, code: await first.printed(new RegExp(`sms to=\\${phone} code=(\\d{6})`)) };
  };
  await verify(second, await sendCode(newPhone())).expect(200);

  const { phone, code } = await sendCode(newPhone());
  expect(outcome(await ask(second, phone))).toBe('429 code_too_soon');
  const wrong = { phone, code: code === '111111' ? '222222' : '111111' };
  for (let tries = 0; tries < MAX_TRIES; tries += 1)
    await verify(alternately(tries), wrong).expect(422);
  expect(outcome(await verify(second, { phone, code }))).toBe('429 code_locked');
});

test("an account's uploads count against one limit", async () => {
  const person = await addPerson(seeder);
  const upload = (server) => sendPhoto(server, person, Buffer.from('no picture'));
  for (let sent = 0; sent < RATE_LIMITS.uploadByAccount.points; sent += 1) {
    await upload(alternately(sent)).expect(422);
  }
  await Promise.all([upload(first).expect(429), upload(second).expect(429)]);
});

test('no sweep has failed on either', () => {
  expect(first.stdout + second.stdout).not.toContain('"level":50');
});
