import {
  type Amenity,
  DAY_MS,
  type Leg,
  type Party,
  partyTotal,
  type PublicVehicle,
  type TripCall,
  type TripCard,
  type TripStatus,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import type { Trip, Vehicle } from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';
import { type DriverFacts, presentDriver } from '../users/user.view.js';

/** A time as Prisma gives it, or as JSON built in SQL does. */
type Time = Date | string;

export interface Timetable extends Pick<
  Trip,
  'originCity' | 'destCity' | 'stops' | 'stopEstimated'
> {
  departAt: Time;
  arriveAt: Time;
  stopTimes: Time[];
}

export type VehicleFacts = Pick<Vehicle, keyof PublicVehicle>;

type Terms = 'status' | 'version' | 'seatsOffered' | 'seatsBooked' | 'instantBook' | 'meetingPoint';

/** All that a card is made from. */
export interface TripFacts extends Timetable, Pick<Trip, 'id' | Terms> {
  seatPrice: string;
  wholePrice: string | null;
  vehicle: VehicleFacts;
  driver: DriverFacts;
}

/** City ids. A missing end means the trip's own. */
export interface Ends {
  origin?: string | undefined;
  dest?: string | undefined;
}

/** From a Prisma trip read with its vehicle and driver. */
export function tripFacts(trip: Trip & Pick<TripFacts, 'vehicle' | 'driver'>): TripFacts {
  const wholePrice = trip.wholePrice?.toFixed(2) ?? null;
  return { ...trip, seatPrice: trip.seatPrice.toFixed(2), wholePrice };
}

/** A trip, and each booking on it, completes this long after its arrival. */
export const COMPLETES_AFTER_MS = DAY_MS;

export function completionTime(arriveAt: Time): Date {
  return new Date(new Date(arriveAt).getTime() + COMPLETES_AFTER_MS);
}

/** A trip leaves, and completes, the moment its time passes, whether or not the sweep has run. */
export function statusAt(
  trip: { status: TripStatus; departAt: Time; arriveAt?: Time },
  now: Date,
): TripStatus {
  if (trip.status === 'draft' || trip.status === 'cancelled') return trip.status;
  if (trip.arriveAt && completionTime(trip.arriveAt) <= now) return 'completed';
  const onSale = trip.status === 'published' || trip.status === 'full';
  return onSale && new Date(trip.departAt) <= now ? 'departed' : trip.status;
}

function citiesOf(trip: Timetable): string[] {
  return [trip.originCity, ...trip.stops, trip.destCity];
}

function presentCall(trip: Timetable, index: number, regions: RegionService): TripCall {
  const stop = index - 1;
  const at = new Date(index === 0 ? trip.departAt : (trip.stopTimes[stop] ?? trip.arriveAt));
  return {
    city: index === 0 ? trip.originCity : (trip.stops[stop] ?? trip.destCity),
    at: at.toISOString(),
    estimated: index > 0 && (trip.stopEstimated[stop] ?? false),
    offset: regions.offsetAt(at),
  };
}

export function presentCalls(trip: Timetable, regions: RegionService): TripCall[] {
  return citiesOf(trip).map((_, index) => presentCall(trip, index, regions));
}

/** The part of a trip between two of its cities; 422 unless it passes them in that order. */
export function presentLeg(trip: Timetable, ends: Ends, regions: RegionService): Leg {
  const cities = citiesOf(trip);
  const from = cities.indexOf(ends.origin ?? trip.originCity);
  const to = cities.indexOf(ends.dest ?? trip.destCity);
  if (from < 0 || from === cities.length - 1) throw ApiError.atFields({ origin: 'not_on_route' });
  if (to <= from) throw ApiError.atFields({ dest: 'not_on_route' });
  const board = presentCall(trip, from, regions);
  const alight = presentCall(trip, to, regions);
  return {
    from: board.city,
    to: alight.city,
    boardAt: board.at,
    alightAt: alight.at,
    estimated: board.estimated || alight.estimated,
    boardEstimated: board.estimated,
    alightEstimated: alight.estimated,
    boardOffset: board.offset,
    alightOffset: alight.offset,
  };
}

export function presentPublicVehicle(vehicle: VehicleFacts): PublicVehicle {
  return {
    type: vehicle.type,
    make: vehicle.make,
    model: vehicle.model,
    year: vehicle.year,
    seats: vehicle.seats,
    amenities: vehicle.amenities as Amenity[],
    photoKeys: vehicle.photoKeys,
  };
}

export function presentCard(trip: TripFacts, ride: Ends & Party, regions: RegionService): TripCard {
  const leg = presentLeg(trip, ride, regions);
  const boardsAtStart = leg.from === trip.originCity;
  return {
    id: trip.id,
    originCity: trip.originCity,
    destCity: trip.destCity,
    stops: trip.stops,
    departAt: boardsAtStart ? leg.boardAt : new Date(trip.departAt).toISOString(),
    arriveAt: leg.to === trip.destCity ? leg.alightAt : new Date(trip.arriveAt).toISOString(),
    status: trip.status,
    version: trip.version,
    seatsOffered: trip.seatsOffered,
    seatsLeft: trip.seatsOffered - trip.seatsBooked,
    instantBook: trip.instantBook,
    seatPrice: trip.seatPrice,
    wholePrice: trip.wholePrice,
    total: partyTotal(trip, ride),
    currency: regions.region.currency,
    meetingPoint: boardsAtStart ? trip.meetingPoint : null,
    leg,
    vehicle: presentPublicVehicle(trip.vehicle),
    driver: presentDriver(trip.driver),
  };
}
