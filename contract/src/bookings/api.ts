import { z } from 'zod';
import { personName } from '../auth/index.js';
import {
  type Endpoint,
  expectedVersion,
  id,
  LIMITS,
  pageOf,
  pageQuery,
  text,
  wholeNumber,
} from '../core/index.js';
import { cityInput } from '../region/index.js';
import { booking, bookingDetail } from './booking.js';
import { MAX_STARS } from './rules.js';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const idempotencyHeader = z.object({ [IDEMPOTENCY_HEADER]: text(200).min(1).optional() });

const newBooking = z
  .object({
    tripId: id,
    seats: wholeNumber(1, LIMITS.seats),
    private: z.boolean().default(false),
    passengerNames: z.array(personName).min(1).max(LIMITS.seats),
    origin: cityInput.optional(),
    dest: cityInput.optional(),
    expectedVersion,
  })
  .refine(({ passengerNames, seats }) => passengerNames.length <= Math.max(1, seats), {
    path: ['passengerNames'],
    error: 'too_many_names',
  });

const change = { method: 'POST', access: 'member', reply: booking } as const;

export const bookingsApi = {
  create: {
    ...change,
    path: '/bookings',
    summary: 'Book seats or a whole vehicle. A repeat with the same Idempotency-Key books once',
    status: 201,
    body: newBooking,
  },
  get: {
    method: 'GET',
    path: '/bookings/:id',
    summary: "One of your bookings; while confirmed, its passenger gets the driver's number",
    access: 'member',
    reply: bookingDetail,
  },
  ofTrip: {
    method: 'GET',
    path: '/trips/:id/bookings',
    summary: 'The bookings of a trip of yours, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(booking),
  },
  accept: { ...change, path: '/bookings/:id/accept', summary: 'Accept a pending booking' },
  reject: { ...change, path: '/bookings/:id/reject', summary: 'Reject a pending booking' },
  cancel: { ...change, path: '/bookings/:id/cancel', summary: 'Cancel before departure' },
  rate: {
    ...change,
    path: '/bookings/:id/rating',
    summary: "Rate a completed booking's driver, once",
    body: z.object({ stars: wholeNumber(1, MAX_STARS) }),
  },
} as const satisfies Record<string, Endpoint>;
