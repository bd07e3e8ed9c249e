import { z } from 'zod';
import {
  type Endpoint,
  instant,
  LIMITS,
  pageOf,
  pageQuery,
  price,
  text,
  timestamp,
  wholeNumber,
} from '../core/index.js';
import { formKey, ownVehicle, vehicleChoice } from '../fleet/index.js';
import { cityInput } from '../region/index.js';
import { filterQuery } from '../search/index.js';
import { tripCall, tripCard } from '../trips/index.js';

const tripInput = z.strictObject({
  vehicleId: vehicleChoice,
  originCity: cityInput,
  destCity: cityInput,
  stops: z.array(cityInput).max(LIMITS.stops).optional(),
  /** Runs beside `stops`. Null leaves a stop's time to be estimated. */
  stopTimes: z.array(instant.nullable()).max(LIMITS.stops).optional(),
  departAt: instant,
  arriveAt: instant,
  seatsOffered: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  seatPrice: price,
  wholePrice: price.nullish(),
  instantBook: z.boolean().optional(),
  meetingPoint: text(LIMITS.note)
    .transform((typed) => typed || null)
    .nullish(),
  draft: z.boolean().optional(),
});

/** A trip as its driver sees it. */
export const ownTrip = tripCard.omit({ total: true, leg: true, driver: true }).extend({
  driverId: z.uuid(),
  vehicleId: z.uuid(),
  vehicle: ownVehicle,
  /** As the driver gave them. `calls` has the estimates too. */
  stopTimes: z.array(timestamp.nullable()),
  calls: z.array(tripCall),
  seatsBooked: z.number(),
  pendingBookings: z.number(),
});
export type OwnTrip = z.infer<typeof ownTrip>;

/** Whether its driver may still cancel it and, while it has no bookings, edit it. */
export function isUpToDriver(status: OwnTrip['status']): boolean {
  return status === 'draft' || status === 'published' || status === 'full';
}

export const TRIP_PERIODS = ['fromToday', 'earlier'] as const;
export type TripPeriod = (typeof TRIP_PERIODS)[number];

export const publishingApi = {
  list: {
    method: 'GET',
    path: '/driver/trips',
    summary: "The caller's trips, latest first; with `period=fromToday`, soonest first",
    access: 'member',
    query: pageQuery.extend({ period: z.enum(TRIP_PERIODS).optional(), tz: filterQuery.shape.tz }),
    reply: pageOf(ownTrip),
  },
  get: {
    method: 'GET',
    path: '/driver/trips/:id',
    summary: "One of the caller's trips, drafts included",
    access: 'member',
    reply: ownTrip,
  },
  create: {
    method: 'POST',
    path: '/trips',
    summary: 'Publish a trip, or save it as a draft',
    access: 'member',
    status: 201,
    body: tripInput.extend({ formKey }),
    reply: ownTrip,
  },
  update: {
    method: 'PATCH',
    path: '/trips/:id',
    summary: 'Change a trip that has no bookings. `draft: false` publishes a draft',
    access: 'member',
    body: tripInput.partial(),
    reply: ownTrip,
  },
  cancel: {
    method: 'POST',
    path: '/trips/:id/cancel',
    summary: 'Cancel a trip and its bookings. A draft is deleted',
    access: 'member',
    reply: ownTrip,
  },
} as const satisfies Record<string, Endpoint>;
