import { z } from 'zod';
import { publicDriver } from '../auth/index.js';
import { money, timestamp } from '../core/index.js';
import { publicVehicle, VEHICLE_TYPES } from '../trips/index.js';

export const requestMode = z.enum(['quote', 'auction']);
export type RequestMode = z.infer<typeof requestMode>;

export const requestStatus = z.enum(['open', 'accepted', 'expired', 'cancelled']);
export type RequestStatus = z.infer<typeof requestStatus>;

export const offerStatus = z.enum(['active', 'withdrawn', 'accepted', 'lost']);
export type OfferStatus = z.infer<typeof offerStatus>;

/** Which side of a request the caller is on. */
const side = z.enum(['passenger', 'driver']);

export const offer = z.object({
  id: z.uuid(),
  requestId: z.uuid(),
  driverId: z.uuid(),
  vehicleId: z.uuid(),
  /** For the whole party. */
  price: money,
  currency: z.string(),
  message: z.string(),
  status: offerStatus,
  version: z.number(),
  createdAt: timestamp,
  updatedAt: timestamp,
  driver: publicDriver,
  vehicle: publicVehicle,
});
export type Offer = z.infer<typeof offer>;

export const requestSummary = z.object({
  id: z.uuid(),
  passengerId: z.uuid(),
  originCity: z.string(),
  destCity: z.string(),
  departAt: timestamp,
  passengers: z.number(),
  vehicleType: z.enum(VEHICLE_TYPES).nullable(),
  private: z.boolean(),
  budget: money.nullable(),
  currency: z.string(),
  notes: z.string(),
  mode: requestMode,
  endsAt: timestamp.nullable(),
  /** When it expires unless an offer is accepted. */
  expiresAt: timestamp,
  status: requestStatus,
  /** It is open and, if an auction, has not ended. */
  takesOffers: z.boolean(),
  side,
  /** The lowest active offer. A driver sees it only in an auction. */
  lowestBid: money.nullable(),
  /** Active offers. Null for a driver. */
  offerCount: z.number().nullable(),
  /** The price of the calling driver's active offer. */
  ownPrice: money.nullable(),
  createdAt: timestamp,
});
export type RequestSummary = z.infer<typeof requestSummary>;

export const requestDetail = requestSummary.extend({
  /** Cheapest first: all of them for the passenger, and a driver's own for the driver. */
  offers: z.array(offer),
  /** For the two sides of the accepted offer. */
  bookingId: z.uuid().nullable(),
  serverTime: timestamp,
});
export type RequestDetail = z.infer<typeof requestDetail>;

export const offerSummary = offer.extend({
  /** `passenger` for an offer received, and `driver` for one sent. */
  side,
  request: requestSummary.pick({
    id: true,
    originCity: true,
    destCity: true,
    departAt: true,
    passengers: true,
    mode: true,
    status: true,
  }),
});
export type OfferSummary = z.infer<typeof offerSummary>;

/** An offer goes only to its driver and the passenger. The rest say only what to read again. */
export type RequestEvent =
  | { type: 'offer.created' | 'offer.updated'; requestId: string; offer: Offer }
  | { type: 'request.created' | 'request.updated'; requestId: string };

/** The socket message `watchRequest`: the one request that this socket follows, or none. */
export const watchRequestMessage = z.object({ requestId: z.uuid().toLowerCase().nullable() });
