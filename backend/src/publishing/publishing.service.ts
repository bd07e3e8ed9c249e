import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { type BodyOf, isUpToDriver, type publishingApi } from '@sekka/contract';
import { BookingWriter } from '../bookings/booking-writer.js';
import { ApiError, found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import { isVehicleBusy } from '../fleet/clashes.js';
import { lockOwnVehicle } from '../fleet/own-vehicle.js';
import { idOfForm, takeTurn } from '../fleet/repeats.js';
import type { Trip, User, Vehicle } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { type TripTerms, TripWriter } from '../trips/trip-writer.js';
import { statusAt } from '../trips/trip.view.js';
import { holdAccount, requireMayDrive } from '../users/standing.js';
import { mergeTerms, requireSoundTerms, termsOf, USUAL_TERMS } from './terms.js';
import { TripCancellation } from './trip-cancellation.js';

type NewTripBody = BodyOf<typeof publishingApi.create>;
type TripChanges = BodyOf<typeof publishingApi.update>;

@Injectable()
export class PublishingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly trips: TripWriter,
    private readonly bookings: BookingWriter,
    private readonly cancellation: TripCancellation,
  ) {}

  create(driverId: string, { formKey, draft = false, ...given }: NewTripBody): Promise<Trip> {
    return this.db.transact(async (work) => {
      const driver = await holdAccount(work, driverId);
      if (!draft) this.requireLicence(driver, given.departAt);
      const terms = mergeTerms({ ...USUAL_TERMS, ...given }, given, this.regions);

      const id = idOfForm(driverId, formKey);
      const earlier = id && (await this.readInTurn(work, driverId, id));
      if (earlier) {
        const isRepeat =
          earlier.status !== 'draft' && !draft && isDeepStrictEqual(terms, termsOf(earlier));
        return isRepeat ? earlier : this.revise(work, driver, earlier, { ...terms, draft });
      }

      const vehicle = await lockOwnVehicle(work, driverId, terms.vehicleId);
      await this.check(work, terms, vehicle, { draft });
      const status = draft ? 'draft' : 'published';
      const [trip] = await this.trips.create(work, [{ ...terms, id, driverId, status }]);
      return found(trip);
    });
  }

  change(driverId: string, id: string, changes: TripChanges): Promise<Trip> {
    return this.db.transact(async (work) => {
      const driver = await holdAccount(work, driverId);
      return this.revise(work, driver, found(await this.readInTurn(work, driverId, id)), changes);
    });
  }

  /** Safe to repeat. */
  cancel(driverId: string, id: string): Promise<Trip> {
    return this.db.transact(async (work) => {
      const trip = await this.trips.lock(work, id);
      if (trip?.driverId !== driverId) throw new ApiError('not_found');
      if (trip.status === 'cancelled') return trip;
      this.requireNotOver(trip);
      await this.cancellation.cancel(work, [trip]);
      return { ...trip, status: 'cancelled', seatsBooked: 0 };
    });
  }

  /** A trip's vehicle is locked before its row, so edits take turns to keep its terms still. */
  private async readInTurn(work: Work, driverId: string, id: string): Promise<Trip | null> {
    await takeTurn(work, `terms of ${id}`);
    return work.tx.trip.findUnique({ where: { id, driverId } });
  }

  private async revise(
    work: Work,
    driver: User,
    before: Trip,
    { draft = before.status === 'draft', ...changes }: TripChanges,
  ): Promise<Trip> {
    const { id } = before;
    if (!draft) this.requireLicence(driver, changes.departAt ?? before.departAt);
    // Here for the clearest refusal, and again once nobody else can change the trip.
    this.requireNotOver(before);
    const vehicle = await lockOwnVehicle(work, driver.id, changes.vehicleId ?? before.vehicleId);
    let trip = found(await this.trips.lock(work, id));
    this.requireNotOver(trip);
    if (await this.bookings.expireOverdue(work, trip))
      trip = found(await this.trips.lock(work, id));
    if (trip.seatsBooked > 0) throw new ApiError('trip_has_bookings');
    if (draft && trip.status !== 'draft') throw new ApiError('already_published');

    const current = termsOf(trip);
    const terms = mergeTerms(current, changes, this.regions);
    await this.check(work, terms, vehicle, { draft, id });
    if (!isDeepStrictEqual(terms, current)) {
      [trip = trip] = await this.trips.changeTerms(work, id, terms);
    }
    if (!draft && trip.status === 'draft') {
      [trip = trip] = await this.trips.setStatus(work, [id], 'published');
    }
    return trip;
  }

  /** A draft does not hold its vehicle, so it clashes with nothing until it is published. */
  private async check(
    work: Work,
    terms: TripTerms,
    vehicle: Vehicle,
    { draft, id }: { draft: boolean; id?: string },
  ): Promise<void> {
    requireSoundTerms(terms, vehicle, this.clock.now());
    if (!draft && (await isVehicleBusy(work, this.regions, vehicle.id, terms, id))) {
      throw ApiError.atFields({ vehicleId: 'vehicle_busy' });
    }
  }

  private requireLicence(driver: User, departAt: Date): void {
    requireMayDrive(driver, this.regions.dayOf(departAt));
  }

  private requireNotOver(trip: Trip): void {
    if (!isUpToDriver(statusAt(trip, this.clock.now()))) throw new ApiError('trip_over');
  }
}
