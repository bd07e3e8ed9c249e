import { z } from 'zod';
import { publicDriver } from '../auth/index.js';
import { money, multiplyMoney, timestamp } from '../core/index.js';

export const VEHICLE_TYPES = ['bus', 'van', 'car', 'suv'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const AMENITIES = ['ac', 'wifi', 'usb', 'luggage', 'toilet'] as const;
export type Amenity = (typeof AMENITIES)[number];

export const tripStatus = z.enum([
  'draft',
  'published',
  'full',
  'departed',
  'completed',
  'cancelled',
]);
export type TripStatus = z.infer<typeof tripStatus>;

/** What strangers see of a vehicle: no plate. */
export const publicVehicle = z.object({
  type: z.enum(VEHICLE_TYPES),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  seats: z.number(),
  amenities: z.array(z.enum(AMENITIES)),
  photoKeys: z.array(z.string()),
});
export type PublicVehicle = z.infer<typeof publicVehicle>;

/** The part of a trip that one passenger rides. */
export const leg = z.object({
  from: z.string(),
  to: z.string(),
  boardAt: timestamp,
  alightAt: timestamp,
  /** Either end is estimated. */
  estimated: z.boolean(),
  boardEstimated: z.boolean(),
  alightEstimated: z.boolean(),
  /** Minutes that the region's clock is ahead of UTC at each end. */
  boardOffset: z.number(),
  alightOffset: z.number(),
});
export type Leg = z.infer<typeof leg>;

export const tripCard = z.object({
  id: z.uuid(),
  originCity: z.string(),
  destCity: z.string(),
  stops: z.array(z.string()),
  departAt: timestamp,
  arriveAt: timestamp,
  status: tripStatus,
  version: z.number(),
  seatsOffered: z.number(),
  seatsLeft: z.number(),
  instantBook: z.boolean(),
  seatPrice: money,
  wholePrice: money.nullable(),
  /** For the party. Null only when the whole vehicle is asked of a trip that has no such price. */
  total: money.nullable(),
  currency: z.string(),
  meetingPoint: z.string().nullable(),
  leg,
  vehicle: publicVehicle,
  driver: publicDriver,
});
export type TripCard = z.infer<typeof tripCard>;

/** One city on a trip's way, its origin and destination included. */
export const tripCall = z.object({
  city: z.string(),
  at: timestamp,
  estimated: z.boolean(),
  offset: z.number(),
});
export type TripCall = z.infer<typeof tripCall>;

export const tripDetail = tripCard.extend({
  calls: z.array(tripCall),
  seatsBooked: z.number(),
  /** Whether the party in the query could book it now. */
  bookable: z.boolean(),
});
export type TripDetail = z.infer<typeof tripDetail>;

export interface Party {
  seats: number;
  private: boolean;
}

type Fare = Pick<TripCard, 'seatPrice' | 'wholePrice'>;
type Room = Pick<TripCard, 'seatsOffered' | 'seatsLeft' | 'wholePrice'>;

export function partyTotal(fare: Fare, party: Party): string | null {
  return party.private ? fare.wholePrice : multiplyMoney(fare.seatPrice, party.seats);
}

/** The whole vehicle needs a price for it and no seat taken. */
export function hasRoomFor(trip: Room, party: Party): boolean {
  const wholeIsFree = trip.wholePrice !== null && trip.seatsLeft === trip.seatsOffered;
  return party.seats <= trip.seatsLeft && (!party.private || wholeIsFree);
}

/** Sent to the sockets that watch a trip. A new `version` means that other terms changed too. */
export type TripEvent = {
  type: 'trip.updated';
  tripId: string;
  trip: Pick<
    TripCard,
    'status' | 'version' | 'seatsOffered' | 'seatsLeft' | 'seatPrice' | 'wholePrice'
  >;
};

export const MAX_WATCHED_TRIPS = 300;

/** The socket message `watch`: replaces the set of trips that this socket follows. */
export const watchMessage = z.object({ tripIds: z.array(z.uuid()).max(MAX_WATCHED_TRIPS) });
