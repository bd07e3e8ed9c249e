import { useNavigationState } from '@react-navigation/native';
import type { TripCard } from '@sekka/contract';
import { useRegion } from '../../../hooks/useRegion';
import type { RideParams } from '../../../navigation/routes';
import { type ChosenTrip, useCompareStore } from '../../../storage/compareChoice';

type Ends = Pick<ChosenTrip, 'from' | 'to'>;

/** One end of the latest search, as a city id. None when it is open, or nothing was searched. */
function useSearchedCity(end: 'origin' | 'dest'): string | undefined {
  const { cities } = useRegion();
  const named = useNavigationState(({ routes }) => {
    const search = routes.filter(({ name }) => name === 'Results').pop();
    return (search?.params as RideParams | undefined)?.[end];
  });
  const resolution = named ? cities.resolve(named) : undefined;
  return resolution && 'city' in resolution ? resolution.city.id : undefined;
}

/**
 * The chosen trips that have not left and lie on the route being searched, whatever the day or
 * filters. A `trip` that came from no such search brings its own route.
 */
export function useCompareChoice(trip?: TripCard): ChosenTrip[] {
  const chosen = useCompareStore((store) => store.chosen);
  const searched = { from: useSearchedCity('origin'), to: useSearchedCity('dest') };
  const isSearched = searched.from !== undefined || searched.to !== undefined;
  const route = trip && !(isSearched && liesOn(searched, trip.leg)) ? trip.leg : searched;
  return chosen.filter((each) => liesOn(route, each) && new Date(each.departAt) > new Date());
}

function liesOn({ from, to }: Partial<Ends>, ride: Ends): boolean {
  return (from ?? ride.from) === ride.from && (to ?? ride.to) === ride.to;
}
