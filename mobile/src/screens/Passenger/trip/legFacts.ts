import {
  compareMoney,
  hasRoomFor,
  type Leg,
  MINUTE_MS,
  multiplyMoney,
  type Party,
  rideQuery,
  type TripCard,
} from '@sekka/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { RideParams } from '../../../navigation/routes';

export const FEW_SEATS = 3;

export type Availability = 'bookable' | 'full' | 'tooFewSeats' | 'cancelled' | 'departed';

type Span = Pick<Leg, 'boardAt' | 'alightAt'>;

export function legMinutes({ boardAt, alightAt }: Span): number {
  return Math.round((Date.parse(alightAt) - Date.parse(boardAt)) / MINUTE_MS);
}

/** The midnights passed on the way, in the device's zone. */
export function daysLater({ boardAt, alightAt }: Span): number {
  return differenceInCalendarDays(new Date(alightAt), new Date(boardAt));
}

/** The cities where the vehicle stops while the passenger is on board. */
export function stopsBetween({ originCity, stops, destCity, leg }: TripCard): string[] {
  const cities = [originCity, ...stops, destCity];
  return cities.slice(cities.indexOf(leg.from) + 1, cities.indexOf(leg.to));
}

export function ridesPartWay({ originCity, destCity, leg }: TripCard): boolean {
  return leg.from !== originCity || leg.to !== destCity;
}

/** Booking closes when the trip leaves its origin, wherever the party boards. */
export function availability(trip: TripCard, party: Party, now: Date | number): Availability {
  if (trip.status === 'cancelled') return 'cancelled';
  const onSale = trip.status === 'published' || trip.status === 'full';
  if (!onSale || Date.parse(trip.departAt) <= Number(now)) return 'departed';
  if (trip.seatsLeft === 0) return 'full';
  return hasRoomFor(trip, party) ? 'bookable' : 'tooFewSeats';
}

/** The party asked for seats, and could have the whole vehicle for the same money or less. */
export function wholeCostsNoMore(trip: TripCard, party: Party): boolean {
  if (party.private || trip.wholePrice === null) return false;
  return (
    hasRoomFor(trip, { ...party, private: true }) &&
    compareMoney(trip.wholePrice, multiplyMoney(trip.seatPrice, party.seats)) <= 0
  );
}

/** An unreadable value counts as left out here; the server names it when it is sent. */
export function partyOf(params: { seats?: string | number; private?: string | boolean }): Party {
  return {
    seats: rideQuery.shape.seats.safeParse(params.seats).data ?? 1,
    private: rideQuery.shape.private.safeParse(params.private).data ?? false,
  };
}

export function partyParams(party: Party): Pick<RideParams, 'seats' | 'private'> {
  return { seats: String(party.seats), ...(party.private && { private: 'true' }) };
}

export function rideParams({ leg }: Pick<TripCard, 'leg'>, party: Party): RideParams {
  return { origin: leg.from, dest: leg.to, ...partyParams(party) };
}
