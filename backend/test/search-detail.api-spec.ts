import { randomUUID } from 'node:crypto';
import { tripDetail } from '@sekka/contract';
import { TripWriter } from '../src/trips/trip-writer.js';
import { ask } from './search/client.js';
import { addDriver, addTrip } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const detail = async ({ id }, query = {}) => tripDetail.parse(await ask(server, `/${id}`, query));

function takeSeats({ id }, seats) {
  const writer = server.get(TripWriter);
  return server.transact(async (work) =>
    writer.moveSeats(work, await writer.lock(work, id), seats),
  );
}

test("a trip shows every call, and the party's own leg and total", async () => {
  const trip = await addTrip(server, { stops: ['tanta'], meetingPoint: 'Ramses Square' });
  expect(await detail(trip)).toMatchObject({
    calls: [
      { city: 'cairo', at: '2027-01-12T10:00:00.000Z', estimated: false, offset: 120 },
      { city: 'tanta', at: trip.stopTimes[0].toISOString(), estimated: true },
      { city: 'alexandria', at: '2027-01-12T13:00:00.000Z', estimated: false },
    ],
    meetingPoint: 'Ramses Square',
    bookable: true,
  });
  expect(await detail(trip, { origin: 'Tanta', seats: 2 })).toMatchObject({
    leg: { from: 'tanta', to: 'alexandria', boardEstimated: true, alightEstimated: false },
    departAt: '2027-01-12T10:00:00.000Z',
    meetingPoint: null,
    total: '360.00',
  });
});

test('a trip is bookable only for a party that it has room for', async () => {
  const trip = await addTrip(server, { seatsOffered: 3, wholePrice: '500.00' });
  expect(await detail(trip, { private: true })).toMatchObject({ bookable: true, total: '500.00' });
  await takeSeats(trip, 1);
  expect((await detail(trip, { private: true })).bookable).toBe(false);
  expect((await detail(trip, { seats: 3 })).bookable).toBe(false);
  expect((await detail(trip, { seats: 2 })).bookable).toBe(true);
});

test('a trip that cannot be booked still answers, with its status', async () => {
  const [full, cancelled, left] = [
    await addTrip(server),
    await addTrip(server),
    await addTrip(server),
  ];
  const driver = await addDriver(server, { licenceExpiresOn: new Date('2027-01-11') });
  const unlicensed = await addTrip(server, { driver });
  await takeSeats(full, full.seatsOffered);
  await server.transact((work) =>
    server.get(TripWriter).setStatus(work, [cancelled.id], 'cancelled'),
  );
  expect(await detail(full)).toMatchObject({ status: 'full', bookable: false });
  expect(await detail(cancelled)).toMatchObject({ status: 'cancelled', bookable: false });
  expect(await detail(unlicensed)).toMatchObject({ status: 'published', bookable: false });
  server.clock.set(left.departAt);
  expect(await detail(left)).toMatchObject({ status: 'departed', bookable: false });
});

test('a draft is as absent as a trip that never was', async () => {
  const draft = await addTrip(server, { status: 'draft' });
  for (const id of [draft.id, randomUUID(), 'nonsense']) {
    await server.api().get(`/trips/${id}`).expect(404);
  }
});

test.each([
  ['origin=tanta&dest=cairo', 'dest'],
  ['origin=alexandria', 'origin'],
  ['origin=luxor', 'origin'],
  ['dest=luxor', 'dest'],
])('%s is not on the route', async (query, field) => {
  const { id } = await addTrip(server, { stops: ['tanta'] });
  const { body } = await server.api().get(`/trips/${id}?${query}`).expect(422);
  expect(body.fields).toEqual({ [field]: 'not_on_route' });
});
