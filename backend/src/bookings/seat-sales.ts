import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  type BodyOf,
  type Booking,
  type bookingsApi,
  hasRoomFor,
  IDEMPOTENCY_HEADER,
  mayBook,
  mayDrive,
  type Party,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import type { Trip } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { utcDay } from '../region/zone.js';
import { TripWriter } from '../trips/trip-writer.js';
import { statusAt } from '../trips/trip.view.js';
import { BookingLedger } from './booking-ledger.js';
import { BookingReader } from './booking-reader.js';
import { type Order, tripBookingRow } from './booking-row.js';
import { BookingWriter } from './booking-writer.js';
import { type BookingFacts, presentBooking } from './booking.view.js';
import { type LockedSale, lockSale } from './sale-lock.js';

type Wanted = BodyOf<typeof bookingsApi.create>;
type Attempt = Pick<BookingFacts, 'idempotencyKey' | 'requestHash'>;

function fits(trip: Trip, party: Party): boolean {
  const { seatsOffered, seatsBooked } = trip;
  const wholePrice = trip.wholePrice?.toFixed(2) ?? null;
  return hasRoomFor({ seatsOffered, seatsLeft: seatsOffered - seatsBooked, wholePrice }, party);
}

function checkTerms(trip: LockedSale, order: Order & Wanted, now: Date): void {
  if (trip.driverId === order.passengerId) throw new ApiError('own_trip');
  if (!mayBook(trip.passenger)) throw new ApiError('verification_required');
  const onSale = ['published', 'full'].includes(statusAt(trip, now));
  if (!onSale || !mayDrive(trip.driver, utcDay(trip.travelDay))) {
    throw new ApiError('booking_closed');
  }
  if (trip.version !== (order.expectedVersion ?? trip.version)) throw new ApiError('terms_changed');
}

/** Books seats on a trip. The trip's row lock makes buyers take turns. */
@Injectable()
export class SeatSales {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly trips: TripWriter,
    private readonly ledger: BookingLedger,
    private readonly writer: BookingWriter,
    private readonly reader: BookingReader,
  ) {}

  async book(passengerId: string, wanted: Wanted, key?: string): Promise<Booking> {
    const origin = wanted.origin && this.regions.city('origin', wanted.origin).id;
    const dest = wanted.dest && this.regions.city('dest', wanted.dest).id;
    const order = { ...wanted, origin, dest, passengerId };
    const attempt: Attempt = {
      idempotencyKey: key ?? null,
      requestHash: key === undefined ? null : fingerprint(order),
    };
    const row = await this.db
      .transact((work) => this.sell(work, order, attempt))
      // Only a refused call can be a repeat, so a first one pays for no look-up.
      .catch((error: unknown) => this.firstBooking(passengerId, attempt, error));
    return presentBooking(row, this.reader.viewer(passengerId));
  }

  private async sell(work: Work, order: Order & Wanted, attempt: Attempt): Promise<BookingFacts> {
    let trip = await lockSale(work, order.tripId, order.passengerId);
    const now = this.clock.now();
    checkTerms(trip, order, now);
    const status = trip.instantBook ? 'confirmed' : 'pending';
    const sale = { trip, vehicle: trip.vehicle, status, now } as const;
    const row = { ...tripBookingRow(sale, order, this.regions), ...attempt };
    if (!fits(trip, order) && (await this.writer.expireOverdue(work, trip))) {
      trip = await lockSale(work, trip.id, order.passengerId);
    }
    if (!fits(trip, order)) throw new ApiError('seats_unavailable');
    if (!(await this.ledger.add(work, row))) throw keyReused();
    await this.trips.moveSeats(work, trip, row.seatsHeld);
    return { ...row, driver: trip.driver };
  }

  /** The booking that this key has already made; without one, the refusal stands. */
  private async firstBooking(
    passengerId: string,
    attempt: Attempt,
    refusal: unknown,
  ): Promise<BookingFacts> {
    const { idempotencyKey, requestHash } = attempt;
    if (idempotencyKey === null || !(refusal instanceof ApiError)) throw refusal;
    const first = await this.db.client.booking.findUnique({
      where: { passengerId_idempotencyKey: { passengerId, idempotencyKey } },
      include: { driver: true },
    });
    if (first === null) throw refusal;
    if (first.requestHash !== requestHash) throw keyReused();
    return first;
  }
}

function keyReused(): ApiError {
  return ApiError.atFields({ [IDEMPOTENCY_HEADER]: 'idempotency_key_reused' });
}

function fingerprint(order: Order & Wanted): string {
  const fields = Object.keys(order).sort();
  return createHash('sha256').update(JSON.stringify(order, fields)).digest('base64url');
}
