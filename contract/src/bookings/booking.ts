import { z } from 'zod';
import { publicDriver } from '../auth/index.js';
import { money, timestamp } from '../core/index.js';
import { publicVehicle } from '../trips/index.js';

export const bookingStatus = z.enum(['pending', 'confirmed', 'rejected', 'cancelled', 'completed']);
export type BookingStatus = z.infer<typeof bookingStatus>;

export const bookingRole = z.enum(['passenger', 'driver']);
export type BookingRole = z.infer<typeof bookingRole>;

/** The price, route and vehicle are as they were when it was made. */
export const booking = z.object({
  id: z.uuid(),
  passengerId: z.uuid(),
  driverId: z.uuid(),
  tripId: z.uuid().nullable(),
  offerId: z.uuid().nullable(),
  /** The caller's side of it. */
  role: bookingRole,
  status: bookingStatus,
  seats: z.number(),
  private: z.boolean(),
  /** Empty once the passenger's account is deleted. */
  passengerNames: z.array(z.string()),
  total: money,
  currency: z.string(),
  /** Where this passenger gets on and off. */
  originCity: z.string(),
  destCity: z.string(),
  boardAt: timestamp,
  boardEstimated: z.boolean(),
  boardOffset: z.number(),
  /** An offer names no time of arrival. */
  alightAt: timestamp.nullable(),
  alightEstimated: z.boolean(),
  alightOffset: z.number().nullable(),
  /** When the vehicle sets out, which ends cancelling. */
  departAt: timestamp,
  /** While it is pending: when it is rejected unless the driver has answered. */
  answerBy: timestamp.nullable(),
  meetingPoint: z.string().nullable(),
  vehicle: publicVehicle,
  /** The name is empty once the driver's account is deleted. */
  driver: publicDriver,
  stars: z.number().nullable(),
  createdAt: timestamp,
});
export type Booking = z.infer<typeof booking>;

/** The number and the plate are there only for the passenger, while it is confirmed. */
export const bookingDetail = booking.extend({
  driverPhone: z.string().optional(),
  vehicle: publicVehicle.extend({ plate: z.string().optional() }),
});
export type BookingDetail = z.infer<typeof bookingDetail>;

/** Sent to both sides of a booking. */
export type BookingEvent = {
  type: 'booking.created' | 'booking.updated';
  bookingId: string;
  booking: Pick<Booking, 'id' | 'tripId' | 'offerId' | 'status'>;
};
