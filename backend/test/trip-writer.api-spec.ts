import { TripWriter } from '../src/trips/trip-writer.js';
import { addPerson, addTrip } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

function takeSeats(id, seats, then = () => {}) {
  const writer = server.get(TripWriter);
  return server.transact(async (work) => {
    await writer.moveSeats(work, await writer.lock(work, id), seats);
    then();
  });
}

test('a missing stop time is estimated between the given ones', async () => {
  const trip = await addTrip(server, {
    destCity: 'luxor',
    stops: ['minya', 'asyut'],
    stopTimes: ['2027-01-12T13:00:00Z', null],
    arriveAt: '2027-01-12T19:00:00Z',
  });
  expect(trip.stopEstimated).toEqual([false, true]);
  expect(trip.stopTimes[0].toISOString()).toBe('2027-01-12T13:00:00.000Z');
  expect(trip.stopTimes[1].toISOString()).toMatch(/^2027-01-12T1[45]:\d\d:00/);
  expect(await server.db.tripLeg.count({ where: { tripId: trip.id } })).toBe(6);
});

test('watchers hear of committed changes only, and only while they watch', async () => {
  const trip = await addTrip(server, { seatsOffered: 2 });
  const { watch, received } = await server.socket(await addPerson(server));
  await watch([trip.id]);
  const fail = () => {
    throw new Error('rolled back');
  };
  await expect(takeSeats(trip.id, 1, fail)).rejects.toThrow('rolled back');
  await takeSeats(trip.id, 2);
  await takeSeats(trip.id, -1);
  await watch([]);
  await takeSeats(trip.id, -1);
  expect((await received()).map((event) => [event.trip.status, event.trip.seatsLeft])).toEqual([
    ['full', 0],
    ['published', 1],
  ]);
});

test('a locked trip reads the same as any other', async () => {
  const { id } = await addTrip(server, { stops: ['tanta'], wholePrice: '2000.50' });
  const locked = await server.transact((work) => server.get(TripWriter).lock(work, id));
  expect(locked).toEqual(await server.db.trip.findUnique({ where: { id } }));
});
