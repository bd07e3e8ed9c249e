import type { Offer, OfferSummary, RequestSummary } from '@sekka/contract';
import type { Prisma, TripRequest } from '../generated/client.js';
import { presentPublicVehicle } from '../trips/trip.view.js';
import { presentDriver } from '../users/user.view.js';
import { offerStatusAt, requestStatusAt, takesOffers } from './deadlines.js';

export const OFFER_PARTS = { driver: true, vehicle: true } as const;
export type OfferFacts = Prisma.OfferGetPayload<{ include: typeof OFFER_PARTS }>;

export interface Setting {
  now: Date;
  currency: string;
}

/** A request's active offers, in figures. `own` is the viewer's. */
export interface Bidding {
  count: number;
  lowest: Prisma.Decimal | null | undefined;
  own: Prisma.Decimal | undefined;
}

const NO_BIDDING: Bidding = { count: 0, lowest: null, own: undefined };

export function presentRequest(
  request: TripRequest,
  bidding: Bidding,
  viewerId: string,
  { now, currency }: Setting,
): RequestSummary {
  const status = requestStatusAt(request, now);
  const { count, lowest, own } = status === 'open' ? bidding : NO_BIDDING;
  const isOwn = request.passengerId === viewerId;
  return {
    id: request.id,
    passengerId: request.passengerId,
    originCity: request.originCity,
    destCity: request.destCity,
    departAt: request.departAt.toISOString(),
    passengers: request.passengers,
    vehicleType: request.vehicleType,
    private: request.private,
    budget: request.budget?.toFixed(2) ?? null,
    currency,
    notes: request.notes,
    mode: request.mode,
    endsAt: request.endsAt?.toISOString() ?? null,
    expiresAt: request.expiresAt.toISOString(),
    status,
    takesOffers: takesOffers(request, now),
    side: isOwn ? 'passenger' : 'driver',
    lowestBid: lowest && (isOwn || request.mode === 'auction') ? lowest.toFixed(2) : null,
    offerCount: isOwn ? count : null,
    ownPrice: own?.toFixed(2) ?? null,
    createdAt: request.createdAt.toISOString(),
  };
}

export function presentOffer(offer: OfferFacts, request: TripRequest, setting: Setting): Offer {
  return {
    id: offer.id,
    requestId: offer.requestId,
    driverId: offer.driverId,
    vehicleId: offer.vehicleId,
    price: offer.price.toFixed(2),
    currency: setting.currency,
    message: offer.message,
    status: offerStatusAt(offer, request, setting.now),
    version: offer.version,
    createdAt: offer.createdAt.toISOString(),
    updatedAt: offer.updatedAt.toISOString(),
    driver: presentDriver(offer.driver),
    vehicle: presentPublicVehicle(offer.vehicle),
  };
}

export function presentOfferSummary(
  { request, ...offer }: OfferFacts & { request: TripRequest },
  viewerId: string,
  setting: Setting,
): OfferSummary {
  return {
    ...presentOffer(offer, request, setting),
    side: offer.driverId === viewerId ? 'driver' : 'passenger',
    request: {
      id: request.id,
      originCity: request.originCity,
      destCity: request.destCity,
      departAt: request.departAt.toISOString(),
      passengers: request.passengers,
      mode: request.mode,
      status: requestStatusAt(request, setting.now),
    },
  };
}
