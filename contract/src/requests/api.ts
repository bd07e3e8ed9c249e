import { z } from 'zod';
import { booking } from '../bookings/index.js';
import {
  type Endpoint,
  expectedVersion,
  instant,
  LIMITS,
  pageOf,
  pageQuery,
  price,
  text,
  wholeNumber,
} from '../core/index.js';
import { vehicleChoice } from '../fleet/index.js';
import { cityInput } from '../region/index.js';
import { VEHICLE_TYPES } from '../trips/index.js';
import { offer, requestDetail, requestMode, requestSummary } from './records.js';
import { AUCTION_HOURS } from './rules.js';

const newRequest = z.object({
  originCity: cityInput,
  destCity: cityInput,
  departAt: instant,
  passengers: wholeNumber(1, LIMITS.seats),
  vehicleType: z.enum(VEHICLE_TYPES).nullish(),
  private: z.boolean().default(false),
  budget: price.nullish(),
  notes: text(LIMITS.note).nullish(),
  mode: requestMode,
  endsAt: instant.nullish(),
  /** In place of `endsAt`, counted from the server's time, for a device whose clock may be wrong. */
  auctionHours: wholeNumber(AUCTION_HOURS.min, AUCTION_HOURS.max).nullish(),
});

export const requestsApi = {
  create: {
    method: 'POST',
    path: '/requests',
    summary: 'Post a request for quotes, or an auction',
    access: 'member',
    status: 201,
    body: newRequest,
    reply: requestDetail,
  },
  get: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request, with the offers that you may see',
    access: 'member',
    reply: requestDetail,
  },
  setBudget: {
    method: 'PATCH',
    path: '/requests/:id',
    summary: 'Raise, lower or remove the budget of your open request',
    access: 'member',
    body: z.strictObject({ budget: price.nullable() }),
    reply: requestDetail,
  },
  cancel: {
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel your open request',
    access: 'member',
    reply: requestDetail,
  },
  matching: {
    method: 'GET',
    path: '/driver/requests',
    summary: 'Requests on your saved routes that take offers, soonest departure first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(requestSummary),
  },
  makeOffer: {
    method: 'POST',
    path: '/requests/:id/offers',
    summary: 'Make an offer (201), or revise your active one (200)',
    access: 'member',
    status: 201,
    body: z.object({
      vehicleId: vehicleChoice,
      price,
      message: text(LIMITS.note).nullish(),
    }),
    reply: offer,
  },
  acceptOffer: {
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Accept an offer on your request. It gives the same booking every time',
    access: 'member',
    body: z.object({ expectedVersion }).default({}),
    reply: booking,
  },
  withdrawOffer: {
    method: 'POST',
    path: '/offers/:id/withdraw',
    summary: 'Withdraw your offer',
    access: 'member',
    reply: offer,
  },
} as const satisfies Record<string, Endpoint>;
