import type { OwnTrip } from '@sekka/contract';
import { presentOwnVehicle } from '../fleet/own-vehicle.js';
import type { Trip, Vehicle } from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';
import { presentCalls, statusAt } from '../trips/trip.view.js';
import { termsOf } from './terms.js';

export function presentOwnTrip(
  trip: Trip & { vehicle: Vehicle; pendingBookings: number },
  now: Date,
  regions: RegionService,
): OwnTrip {
  const terms = termsOf(trip);
  return {
    ...terms,
    id: trip.id,
    driverId: trip.driverId,
    stopTimes: terms.stopTimes.map((time) => time?.toISOString() ?? null),
    departAt: trip.departAt.toISOString(),
    arriveAt: trip.arriveAt.toISOString(),
    calls: presentCalls(trip, regions),
    status: statusAt(trip, now),
    version: trip.version,
    seatsBooked: trip.seatsBooked,
    seatsLeft: trip.seatsOffered - trip.seatsBooked,
    pendingBookings: trip.pendingBookings,
    currency: regions.region.currency,
    vehicle: presentOwnVehicle(trip.vehicle),
  };
}
