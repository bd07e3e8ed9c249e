import { compareMoney, type TripCard } from '@sekka/contract';
import { legMinutes, stopsBetween } from '../trip/legFacts';

/** Picks the best of some trips: all that tie for it, and none when nothing sets them apart. */
export type Judge = (trips: TripCard[]) => TripCard[];

/** A trip with no value takes no part. */
function lowest<Value>(
  valueOf: (trip: TripCard) => Value | null,
  order: (a: Value, b: Value) => number,
): Judge {
  return (trips) => {
    const entries = trips.flatMap((trip) => {
      const value = valueOf(trip);
      return value === null ? [] : [{ trip, value }];
    });
    const best = entries.filter(({ value }) =>
      entries.every((other) => order(value, other.value) <= 0),
    );
    return best.length === entries.length ? [] : best.map(({ trip }) => trip);
  };
}

const least = (valueOf: (trip: TripCard) => number): Judge => lowest(valueOf, (a, b) => a - b);
const most = (valueOf: (trip: TripCard) => number | null): Judge =>
  lowest(valueOf, (a, b) => b - a);

/** The price of the whole vehicle, while it can still be had. */
export function openWholePrice(trip: TripCard): string | null {
  return trip.seatsLeft === trip.seatsOffered ? trip.wholePrice : null;
}

const shortest = least(({ leg }) => legMinutes(leg));

export const BEST = {
  total: lowest((trip) => trip.total, compareMoney),
  wholePrice: lowest(openWholePrice, compareMoney),
  // An estimate never wins, and a longer ride beside it is not called the fastest either.
  duration: (trips) => shortest(trips).filter(({ leg }) => !leg.estimated),
  stops: least((trip) => stopsBetween(trip).length),
  seatsLeft: most((trip) => trip.seatsLeft),
  // As shown, so that 4.8 never beats 4.8.
  rating: most(({ driver }) => driver.ratingAvg && Number(driver.ratingAvg.toFixed(1))),
  amenities: most((trip) => trip.vehicle.amenities.length),
  instant: most((trip) => Number(trip.instantBook)),
} satisfies Record<string, Judge>;
