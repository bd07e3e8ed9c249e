import { useNavigation } from '@react-navigation/native';
import type { Party, TripCard } from '@sekka/contract';
import { dayOf } from '../../../i18n/format';
import type { Navigation } from '../../../navigation/routes';
import { rideParams } from './legFacts';

interface TripNavigation {
  open(trip: TripCard): void;
  book(trip: TripCard): void;
  /** Back to the results, with their filters; from a link, a search of the same ride and day. */
  findSimilar(trip: TripCard): void;
  search(): void;
}

export function useTripNavigation(party: Party): TripNavigation {
  const navigation = useNavigation<Navigation>();
  return {
    open: (trip) => navigation.push('Trip', { id: trip.id, ...rideParams(trip, party) }),
    book: (trip) => navigation.navigate('Book', { tripId: trip.id, ...rideParams(trip, party) }),
    findSimilar: (trip) => {
      if (navigation.getState().routes.some(({ name }) => name === 'Results')) {
        return navigation.popTo('Results', {}, { merge: true });
      }
      const date = dayOf(trip.leg.boardAt);
      const isPast = date < dayOf(new Date());
      navigation.replace('Results', { ...rideParams(trip, party), ...(!isPast && { date }) });
    },
    search: () => navigation.replace('Search'),
  };
}
