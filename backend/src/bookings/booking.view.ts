import {
  type Booking,
  BOOKING_CHANGES,
  type BookingDetail,
  type BookingRole,
  type BookingStatus,
} from '@sekka/contract';
import type { Booking as BookingRow } from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';
import { presentPublicVehicle } from '../trips/trip.view.js';
import { type DriverFacts, presentDriver } from '../users/user.view.js';
import type { VehicleCopy } from './booking-row.js';

export type BookingFacts = BookingRow & { driver: DriverFacts };

export interface Viewer {
  userId: string;
  now: Date;
  regions: RegionService;
}

/** A deadline binds the moment it passes, whether or not the sweep has run. */
export function bookingStatusAt(
  row: Pick<BookingRow, 'status' | 'dueAt'>,
  now: Date,
): BookingStatus {
  if (row.dueAt > now) return row.status;
  if (row.status === 'pending') return BOOKING_CHANGES.expire.to;
  return row.status === 'confirmed' ? BOOKING_CHANGES.complete.to : row.status;
}

export function roleIn(row: Pick<BookingRow, 'passengerId'>, userId: string): BookingRole {
  return row.passengerId === userId ? 'passenger' : 'driver';
}

export function presentBooking(row: BookingFacts, { userId, now, regions }: Viewer): Booking {
  const status = bookingStatusAt(row, now);
  return {
    id: row.id,
    passengerId: row.passengerId,
    driverId: row.driverId,
    tripId: row.tripId,
    offerId: row.offerId,
    role: roleIn(row, userId),
    status,
    seats: row.seats,
    private: row.private,
    passengerNames: row.passengerNames,
    total: row.total.toFixed(2),
    currency: row.currency,
    originCity: row.originCity,
    destCity: row.destCity,
    boardAt: row.boardAt.toISOString(),
    boardEstimated: row.boardEstimated,
    boardOffset: regions.offsetAt(row.boardAt),
    alightAt: row.alightAt?.toISOString() ?? null,
    alightEstimated: row.alightEstimated,
    alightOffset: row.alightAt && regions.offsetAt(row.alightAt),
    departAt: row.departAt.toISOString(),
    answerBy: status === 'pending' ? row.dueAt.toISOString() : null,
    meetingPoint: row.meetingPoint,
    vehicle: presentPublicVehicle(row.vehicle as VehicleCopy),
    driver: presentDriver(row.driver),
    stars: row.stars,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The only reply that ever holds a driver's number. */
export function presentBookingDetail(
  row: BookingFacts & { driver: { phone: string | null } },
  viewer: Viewer,
): BookingDetail {
  const booking = presentBooking(row, viewer);
  const { phone } = row.driver;
  if (booking.role !== 'passenger' || booking.status !== 'confirmed' || !phone) return booking;
  const { plate } = row.vehicle as VehicleCopy;
  return { ...booking, driverPhone: phone, vehicle: { ...booking.vehicle, plate } };
}
