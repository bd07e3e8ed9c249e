import { Injectable } from '@nestjs/common';
import { type Booking, mayDrive } from '@sekka/contract';
import { BookingReader } from '../bookings/booking-reader.js';
import { BookingWriter } from '../bookings/booking-writer.js';
import { ApiError, found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import { isVehicleBusy } from '../fleet/clashes.js';
import { tryLockVehicle } from '../fleet/own-vehicle.js';
import type { TripRequest } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { holdAccount, requireMayBook } from '../users/standing.js';
import { licenceDay } from '../users/user.view.js';
import { requireOpen } from './deadlines.js';
import { RequestClosing } from './request-closing.js';
import { lockRequest } from './request-lock.js';
import { RequestNews } from './request-news.js';
import { OFFER_PARTS, type OfferFacts } from './request.view.js';

/** Turns one offer into a confirmed booking. */
@Injectable()
export class AcceptanceService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly news: RequestNews,
    private readonly closing: RequestClosing,
    private readonly bookingWriter: BookingWriter,
    private readonly bookingReader: BookingReader,
  ) {}

  async accept(passengerId: string, id: string, expectedVersion?: number): Promise<Booking> {
    const made = await this.db.transact((work) =>
      this.book(work, passengerId, id, expectedVersion),
    );
    return made ?? this.bookingReader.forOffer(passengerId, id);
  }

  /** Null when the offer was accepted before. */
  private async book(
    work: Work,
    passengerId: string,
    id: string,
    expectedVersion: number | undefined,
  ): Promise<Booking | null> {
    const { tx } = work;
    const passenger = await holdAccount(work, passengerId);
    // Read first without a lock, as the driver and the vehicle are locked before the request.
    const seen = found(await tx.offer.findUnique({ where: { id, passengerId } }));
    await tx.$executeRaw`SELECT FROM users WHERE id = ${seen.driverId}::uuid FOR KEY SHARE`;
    await tryLockVehicle(work, seen.driverId, seen.vehicleId);
    const request = await lockRequest(work, seen.requestId);
    const offer = await tx.offer.findUniqueOrThrow({ where: { id }, include: OFFER_PARTS });
    if (offer.status === 'accepted') return null;

    requireOpen(request, this.clock.now());
    requireMayBook(passenger);
    if (offer.status !== 'active') throw new ApiError('offer_unavailable');
    if (offer.version !== (expectedVersion ?? seen.version) || offer.vehicleId !== seen.vehicleId) {
      throw new ApiError('terms_changed');
    }
    await this.requireAbleToDrive(work, request, offer);

    const data = { status: 'accepted', updatedAt: this.clock.now() } as const;
    await tx.offer.update({ where: { id }, data });
    const accepted = { request, offer, vehicle: offer.vehicle, passenger };
    const booking = await this.bookingWriter.createFromOffer(work, accepted);
    this.news.offerChanged(work, request, { ...offer, ...data });
    await this.news.notify(work, request, [offer.driverId], 'offer_accepted', booking.total);
    await this.closing.close(work, request, 'accepted');
    return booking;
  }

  private async requireAbleToDrive(
    work: Work,
    request: TripRequest,
    { driver, vehicle }: OfferFacts,
  ): Promise<void> {
    const standing = { ...driver, licenceExpiresOn: licenceDay(driver) };
    const qualifies = mayDrive(standing, this.regions.dayOf(request.departAt));
    if (!qualifies || !vehicle.active || vehicle.seats < request.passengers) {
      throw new ApiError('offer_unavailable');
    }
    if (await isVehicleBusy(work, this.regions, vehicle.id, request)) {
      throw new ApiError('vehicle_busy');
    }
  }
}
