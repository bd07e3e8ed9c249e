import type { Party, TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { dayOf, formatAmount, useFormat } from '../../../i18n/format';
import { useCompareText } from '../../../i18n/text/compare';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import type { ColorName } from '../../../theme';
import { ridesPartWay, wholeCostsNoMore } from '../trip/legFacts';
import { LegTime } from '../trip/LegTime';
import { useLegWords } from '../trip/useLegWords';
import { BEST, type Judge, openWholePrice } from './bestOf';

export interface CompareRow {
  label: string;
  /** Null where the trip has none. */
  value(trip: TripCard, color: ColorName): ReactNode;
  notes?(trip: TripCard): (string | false)[];
  /** Words, not a figure, so set smaller. */
  wordy?: boolean;
  best?: { judge: Judge; mark: string };
}

/** The one value that all the trips share, if they do. */
export function shared(trips: TripCard[], valueOf: (trip: TripCard) => string): string | undefined {
  const values = new Set(trips.map(valueOf));
  return values.size === 1 ? [...values][0] : undefined;
}

export function useCompareRows(trips: TripCard[], party: Party): CompareRow[] {
  const t = useCompareText();
  const tripText = useTripText();
  const travel = useTravelText();
  const words = useLegWords();
  const format = useFormat();
  const { cityName, money } = useRegion();
  // In a narrow column the currency may take a line of its own.
  const price = (amount: string | null): string | null =>
    amount && money(amount).replace('\u00a0', ' ');
  const cheapest = (judge: Judge): CompareRow['best'] => ({ judge, mark: t('cheapest') });
  const rows: (CompareRow | false)[] = [
    {
      label: words.totalFor(party),
      value: ({ total }) => price(total),
      notes: (trip) => [
        !party.private && party.seats > 1 && t('each', { price: formatAmount(trip.seatPrice) }),
        ridesPartWay(trip) && tripText('wholeRouteFare'),
      ],
      best: cheapest(BEST.total),
    },
    party.private && { label: tripText('perSeat'), value: ({ seatPrice }) => price(seatPrice) },
    !party.private &&
      trips.some(openWholePrice) && {
        label: travel('wholeVehicle'),
        value: (trip) => price(openWholePrice(trip)),
        notes: (trip) => [wholeCostsNoMore(trip, party) && t('wholeNoDearer')],
        best: cheapest(BEST.wholePrice),
      },
    !shared(trips, ({ leg }) => leg.from) && {
      label: travel('from'),
      value: ({ leg }) => cityName(leg.from),
      wordy: true,
    },
    !shared(trips, ({ leg }) => leg.to) && {
      label: travel('to'),
      value: ({ leg }) => cityName(leg.to),
      wordy: true,
    },
    !shared(trips, ({ leg }) => dayOf(leg.boardAt)) && {
      label: travel('date'),
      value: ({ leg }) => format.day(leg.boardAt),
      wordy: true,
    },
    {
      label: t('leaves'),
      value: ({ leg }, color) => (
        <LegTime leg={leg} color={color} end="board" variant="strong" align="center" />
      ),
      notes: (trip) => [trip.leg.from !== trip.originCity && words.bookBy(trip)],
    },
    {
      label: t('arrives'),
      value: ({ leg }, color) => (
        <LegTime leg={leg} color={color} end="alight" variant="strong" align="center" />
      ),
    },
    {
      label: t('takes'),
      value: words.duration,
      best: { judge: BEST.duration, mark: t('fastest') },
    },
    {
      label: t('stops'),
      value: words.stops,
      wordy: true,
      best: { judge: BEST.stops, mark: t('fewest') },
    },
    {
      label: t('seatsLeft'),
      value: ({ seatsLeft }) => String(seatsLeft),
      best: { judge: BEST.seatsLeft, mark: t('mostSeats') },
    },
    {
      label: tripText('driver'),
      value: ({ driver }) =>
        driver.ratingAvg === null
          ? travel('newDriver')
          : t('stars', { rating: driver.ratingAvg.toFixed(1) }),
      notes: ({ driver }) => [isolate(driver.name)],
      best: { judge: BEST.rating, mark: t('topRated') },
    },
    {
      label: tripText('vehicle'),
      value: ({ vehicle }) => isolate(`${vehicle.make} ${vehicle.model}`),
      notes: ({ vehicle }) => [String(vehicle.year)],
      wordy: true,
    },
    {
      label: t('onBoard'),
      value: ({ vehicle }) =>
        format.list(
          vehicle.amenities.map((amenity) => (amenity === 'ac' ? t('ac') : travel(amenity))),
        ) || null,
      wordy: true,
      best: { judge: BEST.amenities, mark: t('bestEquipped') },
    },
    {
      label: tripText('meetingPoint'),
      value: ({ meetingPoint }) => (meetingPoint ? isolate(meetingPoint) : t('askDriver')),
      wordy: true,
    },
    {
      label: t('booking'),
      value: ({ instantBook }) => (instantBook ? travel('instant') : tripText('driverAccepts')),
      wordy: true,
      best: { judge: BEST.instant, mark: t('noWait') },
    },
  ];
  return rows.filter((row) => row !== false);
}
