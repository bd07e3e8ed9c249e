import type { Extremes, Party, TripCard } from '@sekka/contract';
import { legMinutes } from '../../trip/legFacts';

/** The price that a search sorts and filters on. */
export function listedPrice(trip: TripCard, party: Party): string | null {
  return party.private ? trip.wholePrice : trip.seatPrice;
}

/** Judged over all results. Where every price is the same, none is the cheapest. */
export function honours(
  trip: TripCard,
  party: Party,
  extremes: Extremes,
): ('cheapest' | 'fastest')[] {
  const { minPrice, maxPrice, shortestMinutes } = extremes;
  const cheapest = minPrice !== maxPrice && listedPrice(trip, party) === minPrice;
  const fastest = !trip.leg.estimated && legMinutes(trip.leg) === shortestMinutes;
  return [...(cheapest ? (['cheapest'] as const) : []), ...(fastest ? (['fastest'] as const) : [])];
}
