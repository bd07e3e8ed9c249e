import type { TripCard } from '@sekka/contract';
import { useFormat } from '../../../i18n/format';
import { useTravelText } from '../../../i18n/text/travel';

/** The values that tell one trip's controls from another's for a screen reader. */
export function useTripName(): (trip: TripCard) => { time: string; vehicle: string } {
  const travel = useTravelText();
  const format = useFormat();
  return ({ leg, vehicle }) => ({ time: format.time(leg.boardAt), vehicle: travel(vehicle.type) });
}
