import { randomUUID } from 'node:crypto';
import { book } from '../bookings/client.js';
import { addDriver, addPassenger, addTrip, addVehicle } from '../support/fixtures.js';
import { TestServer } from '../support/server.js';

/**
 * A server inside the test, for the fixtures to write through. Its clock stands still at `at`, so
 * its own sweep leaves alone whatever falls due later. `shared` points a process at the same data.
 */
export async function startSeeder(env = {}, at = new Date()) {
  const seeder = new TestServer(env);
  seeder.clock.set(at);
  await seeder.start();
  return Object.assign(seeder, { shared: { ...seeder.storage.env, ...env, RATE_LIMITS: 'off' } });
}

export async function several<T>(count: number, make: () => Promise<T>) {
  const made: T[] = [];
  while (made.length < count) made.push(await make());
  return made;
}

/** More seats than a stream of bookings can take in a test, and eight people to book them. */
export async function addCrowd(seeder) {
  const driver = await addDriver(seeder);
  const trips = await several(20, async () => {
    const vehicle = await addVehicle(seeder, driver, { type: 'bus', seats: 60 });
    return addTrip(seeder, { driver, vehicle });
  });
  return { trips, passengers: await several(8, () => addPassenger(seeder)) };
}

/** Each passenger books one seat after another until `end`. A cut connection has the status 0. */
export function streamBookings(server, { trips, passengers }) {
  const calls = [];
  let open = true;
  const streams = passengers.map(async (passenger) => {
    for (let turn = 0; open && turn < 120; turn += 1) {
      const [trip, key] = [trips[turn % trips.length], randomUUID()];
      const send = (to) => book(to, passenger, trip, {}, key);
      const { status, body } = await send(server).catch(() => ({ status: 0, body: {} }));
      calls.push({ status, id: body.id, send });
      if (status === 0) return;
    }
  });
  return {
    answered: (status: number) => calls.filter((call) => call.status === status),
    async end() {
      open = false;
      await Promise.all(streams);
      return calls;
    },
  };
}

/** Trips whose search rows, or bookings whose two notifications, were not written with them. */
export function halfWritten({ db }) {
  return db.$queryRaw`
    SELECT t.id FROM trips t JOIN trip_legs l ON l."tripId" = t.id
    WHERE l."seatsLeft" <> t."seatsOffered" - t."seatsBooked"
    UNION ALL
    SELECT id FROM bookings b WHERE (SELECT count(*) FROM notifications WHERE "refId" = b.id) <> 2`;
}
