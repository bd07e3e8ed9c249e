// The names and bounds that outside clients rely on, written out so that a change to the contract
// cannot move them unnoticed.
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { DAY_MS, HOUR_MS } from '@sekka/contract';
import { CALLS, ENDPOINTS, send, validCall } from './access/calls.js';
import { setScene } from './access/scene.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

/** A valid call in a new scene, with these fields of its body or query changed. */
async function callWith(name, change = {}) {
  const call = await validCall(name, await setScene(server));
  const part = call.body ? 'body' : 'query';
  return send(server, { ...call, [part]: call[part] && { ...call[part], ...change } });
}

const outcome = ({ status, body }) => (status < 300 ? 'taken' : `${status} ${body.code}`);

test.each(
  Object.entries({
    'GET /me': 'id phone name photoUrl language roles idStatus driverStatus ratingAvg createdAt',
    'POST /documents': 'id userId kind fileKey expiresOn status reason reviewedBy',
    'GET /review/queue': 'id userId kind fileKey',
    'POST /vehicles': 'id ownerId type make model year plate seats amenities photoKeys active',
    'POST /driver/routes': 'id driverId originCity destCity',
    'POST /trips': `id driverId vehicleId originCity destCity stops departAt arriveAt seatsOffered
      seatsBooked seatPrice wholePrice instantBook status version`,
    'GET /trips': `id originCity destCity stops departAt arriveAt status version seatsLeft
      instantBook seatPrice wholePrice total currency meetingPoint leg.from leg.to leg.boardAt
      leg.alightAt leg.estimated vehicle.type vehicle.make vehicle.model vehicle.year vehicle.seats
      vehicle.amenities vehicle.photoKeys driver.id driver.name driver.photoUrl driver.ratingAvg
      driver.ratingCount driver.verified`,
    'GET /requests/:id': `id passengerId originCity destCity departAt passengers vehicleType private
      budget notes mode endsAt status offers lowestBid serverTime`,
    'POST /requests/:id/offers':
      'id requestId driverId vehicleId price message status updatedAt version',
    'POST /bookings': `id passengerId driverId tripId offerId seats private passengerNames total
      currency status createdAt`,
    'GET /notifications': 'id userId kind refType refId title body readAt',
    'POST /auth/otp/verify': 'token user isNew',
    'POST /files': 'fileKey',
    'GET /cities': 'id names.en names.ar',
    'GET /trips/calendar': 'days.0.date days.0.count days.0.minPrice',
  }),
)('%s has its fixed field names', async (name, fields) => {
  const { body } = await callWith(name);
  for (const field of fields.split(/\s+/)) expect(body.items?.[0] ?? body).toHaveProperty(field);
});

test.each([
  ['POST /auth/otp/request', 'language'],
  ['POST /auth/otp/verify', 'language'],
  ['POST /auth/pin', 'name currentPin'],
  ['POST /vehicles', 'amenities formKey'],
  ['POST /trips', 'stops stopTimes wholePrice instantBook meetingPoint draft formKey'],
  ['POST /bookings', 'private origin dest expectedVersion'],
  ['POST /requests', 'vehicleType private budget notes'],
  ['POST /requests/:id/offers', 'message'],
  ['POST /offers/:id/accept', 'expectedVersion'],
  ['POST /notifications/read', 'ids'],
])('%s does without %s', async (name, fields) => {
  const omitted = Object.fromEntries(fields.split(' ').map((field) => [field, undefined]));
  const reply = await callWith(name, omitted);
  expect(outcome(reply)).toBe('taken');
  if (name === 'POST /trips') expect(reply.body.instantBook).toBe(false);
});

const LONG = '422 too_long';
const letters = (count) => 'ن'.repeat(count);

test.each([
  ['PATCH /me', 'name', letters(80), letters(81), LONG],
  ['PATCH /me', 'name', '🚌'.repeat(80), '🚌'.repeat(81), LONG],
  ['POST /bookings', 'passengerNames', [letters(80)], [letters(81)], LONG],
  ['POST /requests', 'notes', letters(500), letters(501), LONG],
  ['POST /requests/:id/offers', 'message', letters(500), letters(501), LONG],
  ['POST /trips', 'seatPrice', 1, 0.99, '422 too_low'],
  ['POST /trips', 'seatPrice', '1000000.00', 1_000_000.01, '422 too_high'],
  ['POST /vehicles', 'seats', 60, 61, '422 too_high'],
  ['POST /vehicles', 'seats', 1, 0, '422 too_low'],
  ['POST /bookings/:id/rating', 'stars', 5, 6, '422 too_high'],
  ['POST /bookings', 'expectedVersion', 1, 0, '409 terms_changed'],
  ['POST /offers/:id/accept', 'expectedVersion', 1, 0, '409 terms_changed'],
  ['GET /trips', 'date', '2000-01-01', '1999-12-31', '422 bad_date'],
  ['GET /trips', 'date', '2100-12-31', '2101-01-01', '422 bad_date'],
  ['GET /trips/calendar', 'days', 62, 63, '422 too_high'],
])('%s holds %s to its bound (%#)', async (name, field, within, past, refusal) => {
  expect(outcome(await callWith(name, { [field]: within }))).toBe('taken');
  expect(outcome(await callWith(name, { [field]: past }))).toBe(refusal);
});

test('a departure is at most 366 days ahead', async () => {
  const leavingIn = (ms) => callWith('POST /requests', { departAt: server.clock.in(ms) });
  expect(outcome(await leavingIn(366 * DAY_MS))).toBe('taken');
  expect(outcome(await leavingIn(366 * DAY_MS + 1))).toBe('422 departure_too_far');
});

test('a trip has at most 20 stops', async () => {
  const { cities } = (await server.api().get('/region')).body;
  const others = cities.map(({ id }) => id).filter((id) => !['cairo', 'alexandria'].includes(id));
  const via = (count) =>
    callWith('POST /trips', { stops: others.slice(0, count), stopTimes: undefined });
  expect([outcome(await via(20)), outcome(await via(21))]).toEqual(['taken', '422 too_many']);
});

test('a JSON body holds at most 100 KB', async () => {
  const call = await validCall('PUT /devices', await setScene(server));
  const sized = (bytes) => send(server, { ...call, raw: JSON.stringify(call.body).padEnd(bytes) });
  await sized(102_400).expect(204);
  await sized(102_401).expect(413, /100 KB/);
});

test.each([
  ['POST /trips', 'seatPrice'],
  ['POST /trips', 'wholePrice'],
  ['POST /requests', 'budget'],
  ['PATCH /requests/:id', 'budget'],
  ['POST /requests/:id/offers', 'price'],
])('%s takes %s as a number or a string, and gives two decimals', async (name, field) => {
  for (const sent of [1250.5, '1250.5']) {
    expect((await callWith(name, { [field]: sent })).body[field]).toBe('1250.50');
  }
});

test('an instant comes in with any offset, and goes out in UTC', async () => {
  const { body } = await callWith('POST /requests', { departAt: '2027-02-01T10:00:00+02:00' });
  expect(body.departAt).toBe('2027-02-01T08:00:00.000Z');
});

test.each([
  ['PATCH /me', { roles: ['reviewer'] }, '422 unknown_field'],
  ['POST /vehicles', { active: false }, '422 unknown_field'],
  ['POST /trips', { seatsBooked: 3 }, '422 unknown_field'],
  ['PATCH /requests/:id', { status: 'accepted' }, '422 unknown_field'],
  ['POST /bookings', { total: '1.00', status: 'completed' }, 'taken'],
  ['POST /requests', { status: 'accepted' }, 'taken'],
  ['POST /requests/:id/offers', { status: 'accepted' }, 'taken'],
  ['POST /auth/pin', { idStatus: 'rejected' }, 'taken'],
])('%s never sets %j', async (name, extra, due) => {
  const reply = await callWith(name, extra);
  expect(outcome(reply)).toBe(due);
  for (const [field, value] of Object.entries(extra)) expect(reply.body[field]).not.toEqual(value);
});

const LISTS = Object.keys(CALLS).filter((name) => ENDPOINTS[name]?.reply?.shape?.nextCursor);

test.each(LISTS)('%s is a list with a limit of 100 and a checked cursor', async (name) => {
  const call = await validCall(name, await setScene(server));
  const list = (paging) => send(server, { ...call, query: { ...call.query, ...paging } });
  expect((await list({ limit: 1 })).body.items).toHaveLength(1);
  expect((await list({ limit: 100 })).body.items.length).toBeGreaterThan(0);
  expect((await list({ limit: 101 })).body.fields).toEqual({ limit: 'too_high:100' });
  expect((await list({ cursor: 'x' })).body.fields).toEqual({ cursor: 'bad_cursor' });
});

test('a page holds 20 unless told, and the last has no cursor', async () => {
  const { market, passenger } = await setScene(server);
  for (let hours = 1; hours <= 21; hours += 1) {
    await market.request(passenger, { departAt: server.clock.in(hours * HOUR_MS) });
  }
  const first = await market.get(passenger, '/activity?tab=requests');
  const last = await market.get(passenger, `/activity?tab=requests&cursor=${first.nextCursor}`);
  expect([first.items.length, last.items.length, last.nextCursor]).toEqual([20, 1, null]);
});

test('a call whose fields are all optional needs no body', async () => {
  const call = await validCall('POST /offers/:id/accept', await setScene(server));
  await send(server, { ...call, body: undefined }).expect(200);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  await send(server, { ...call, body: undefined, headers }).expect(200);
});

test('a request that is not valid HTTP gets the one error shape too', async () => {
  const { hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.write('GET /api/cities?q=port said HTTP/1.1\r\nHost: sekka\r\n\r\n');
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  expect(head).toMatch(/^HTTP\/1.1 400 /);
  expect(JSON.parse(body)).toEqual({ code: 'malformed', message: expect.any(String) });
});
