import { readdirSync, readFileSync } from 'node:fs';
import { HOUR_MS, MAX_WATCHED_TRIPS } from '@sekka/contract';
import { Events } from '../src/realtime/events.js';
import { send, validCall } from './access/calls.js';
import { secretsIn, setScene } from './access/scene.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const opened = [];
afterEach(() => opened.splice(0).forEach(({ socket }) => socket.close()));

async function connect(person) {
  opened.push(await server.socket(person));
  return opened.at(-1);
}

const EVERYONE = ['passenger', 'driver', 'rival', 'other', 'newcomer', 'reviewer'];
const SIDES = ['passenger', 'driver'];
const NOTICE = 'notification.created';

// Who hears what when a call is made. Everyone asks to watch the scene's trip and its request.
// `rival` has an offer on that request, and `other` is a verified driver who only watches it.
const HEARERS = {
  'POST /bookings': { 'booking.created': SIDES, 'trip.updated': EVERYONE, [NOTICE]: SIDES },
  'POST /bookings/:id/accept': { 'booking.updated': SIDES, [NOTICE]: ['passenger'] },
  'POST /bookings/:id/reject': { 'booking.updated': SIDES, [NOTICE]: ['passenger'] },
  'POST /bookings/:id/cancel': {
    'booking.updated': SIDES,
    'trip.updated': EVERYONE,
    [NOTICE]: ['driver'],
  },
  'POST /bookings/:id/rating': { 'booking.updated': SIDES },
  'PATCH /trips/:id': { 'trip.updated': EVERYONE },
  'POST /trips/:id/cancel': { 'trip.updated': EVERYONE },
  'POST /requests': { 'request.created': SIDES, [NOTICE]: ['driver'] },
  'PATCH /requests/:id': { 'request.updated': [...SIDES, 'other', 'rival'] },
  'POST /requests/:id/offers': { 'offer.created': SIDES, [NOTICE]: ['passenger'] },
  'POST /offers/:id/withdraw': { 'offer.updated': SIDES, [NOTICE]: ['passenger'] },
  'POST /offers/:id/accept': {
    'booking.created': SIDES,
    'offer.updated': [...SIDES, 'rival'],
    'request.updated': [...SIDES, 'other', 'rival'],
    [NOTICE]: [...SIDES, 'rival'],
  },
  'POST /review/documents/:id/reject': { [NOTICE]: ['passenger'] },
};

const pick = (record, shown) => Object.fromEntries(Object.keys(shown).map((k) => [k, record[k]]));

/** By the first word of an event's type: the event as it would be if built from the hearer's GET. */
const FROM_GET = {
  async trip(read, { type, tripId, trip }) {
    return { type, tripId, trip: pick(await read(`/trips/${tripId}`), trip) };
  },
  async booking(read, { type, bookingId, booking }) {
    return { type, bookingId, booking: pick(await read(`/bookings/${bookingId}`), booking) };
  },
  async offer(read, { type, requestId, offer }) {
    const { offers } = await read(`/requests/${requestId}`);
    return { type, requestId, offer: offers.find(({ id }) => id === offer.id) };
  },
  async notification(read, { type, notification }) {
    const { items } = await read('/notifications');
    return { type, notification: items.find(({ id }) => id === notification.id) };
  },
  // Only a hint to read again, which may then find the request closed.
  request: async (_, { type, requestId }) => ({ type, requestId }),
};

test('the table has every type of event in the contract', () => {
  const folder = new URL('../../contract/src/', import.meta.url);
  const declared = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .flatMap((file) => readFileSync(new URL(file, folder), 'utf8').match(/\btype:[^;,}]+/g) ?? [])
    .flatMap((declaration) => declaration.match(/(?<=')\w+\.\w+(?=')/g) ?? []);
  expect(new Set(Object.values(HEARERS).flatMap(Object.keys))).toEqual(new Set(declared));
});

test.each(Object.keys(HEARERS))('%s is heard by those it concerns', async (name) => {
  const scene = await setScene(server);
  const [trip, request] = [await scene.trip(), await scene.request()];
  const call = await validCall(name, scene);
  const ears = {};
  for (const part of EVERYONE) {
    ears[part] = await connect(scene[part]);
    await ears[part].watch([trip.id]);
    await ears[part].socket.emitWithAck('watchRequest', { requestId: request.id });
  }
  scene.market.succeeded(await send(server, call));

  const heard = new Set();
  for (const part of EVERYONE) {
    const read = (path) => scene.market.get(scene[part], path);
    for (const event of await ears[part].received()) {
      heard.add(`${part} hears ${event.type}`);
      expect(event).toEqual(await FROM_GET[event.type.split('.')[0]](read, event));
      expect(secretsIn(event, scene)).toEqual([]);
    }
  }
  const due = Object.entries(HEARERS[name]).flatMap(([type, parts]) =>
    parts.map((part) => `${part} hears ${type}`),
  );
  expect([...heard].sort()).toEqual(due.sort());
});

test('a draft tells its watchers nothing, as nobody else can read it', async () => {
  const scene = await setScene(server);
  const { id } = await scene.draft();
  const ear = await connect(scene.other);
  await ear.watch([id]);
  const api = server.api(scene.driver);
  await api.patch(`/trips/${id}`).send({ seatPrice: 200 }).expect(200);
  const arriveAt = server.clock.in(60 * HOUR_MS);
  await api.patch(`/trips/${id}`).send({ arriveAt }).expect(200);
  await api.patch(`/vehicles/${scene.driver.vehicle.id}`).send({ year: 2020 }).expect(200);
  await api.post(`/trips/${id}/cancel`).expect(200);
  expect(await ear.received()).toEqual([]);
});

describe('socket messages', () => {
  const MESSAGES = {
    watch: { field: 'tripIds', valid: async (s) => [(await s.trip()).id], from: EVERYONE },
    watchRequest: {
      field: 'requestId',
      valid: async (s) => (await s.request()).id,
      from: [...SIDES, 'rival', 'other'],
    },
  };

  test('the table has every message that the server listens for', async () => {
    const { socket, received } = await connect((await setScene(server)).passenger);
    await received();
    const listened = server.get(Events).io.sockets.sockets.get(socket.id).eventNames();
    const messages = listened.filter((name) => !/^(error|disconnect(ing)?)$/.test(name));
    expect(messages.sort()).toEqual(Object.keys(MESSAGES).sort());
  });

  test('a stranger gets no socket to send one on', async () => {
    await expect(server.socket({ token: 'unknown' })).rejects.toThrow('unauthenticated');
  });

  test.each(Object.keys(MESSAGES))(
    '%s is taken from those who may read the record',
    async (name) => {
      const { field, valid, from } = MESSAGES[name];
      const scene = await setScene(server);
      const message = { [field]: await valid(scene) };
      for (const part of EVERYONE) {
        const reply = await (await connect(scene[part])).socket.emitWithAck(name, message);
        const due = from.includes(part) ? { ok: true } : { ok: false, code: 'not_found' };
        expect([part, reply]).toEqual([part, due]);
      }
    },
  );

  test.each(Object.keys(MESSAGES))('an ill-formed %s is refused with a code', async (name) => {
    const { passenger } = await setScene(server);
    const { socket } = await connect(passenger);
    const deep = JSON.parse('['.repeat(500) + ']'.repeat(500));
    const tooMany = Array(MAX_WATCHED_TRIPS + 1).fill(passenger.id);
    const values = [7, 'x\0', '\ud800', {}, [null], deep, tooMany, Buffer.from('x')];
    const inField = values.map((value) => ({ [MESSAGES[name].field]: value }));
    for (const message of [null, ...values, ...inField]) {
      expect(await socket.emitWithAck(name, message)).toEqual({
        ok: false,
        code: expect.stringMatching(/^(required|invalid|too_many|too_long)$/),
      });
    }
  });
});
