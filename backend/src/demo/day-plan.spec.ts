import { compareMoney, DAY_MS, multiplyMoney, normalisePhone } from '@sekka/contract';
import { packagePath } from '../common/paths.js';
import { loadRegion } from '../region/region-file.js';
import { dayIn } from '../region/zone.js';
import { planDay } from './day-plan.js';
import { planFleet } from './fleet.js';
import { planRoads } from './roads.js';

const egypt = loadRegion(packagePath('regions/egypt.json'));
const fleet = planFleet(planRoads(egypt.cities));

function plan(shuttles, from, days) {
  return Array.from({ length: days }, (_, n) => new Date(Date.parse(from) + n * DAY_MS))
    .flatMap((day) => planDay(shuttles, day.toISOString().slice(0, 10), egypt.timeZone))
    .map(({ terms }) => terms);
}

const week = plan(fleet, '2027-01-11', 7);
const between = (from, to) => week.filter((t) => t.originCity === from && t.destCity === to);
const cheapest = (trips) => Math.min(...trips.map(({ seatPrice }) => Number(seatPrice)));

test('a day is planned the same way every time', () => {
  expect(plan(planFleet(planRoads(egypt.cities)), '2027-01-11', 7)).toEqual(week);
});

test('there are busy and quiet routes, with fares that follow distance and the day', () => {
  const busy = between('cairo', 'alexandria');
  for (const trips of [busy, between('alexandria', 'cairo')]) {
    expect(Math.abs(trips.length / 7 - 25)).toBeLessThan(1);
  }
  expect([2, 3]).toContain(between('cairo', 'siwa').length);
  expect(cheapest(between('cairo', 'tanta'))).toBeLessThan(cheapest(busy));
  expect(cheapest(between('cairo', 'aswan'))).toBeGreaterThan(2 * cheapest(busy));
  const on = (day) => busy.filter(({ departAt }) => dayIn(egypt.timeZone, departAt) === day);
  expect(cheapest(on('2027-01-14'))).toBeGreaterThan(cheapest(on('2027-01-12')));
});

test.each(
  Object.entries({
    'given stop times': (t) => t.stopTimes.some((at) => at !== null),
    'estimated stop times': (t) => t.stopTimes.includes(null),
    'a night on the road': (t) =>
      dayIn(egypt.timeZone, t.arriveAt) > dayIn(egypt.timeZone, t.departAt),
    'instant booking': (t) => t.instantBook,
    'a meeting point': (t) => t.meetingPoint !== null,
    'sold seats': (t) => t.seatsBooked > 0,
    'a whole car for the price of three seats': (t) =>
      t.wholePrice !== null && compareMoney(t.wholePrice, multiplyMoney(t.seatPrice, 3)) <= 0,
  }),
)('some trips, and not all, have %s', (_, has) => {
  expect(new Set(week.map(has))).toEqual(new Set([true, false]));
});

test('every driver has a valid number in the made-up block', () => {
  for (const { driver } of fleet) {
    expect(normalisePhone(driver.phone, 'EG')).toMatch(/^\+201000000\d{3}$/);
  }
});

const scattered = (count, degrees) =>
  Array.from({ length: count }, (_, n) => ({
    id: `city-${n}`,
    lat: 10 + degrees * ((n * 0.618) % 1),
    lon: 10 + degrees * ((n * 0.414) % 1),
  }));

test.each([
  ['Egypt as the clocks go forward', egypt.cities, '2027-04-25'],
  ['Egypt as the clocks go back', egypt.cities, '2027-10-24'],
  ['two cities at one spot', scattered(2, 0), '2027-01-11'],
  ['a small island', scattered(12, 0.3), '2027-01-11'],
  ['a continent', scattered(2000, 40), '2027-01-11'],
])('%s gets trips in order, with no vehicle on two at once', (_, cities, from) => {
  const trips = plan(planFleet(planRoads(cities)), from, 10).sort(
    (a, b) => a.departAt - b.departAt,
  );
  expect(trips.length).toBeGreaterThan(20);
  const freeAt = new Map();
  const faulty = trips.filter((trip) => {
    const times = [freeAt.get(trip.vehicleId), trip.departAt, ...trip.stopTimes, trip.arriveAt];
    freeAt.set(trip.vehicleId, trip.arriveAt);
    const ordered = times.filter(Boolean).every((at, n, all) => n === 0 || at > all[n - 1]);
    return !ordered || trip.seatsBooked >= trip.seatsOffered;
  });
  expect(faulty).toEqual([]);
});
