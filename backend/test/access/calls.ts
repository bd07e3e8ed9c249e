import * as contract from '@sekka/contract';
import { newPhone } from '../support/fixtures.js';
import { JPEG } from '../support/uploads.js';

export const ENDPOINTS = Object.fromEntries(
  Object.entries(contract)
    .filter(([name]) => name.endsWith('Api'))
    .flatMap(([, table]) => Object.values(table))
    .map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

const PIN = { pin: '2749' };
const page = { limit: 20 };
const ride = { origin: 'cairo', dest: 'alexandria', seats: 1, private: false };
const filters = {
  ...ride,
  tz: 'Africa/Cairo',
  type: 'van,bus',
  amenities: 'ac',
  departFrom: '06:00',
  departTo: '18:00',
  maxPrice: 500,
  instant: true,
};
const dated = { ...filters, date: '2027-01-12' };
const search = { ...dated, ...page, sort: 'price' };

const vehicleBody = async (s) => ({
  type: 'van',
  make: 'Kia',
  model: 'Carnival',
  year: 2021,
  plate: 'PLATE DRIVER',
  seats: 12,
  amenities: ['ac'],
  photoKeys: [(await s.photo()).fileKey],
});

const tripBody = (s) =>
  s.market.bodies.trip(s.driver.vehicle, 9, {
    stops: ['tanta'],
    stopTimes: [s.server.clock.in(9 * contract.DAY_MS + contract.HOUR_MS)],
    wholePrice: 1500,
    meetingPoint: 'Ramses Square',
    draft: false,
  });

async function withPin(s) {
  const setPin = (person) => s.market.post(person, '/auth/pin', PIN);
  await (s.pins ??= Promise.all(Object.values(s.people).map(setPin)));
  return { body: PIN };
}

/** A call that takes the record's id. */
const on =
  (record, rest = {}) =>
  async (s) => ({ id: (await s[record]()).id, ...rest });

/** A call that finds nothing unless these records exist. */
const after =
  (records, rest = {}) =>
  async (s) => {
    for (const record of records) await s[record]();
    return rest;
  };

/**
 * A valid call to each route, with every field that it takes: the person who makes it, and its
 * `id`, `query`, `body` or multipart `form`. Words after the path name a second case of a route.
 */
export const CALLS = {
  'GET /health': ['passenger', () => ({})],
  'GET /health/live': ['passenger', () => ({})],
  'GET /region': ['passenger', () => ({})],
  'GET /cities': ['passenger', () => ({ query: { q: 'alex' } })],
  'GET /trips': ['driver', after(['trip'], { query: search })],
  'GET /trips/page': ['driver', after(['trip'], { query: search })],
  'GET /trips/calendar': [
    'driver',
    after(['trip'], { query: { ...filters, from: '2027-01-11', days: 3 } }),
  ],
  'GET /trips/nearby': ['driver', after(['trip'], { query: dated })],
  'GET /trips/popular': ['driver', after(['trip'], { query: { origin: 'cairo' } })],
  'GET /trips/:id': ['driver', on('trip', { query: ride })],
  'GET /trips/:id draft': ['driver', on('draft')],

  'POST /auth/otp/request': ['passenger', () => ({ body: { phone: newPhone(), language: 'en' } })],
  'POST /auth/otp/verify': [
    'passenger',
    async ({ server, market }) => {
      const phone = newPhone();
      await market.post(undefined, '/auth/otp/request', { phone });
      return { body: { phone, code: server.lastCode(phone), language: 'en' } };
    },
  ],
  'POST /auth/pin': ['passenger', () => ({ body: { ...PIN, name: 'Sam', currentPin: '2749' } })],
  'POST /auth/pin/unlock': ['passenger', withPin],
  'POST /auth/sign-out': ['passenger', () => ({})],
  'PUT /devices': [
    'passenger',
    () => ({ body: { pushToken: 'token', platform: 'ios', biometricsOn: true } }),
  ],
  'GET /me': ['passenger', () => ({})],
  'PATCH /me': [
    'driver',
    async (s) => {
      const photoKey = (await s.photo()).fileKey;
      return { body: { name: 'Sam', photoKey, language: 'ar', activeRole: 'driver' } };
    },
  ],
  'DELETE /me': ['passenger', () => ({})],

  'POST /files': ['driver', () => ({ form: {} })],
  'GET /files/:key': [
    'driver',
    async (s) => ({ id: (await s.photo()).fileKey, query: { size: 'thumb' } }),
  ],
  'GET /files/:key document': ['passenger', async (s) => ({ id: (await s.document()).fileKey })],
  'GET /documents': ['passenger', after(['document'], { query: page })],
  'POST /documents': ['driver', () => ({ form: { kind: 'licence', expiresOn: '2035-01-01' } })],
  'GET /review/queue': ['reviewer', after(['document'], { query: page })],
  'POST /review/documents/:id/approve': ['reviewer', on('document')],
  'POST /review/documents/:id/reject': ['reviewer', on('document', { body: { reason: 'Dark' } })],

  'GET /vehicles': ['driver', () => ({ query: page })],
  'GET /vehicles/:id': ['driver', (s) => ({ id: s.driver.vehicle.id })],
  'POST /vehicles': [
    'driver',
    async (s) => ({ body: { ...(await vehicleBody(s)), formKey: s.route.id } }),
  ],
  'PATCH /vehicles/:id': [
    'driver',
    async (s) => ({ id: s.driver.vehicle.id, body: await vehicleBody(s) }),
  ],
  'DELETE /vehicles/:id': ['driver', (s) => ({ id: s.driver.vehicle.id })],

  'GET /driver/dashboard': ['driver', after(['pending'], { query: { tz: 'Africa/Cairo' } })],
  'GET /driver/routes': ['driver', () => ({ query: page })],
  'POST /driver/routes': ['driver', () => ({ body: { originCity: 'luxor', destCity: 'aswan' } })],
  'DELETE /driver/routes/:id': ['driver', (s) => ({ id: s.route.id })],
  'GET /driver/requests': ['driver', after(['offer'], { query: page })],
  'GET /driver/trips': [
    'driver',
    after(['confirmed'], { query: { ...page, period: 'fromToday', tz: 'Africa/Cairo' } }),
  ],
  'GET /driver/trips/:id': ['driver', on('draft')],
  'POST /trips': ['driver', (s) => ({ body: { ...tripBody(s), formKey: s.route.id } })],
  'PATCH /trips/:id': ['driver', async (s) => ({ id: (await s.trip()).id, body: tripBody(s) })],
  'POST /trips/:id/cancel': ['driver', on('trip')],

  'POST /bookings': [
    'passenger',
    async (s) => ({
      body: { ...s.market.bodies.booking(await s.trip(), 'Sam'), ...ride, expectedVersion: 1 },
    }),
  ],
  'GET /bookings/:id': ['passenger', on('confirmed')],
  'GET /bookings/:id pending': ['passenger', on('pending')],
  'GET /bookings/:id completed': ['passenger', on('completed')],
  'GET /trips/:id/bookings': [
    'driver',
    async (s) => ({ id: (await s.confirmed()).tripId, query: page }),
  ],
  'POST /bookings/:id/accept': ['driver', on('pending')],
  'POST /bookings/:id/reject': ['driver', on('pending')],
  'POST /bookings/:id/cancel': ['passenger', on('confirmed')],
  'POST /bookings/:id/rating': ['passenger', on('completed', { body: { stars: 5 } })],

  'POST /requests': [
    'passenger',
    ({ market, server }) => {
      const auction = { mode: 'auction', endsAt: server.clock.in(contract.DAY_MS) };
      const wishes = { vehicleType: 'van', budget: 900, notes: 'Two bags' };
      return { body: market.bodies.request({ ...auction, ...wishes }) };
    },
  ],
  'GET /requests/:id': ['passenger', async (s) => ({ id: (await s.offer()).requestId })],
  'PATCH /requests/:id': ['passenger', on('request', { body: { budget: 700 } })],
  'POST /requests/:id/cancel': ['passenger', async (s) => ({ id: (await s.offer()).requestId })],
  'POST /requests/:id/offers': [
    'driver',
    async (s) => ({
      id: (await s.request()).id,
      body: s.market.bodies.offer(s.driver, { message: 'On time' }),
    }),
  ],
  'POST /offers/:id/accept': ['passenger', on('offer', { body: { expectedVersion: 1 } })],
  'POST /offers/:id/withdraw': ['driver', on('offer')],

  'GET /activity': ['passenger', after(['confirmed'], { query: { ...page, tab: 'upcoming' } })],
  'GET /activity requests': ['passenger', after(['offer'], { query: { tab: 'requests' } })],
  'GET /activity offers': ['passenger', after(['offer'], { query: { tab: 'offers' } })],
  'GET /activity history': ['passenger', after(['completed'], { query: { tab: 'history' } })],
  'GET /notifications': ['passenger', after(['confirmed', 'offer'], { query: page })],
  'POST /notifications/read': ['passenger', (s) => ({ body: { ids: [s.route.id] } })],
};

export const routeOf = (name: string) => name.split(' ').slice(0, 2).join(' ');

/** The call as plain JSON, ready to be sent or spoiled. */
export async function validCall(name: string, scene) {
  const [caller, make] = CALLS[name];
  const [method, path] = name.split(' ');
  return { method, path, person: scene[caller], ...JSON.parse(JSON.stringify(await make(scene))) };
}

/** `raw` is a body's text, and `search` a query's, for what no serialiser would write. */
export function send(
  server,
  { method, path, person, id, query, search, body, raw, form, headers },
) {
  const url = path.replace(/:\w+/, () => id) + (search === undefined ? '' : `?${search}`);
  const call = server.api(person)[method.toLowerCase()](url);
  if (query && search === undefined) call.query(query);
  if (form) call.field(form).attach('file', JPEG, 'photo.jpg');
  if (body !== undefined) call.type('json').send(raw ?? JSON.stringify(body));
  return call.set(headers ?? {});
}
