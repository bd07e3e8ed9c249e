import { DAY_MS, HOUR_MS, SORTS } from '@sekka/contract';
import { allPages, ask, emptyMarket } from './search/client.js';
import { addDriver, addTrip, addVehicle } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
beforeEach(() => emptyMarket(server));

const ROUTE = { origin: 'cairo', dest: 'alexandria' };
const NIGHT_BUS = {
  destCity: 'luxor',
  stops: ['minya', 'asyut'],
  departAt: '2027-01-12T22:30:00+02:00',
  stopTimes: ['2027-01-13T01:45:00+02:00', null],
  arriveAt: '2027-01-13T08:00:00+02:00',
};

const search = (query) => ask(server, '', query);
const idsOf = (rows) => rows.map(({ id }) => id);
const foundIds = async (query) => idsOf((await search(query)).items);

async function addTrips(terms) {
  const driver = await addDriver(server);
  const vehicle = await addVehicle(server, driver);
  const trips = [];
  for (const each of terms) trips.push(await addTrip(server, { driver, vehicle, ...each }));
  return trips;
}
const leavingAt = (...times) => addTrips(times.map((departAt) => ({ departAt })));

describe('days and clocks', () => {
  test('a day that starts at 01:00 has its trips, and the calendar skips no day', async () => {
    const [, first, last] = await leavingAt(
      '2027-04-29T23:59:00+02:00',
      '2027-04-30T01:00:00+03:00',
      '2027-04-30T23:59:00+03:00',
      '2027-05-01T00:00:00+03:00',
    );
    expect(await foundIds({ ...ROUTE, date: '2027-04-30' })).toEqual([first.id, last.id]);
    const { days } = await ask(server, '/calendar', { ...ROUTE, from: '2027-04-28', days: 4 });
    expect(days).toEqual([
      { date: '2027-04-28', count: 0, minPrice: null },
      { date: '2027-04-29', count: 1, minPrice: '180.00' },
      { date: '2027-04-30', count: 2, minPrice: '180.00' },
      { date: '2027-05-01', count: 1, minPrice: '180.00' },
    ]);
  });

  test('both departures at a 23:30 that happens twice are on that day', async () => {
    await leavingAt('2027-10-28T23:30:00+03:00', '2027-10-28T23:30:00+02:00');
    const window = { departFrom: '23:30', departTo: '23:31' };
    const { items } = await search({ ...ROUTE, date: '2027-10-28', ...window });
    expect(items.map(({ leg }) => leg.boardOffset)).toEqual([180, 120]);
    expect(await foundIds({ ...ROUTE, date: '2027-10-29' })).toEqual([]);
  });

  test("the day is the searcher's, by default the region's", async () => {
    const [{ id }] = await leavingAt('2027-07-09T21:30:00Z');
    expect(await foundIds({ ...ROUTE, date: '2027-07-10', departTo: '00:31' })).toEqual([id]);
    expect(await foundIds({ ...ROUTE, date: '2027-07-09' })).toEqual([]);
    expect(await foundIds({ ...ROUTE, date: '2027-07-09', tz: 'europe/london' })).toEqual([id]);
  });

  test("the calendar starts at the searcher's today", async () => {
    const { days } = await ask(server, '/calendar', { ...ROUTE, tz: 'Pacific/Kiritimati' });
    expect([days.length, days[0].date]).toEqual([14, '2027-01-12']);
  });
});

describe('stops', () => {
  test('an overnight trip is listed on the day and time of each boarding city', async () => {
    const { id } = await addTrip(server, NIGHT_BUS);
    const fromMinya = { origin: 'المنيا', dest: 'Luxor' };
    expect(await foundIds({ ...fromMinya, date: '2027-01-12' })).toEqual([]);
    expect((await search({ ...fromMinya, date: '2027-01-13' })).items).toMatchObject([
      { id, leg: { from: 'minya', boardAt: '2027-01-12T23:45:00.000Z', estimated: false } },
    ]);
    expect((await search({ origin: 'cairo', date: '2027-01-12' })).items).toMatchObject([
      { id, leg: { to: 'luxor', alightAt: '2027-01-13T06:00:00.000Z', alightOffset: 120 } },
    ]);
    expect(await foundIds({ origin: 'asyut', dest: 'minya' })).toEqual([]);
  });

  test('booking closes for every stop when the trip leaves its origin', async () => {
    const { id, departAt } = await addTrip(server, NIGHT_BUS);
    server.clock.set(new Date(departAt.getTime() - 1));
    expect(await foundIds({ origin: 'minya' })).toEqual([id]);
    server.clock.set(departAt);
    expect(await foundIds({ origin: 'minya' })).toEqual([]);
  });
});

test('a false flag is the same as none, and totals are exact', async () => {
  await addTrips([{ seatPrice: '33.35', instantBook: false }]);
  const plain = await search({ ...ROUTE, seats: '٣' });
  expect(plain.items).toMatchObject([{ total: '100.05' }]);
  expect(await search({ ...ROUTE, seats: 3, instant: false, private: false })).toEqual(plain);
});

test('a card shows strangers no plate, phone or surname', async () => {
  const { driver, vehicle } = await addTrip(server);
  const reply = JSON.stringify(await search(ROUTE));
  expect(reply).toContain('"Karim"');
  for (const secret of [driver.phone, vehicle.plate, 'Adel']) expect(reply).not.toContain(secret);
});

describe('paging', () => {
  test.each(SORTS)('by %s repeats and skips nothing while others publish', async (sort) => {
    const terms = (n) => ({
      departAt: server.clock.in(DAY_MS + (n % 3) * HOUR_MS),
      arriveAt: server.clock.in(2 * DAY_MS + (n % 2) * HOUR_MS),
      seatPrice: `${100 + (n % 4)}.00`,
    });
    await addTrips(Array.from({ length: 14 }, (_, n) => terms(n)));
    const before = await foundIds({ ...ROUTE, sort });
    let published = 0;
    const publish = async () => void (await addTrips([terms(published++), terms(published++)]));
    const pages = await allPages(server, { ...ROUTE, sort, limit: 4 }, publish);
    const seen = pages.flatMap(({ items }) => idsOf(items));
    expect(new Set(seen).size).toBe(seen.length);
    expect(seen.filter((id) => before.includes(id))).toEqual(before);
    expect(pages.at(-1).total).toBe(14 + published);
  });

  test("another sort's cursor is refused", async () => {
    await addTrips([{}, {}]);
    const { nextCursor: cursor } = await search({ ...ROUTE, limit: 1 });
    const reply = await server
      .api()
      .get('/trips')
      .query({ ...ROUTE, sort: 'price', cursor });
    expect([reply.status, reply.body.fields]).toEqual([422, { cursor: 'bad_cursor' }]);
  });
});

test.each([
  ['?origin=cairo&date=2027-02-30', { date: 'bad_date' }],
  ['?origin=cairo&tz=Mars/Base', { tz: 'bad_zone' }],
  ['?origin=cairo&tz=%2B02:00', { tz: 'bad_zone' }],
  ['/calendar?origin=cairo&tz=', { tz: 'bad_zone' }],
  ['/calendar?origin=cairo&days=63', { days: 'too_high:62' }],
  ['?origin=cairo&limit=101', { limit: 'too_high:100' }],
  ['?origin=cairo&cursor=nonsense', { cursor: 'bad_cursor' }],
  ['?origin=cairo&departFrom=07:00&departTo=07:00', { departTo: 'empty_window' }],
  ['?origin=cairo&dest=Alexandira', { dest: 'unknown_city' }],
  ['?origin=cairo&dest=Cairo', { dest: 'same_city' }],
  ['?date=2027-01-12', { origin: 'city_required' }],
  ['/popular?origin=zzzz', { origin: 'unknown_city' }],
])('%s is refused at its field', async (path, fields) => {
  const { body } = await server.api().get(`/trips${path}`).expect(422);
  expect(body.fields).toEqual(fields);
});

test.each(['2000-01-01', '2100-12-31'])('%s is an empty day with a way on', async (date) => {
  await addTrip(server);
  expect((await search({ ...ROUTE, date })).alternatives).toEqual([
    { kind: 'date', date: '2027-01-12', count: 1, minPrice: '180.00' },
  ]);
});

test("popular routes count and price this week's bookable trips, stops included", async () => {
  await addTrips([
    { seatPrice: '150.00' },
    { seatPrice: '120.50', stops: ['tanta'] },
    { seatPrice: '95.00', destCity: 'marsa-matruh', stops: ['alexandria'] },
    { seatPrice: '10.00', departAt: server.clock.in(8 * DAY_MS) },
    { seatPrice: '10.00', departAt: server.clock.now() },
    { seatPrice: '10.00', status: 'draft' },
  ]);
  expect((await ask(server, '/popular')).items).toEqual([
    { ...ROUTE, count: 3, minPrice: '95.00' },
    { origin: 'cairo', dest: 'marsa-matruh', count: 1, minPrice: '95.00' },
  ]);
  expect((await ask(server, '/popular', { origin: 'Tanta' })).items).toEqual([
    { origin: 'tanta', dest: 'alexandria', count: 1, minPrice: '120.50' },
  ]);
});
