import { randomUUID } from 'node:crypto';
import {
  ANSWER_HOURS,
  type BookingStatus,
  HOUR_MS,
  type Party,
  partyTotal,
  type PublicVehicle,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import {
  type Booking,
  type Offer,
  Prisma,
  type Trip,
  type TripRequest,
  type User,
} from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';
import {
  completionTime,
  type Ends,
  presentLeg,
  presentPublicVehicle,
  type VehicleFacts,
} from '../trips/trip.view.js';

/** What a booking keeps of its vehicle. Deleting the driver's account takes the plate away. */
export type VehicleCopy = PublicVehicle & { plate?: string };
export type NewBooking = Omit<Booking, 'vehicle'> & { vehicle: VehicleCopy };

export type BookedVehicle = VehicleFacts & { plate: string };

export interface Sale {
  trip: Trip;
  vehicle: BookedVehicle;
  status: Extract<BookingStatus, 'pending' | 'confirmed'>;
  now: Date;
}

export interface Order extends Party, Ends {
  passengerId: string;
  passengerNames: string[];
}

export interface AcceptedOffer {
  request: Pick<TripRequest, 'originCity' | 'destCity' | 'departAt' | 'passengers' | 'private'>;
  offer: Pick<Offer, 'id' | 'driverId' | 'price'>;
  vehicle: BookedVehicle;
  passenger: Pick<User, 'id' | 'name'>;
}

function answerDeadline(departAt: Date, now: Date): Date {
  return new Date(Math.min(now.getTime() + ANSWER_HOURS * HOUR_MS, departAt.getTime()));
}

type Basics =
  'id' | 'vehicle' | 'currency' | 'stars' | 'idempotencyKey' | 'requestHash' | 'createdAt';

function basics(
  vehicle: BookedVehicle,
  now: Date,
  regions: RegionService,
): Pick<NewBooking, Basics> {
  return {
    id: randomUUID(),
    vehicle: { ...presentPublicVehicle(vehicle), plate: vehicle.plate },
    currency: regions.region.currency,
    stars: null,
    idempotencyKey: null,
    requestHash: null,
    createdAt: now,
  };
}

/** A booking on the trip's terms of this moment; 422 for a ride that the trip does not sell. */
export function tripBookingRow(sale: Sale, order: Order, regions: RegionService): NewBooking {
  const { trip, vehicle, status, now } = sale;
  const leg = presentLeg(trip, order, regions);
  const wholePrice = trip.wholePrice?.toFixed(2) ?? null;
  const total = partyTotal({ seatPrice: trip.seatPrice.toFixed(2), wholePrice }, order);
  if (total === null) throw ApiError.atFields({ private: 'whole_not_offered' });
  return {
    ...basics(vehicle, now, regions),
    passengerId: order.passengerId,
    driverId: trip.driverId,
    tripId: trip.id,
    offerId: null,
    seats: order.seats,
    seatsHeld: order.private ? trip.seatsOffered : order.seats,
    private: order.private,
    passengerNames: order.passengerNames,
    total: new Prisma.Decimal(total),
    status,
    originCity: leg.from,
    destCity: leg.to,
    boardAt: new Date(leg.boardAt),
    boardEstimated: leg.boardEstimated,
    alightAt: new Date(leg.alightAt),
    alightEstimated: leg.alightEstimated,
    departAt: trip.departAt,
    meetingPoint: leg.from === trip.originCity ? trip.meetingPoint : null,
    dueAt:
      status === 'pending' ? answerDeadline(trip.departAt, now) : completionTime(trip.arriveAt),
  };
}

export function offerBookingRow(
  accepted: AcceptedOffer,
  now: Date,
  regions: RegionService,
): NewBooking {
  const { request, offer, vehicle, passenger } = accepted;
  return {
    ...basics(vehicle, now, regions),
    passengerId: passenger.id,
    driverId: offer.driverId,
    tripId: null,
    offerId: offer.id,
    seats: request.passengers,
    seatsHeld: 0,
    private: request.private,
    passengerNames: passenger.name === '' ? [] : [passenger.name],
    total: offer.price,
    status: 'confirmed',
    originCity: request.originCity,
    destCity: request.destCity,
    boardAt: request.departAt,
    boardEstimated: false,
    alightAt: null,
    alightEstimated: false,
    departAt: request.departAt,
    meetingPoint: null,
    dueAt: completionTime(request.departAt),
  };
}
