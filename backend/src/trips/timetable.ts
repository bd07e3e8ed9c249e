import { type City, distanceKm, MINUTE_MS } from '@sekka/contract';

/**
 * A time for every city on a route, whose two ends must have one. A missing time is placed
 * between the given ones around it, in proportion to distance.
 */
export function completeTimes(cities: City[], given: (Date | null)[]): Date[] {
  let travelled = 0;
  const points = cities.map((city, index) => {
    // The floor keeps two cities at one spot apart.
    travelled += Math.max(1, distanceKm(cities[index - 1] ?? city, city));
    return { km: travelled, at: given[index]?.getTime() };
  });
  return points.map(({ km, at }, index) => {
    if (at !== undefined) return new Date(at);
    const before = points.slice(0, index).findLast((point) => point.at !== undefined);
    const after = points.slice(index).find((point) => point.at !== undefined);
    if (before?.at === undefined || after?.at === undefined) {
      throw new RangeError('A route needs a time at both ends');
    }
    const elapsed = ((after.at - before.at) * (km - before.km)) / (after.km - before.km);
    return new Date(before.at + Math.floor(elapsed / MINUTE_MS) * MINUTE_MS);
  });
}
