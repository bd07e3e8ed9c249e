import {
  ACCEPT_WINDOW_HOURS,
  AUCTION_HOURS,
  type BodyOf,
  HOUR_MS,
  type OfferStatus,
  type ProblemTag,
  type requestsApi,
  type RequestStatus,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import type { Offer, TripRequest } from '../generated/client.js';

export type NewRequest = BodyOf<typeof requestsApi.create>;

/** An end exactly an hour ahead when the call left is a little less when it arrives. */
const CALL_ALLOWANCE_MS = 30_000;

/** When a new request's auction ends, or null for quotes; 422 at the field that was sent. */
export function auctionEnd(body: NewRequest, now: Date): Date | null {
  const { mode, auctionHours, departAt } = body;
  const refusal = (tag: ProblemTag): ApiError =>
    ApiError.atFields({ [auctionHours ? 'auctionHours' : 'endsAt']: tag });
  const endsAt = auctionHours ? new Date(now.getTime() + auctionHours * HOUR_MS) : body.endsAt;
  if (mode === 'quote') {
    if (endsAt) throw refusal('auction_only');
    return null;
  }
  if (!endsAt) throw refusal('required');
  if (auctionHours && body.endsAt) throw refusal('auction_end_twice');
  const length = endsAt.getTime() - now.getTime();
  const tooShort = length < AUCTION_HOURS.min * HOUR_MS - CALL_ALLOWANCE_MS;
  const tooLong = length > AUCTION_HOURS.max * HOUR_MS + CALL_ALLOWANCE_MS;
  if (tooShort || tooLong) throw refusal('auction_length');
  if (endsAt > departAt) throw refusal('auction_past_departure');
  return endsAt;
}

export function expiryOf(departAt: Date, endsAt: Date | null): Date {
  if (endsAt === null) return departAt;
  return new Date(Math.min(departAt.getTime(), endsAt.getTime() + ACCEPT_WINDOW_HOURS * HOUR_MS));
}

/** A request has expired the moment its time passes, whether or not the sweep has marked it. */
export function requestStatusAt(request: TripRequest, now: Date): RequestStatus {
  return request.status === 'open' && request.expiresAt <= now ? 'expired' : request.status;
}

export function offerStatusAt(offer: Offer, request: TripRequest, now: Date): OfferStatus {
  return offer.status === 'active' && requestStatusAt(request, now) !== 'open'
    ? 'lost'
    : offer.status;
}

export function takesOffers(request: TripRequest, now: Date): boolean {
  return requestStatusAt(request, now) === 'open' && (request.endsAt ?? request.departAt) > now;
}

export function requireOpen(request: TripRequest, now: Date): void {
  if (requestStatusAt(request, now) !== 'open') throw new ApiError('request_closed');
}

export function requireTakesOffers(request: TripRequest, now: Date): void {
  if (!takesOffers(request, now)) throw new ApiError('request_closed');
}
