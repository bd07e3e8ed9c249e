import fc from 'fast-check';
import { TripWriter } from '../../src/trips/trip-writer.js';
import { addDriver, addVehicle } from '../support/fixtures.js';
import { addDays, AMENITIES, TYPES, wallClock } from './oracle.js';

const MINUTE = 60_000;
const CITIES = ['cairo', 'giza', 'banha', 'tanta', 'alexandria'];
const PRICES = ['1.00', '33.35', '99.99', '100.00', '100.01', '180.00', '1250.50'];
const TIMES = ['00:00', '00:30', '01:00', '02:30', '06:00', '12:00', '17:45', '23:00', '23:30'];

const from = (values) => fc.constantFrom(...values);
const rarely = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
const mostly = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 4 });

export function sample(arbitrary, seed: number, numRuns: number) {
  return fc.sample(arbitrary, { seed, numRuns, unbiased: true });
}

const vehicleTerms = fc.record({ type: from(TYPES), amenities: fc.subarray(AMENITIES) });

// Times fall on half hours, so that many tie or sit on a boundary, or just before one.
const tripPlan = fc.record({
  route: fc.shuffledSubarray(CITIES, { minLength: 2 }),
  halfHours: fc.integer({ min: -120, max: 120 }),
  earlyMs: from([0, 0, 0, 1, 30_000]),
  hopMinutes: from([30, 60, 150]),
  timed: fc.array(fc.boolean(), { minLength: 3, maxLength: 3 }),
  vehicle: fc.nat(),
  seatsOffered: fc.integer({ min: 1, max: 5 }),
  seatPrice: from(PRICES),
  wholePrice: from([null, '180.00', '900.00', '1000000.00']),
  instantBook: fc.boolean(),
  fate: from([...Array(8).fill('stays'), 'draft', 'cancelled', 'booked', 'freed', 'repriced']),
});

function termsOf(plan, vehicle, around: Date) {
  const callAt = (hops) =>
    new Date(+around + (plan.halfHours * 30 + hops * plan.hopMinutes) * MINUTE - plan.earlyMs);
  const stops = plan.route.slice(1, -1);
  return {
    vehicleId: vehicle.id,
    originCity: plan.route[0],
    destCity: plan.route.at(-1),
    stops,
    stopTimes: stops.map((_, index) => (plan.timed[index] ? callAt(index + 1) : null)),
    departAt: callAt(0),
    arriveAt: callAt(stops.length + 1),
    seatsOffered: plan.seatsOffered,
    seatPrice: plan.seatPrice,
    wholePrice: plan.wholePrice,
    instantBook: plan.instantBook,
    meetingPoint: 'By the clock tower',
  };
}

/** Trips within 60 hours of `around`, then every kind of change that the trip writer knows. */
export async function fillMarket(server, seed: number, around: Date) {
  const writer = server.get(TripWriter);
  const drivers = [];
  const flaws = [{ idStatus: 'pending' }, { licenceExpiresOn: new Date(wallClock(around)[0]) }];
  for (const fields of [{}, {}, {}, {}, {}, {}, {}, ...flaws]) {
    drivers.push(await addDriver(server, fields));
  }
  const vehicles = [];
  for (const [index, terms] of sample(vehicleTerms, seed, 18).entries()) {
    vehicles.push(await addVehicle(server, drivers[index % drivers.length], terms));
  }
  const plans = sample(tripPlan, seed, 220).map((plan) => {
    const vehicle = vehicles[plan.vehicle % vehicles.length];
    return { fate: plan.fate, driverId: vehicle.ownerId, terms: termsOf(plan, vehicle, around) };
  });
  await server.transact(async (work) => {
    const trips = await writer.create(
      work,
      plans.map(({ fate, driverId, terms }) => {
        return { ...terms, driverId, status: fate === 'draft' ? 'draft' : 'published' };
      }),
    );
    await work.tx.user.update({ where: { id: drivers[0].id }, data: { driverStatus: 'rejected' } });
    await writer.driverChanged(work, drivers[0].id);
    const refit = { type: 'bus', amenities: AMENITIES };
    await work.tx.vehicle.update({ where: { id: vehicles[1].id }, data: refit });
    await writer.vehicleChanged(work, vehicles[1].id);
    for (const [index, { fate, terms }] of plans.entries()) {
      const { id } = trips[index];
      const move = async (seats) => writer.moveSeats(work, await writer.lock(work, id), seats);
      if (fate === 'cancelled') await writer.setStatus(work, [id], 'cancelled');
      if (fate === 'repriced') await writer.changeTerms(work, id, { ...terms, seatPrice: '77.70' });
      if (fate === 'booked') await move(1);
      if (fate === 'freed') await move(terms.seatsOffered).then(() => move(-terms.seatsOffered));
    }
  });
}

export function searches(around: Date, zones: string[]) {
  const ends = fc
    .tuple(fc.shuffledSubarray(CITIES, { minLength: 2, maxLength: 2 }), from([0, 0, 0, 1, 2]))
    .map(([[origin, dest], open]) => [{ origin, dest }, { origin }, { dest }][open]);
  const window = fc
    .shuffledSubarray(TIMES, { minLength: 2, maxLength: 2 })
    .chain(([departFrom, departTo]) =>
      from([{ departFrom, departTo }, { departFrom }, { departFrom, departTo: '24:00' }]),
    );
  const days = from([-4, -2, -1, 0, 0, 0, 1, 1, 2, 4]);
  const rest = fc.record({
    date: mostly(days.map((day) => addDays(around.toISOString().slice(0, 10), day))),
    tz: mostly(from(zones)),
    seats: rarely(fc.integer({ min: 2, max: 5 })),
    private: rarely(fc.constant(true)),
    type: rarely(fc.subarray(TYPES, { minLength: 1 })),
    amenities: rarely(fc.subarray(AMENITIES, { minLength: 1, maxLength: 3 })),
    maxPrice: rarely(from(PRICES)),
    instant: rarely(fc.boolean()),
    sort: from([undefined, 'departure', 'price', 'duration']),
    limit: from([3, 7, 20, 100]),
  });
  return fc.tuple(ends, rarely(window), rest).map((parts) => Object.assign({}, ...parts));
}
