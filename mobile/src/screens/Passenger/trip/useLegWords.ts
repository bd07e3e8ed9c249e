import type { Party, TripCard } from '@sekka/contract';
import { dayOf, useFormat } from '../../../i18n/format';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { legMinutes, stopsBetween } from './legFacts';

interface LegWords {
  duration(trip: TripCard): string;
  stops(trip: TripCard): string;
  /** Names the day as well when booking closes before the day of boarding. */
  bookBy(trip: TripCard): string;
  party(party: Party): string;
  totalFor(party: Party): string;
}

export function useLegWords(): LegWords {
  const t = useTripText();
  const travel = useTravelText();
  const format = useFormat();
  return {
    duration: ({ leg }) => (leg.estimated ? '≈\u00a0' : '') + format.duration(legMinutes(leg)),
    stops: (trip) => t('stops', { count: stopsBetween(trip).length }),
    bookBy: ({ departAt, leg }) => {
      const sameDay = dayOf(departAt) === dayOf(leg.boardAt);
      return t('bookBy', { time: sameDay ? format.time(departAt) : format.dayAndTime(departAt) });
    },
    party: (party) =>
      party.private ? travel('wholeVehicle') : travel('seats', { count: party.seats }),
    totalFor: (party) => (party.private ? t('totalWhole') : t('totalFor', { count: party.seats })),
  };
}
