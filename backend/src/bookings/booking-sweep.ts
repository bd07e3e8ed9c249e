import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Work } from '../database/database.js';
import { Sweeper } from '../sweep/sweeper.js';
import { TripWriter } from '../trips/trip-writer.js';
import { COMPLETES_AFTER_MS } from '../trips/trip.view.js';
import { BookingLedger } from './booking-ledger.js';

export const SWEEP_BATCH = 1000;

type Ids = { id: string }[];

/**
 * The timed rules of bookings and trips. Each passes over rows that another transaction holds, so
 * it never waits for one, and servers share a backlog between them.
 */
@Injectable()
export class BookingSweep implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly sweeper: Sweeper,
    private readonly trips: TripWriter,
    private readonly ledger: BookingLedger,
  ) {}

  onModuleInit(): void {
    this.add('reject unanswered bookings', this.expireBookings);
    this.add('depart trips', this.departTrips);
    this.add('complete bookings', this.completeBookings);
    this.add('complete trips', this.completeTrips);
  }

  private add(name: string, batch: (work: Work, now: Date) => Promise<Ids>): void {
    this.sweeper.add(name, async (now) => {
      const handled = await this.db.transact((work) => batch.call(this, work, now));
      return handled.length === SWEEP_BATCH;
    });
  }

  private async expireBookings(work: Work, now: Date): Promise<Ids> {
    const due = await work.tx.$queryRaw<Ids>`
      SELECT b.id FROM bookings b JOIN trips t ON t.id = b."tripId"
      WHERE b.status = 'pending' AND b."dueAt" <= ${now}
      ORDER BY b."dueAt" LIMIT ${SWEEP_BATCH} FOR NO KEY UPDATE OF t, b SKIP LOCKED`;
    await this.ledger.move(work, due, 'expire');
    return due;
  }

  private async completeBookings(work: Work, now: Date): Promise<Ids> {
    const due = await work.tx.$queryRaw<Ids>`
      SELECT id FROM bookings WHERE status = 'confirmed' AND "dueAt" <= ${now}
      ORDER BY "dueAt" LIMIT ${SWEEP_BATCH} FOR NO KEY UPDATE SKIP LOCKED`;
    await this.ledger.move(work, due, 'complete');
    return due;
  }

  private async departTrips(work: Work, now: Date): Promise<Ids> {
    const due = await work.tx.$queryRaw<Ids>`
      SELECT id FROM trips WHERE status IN ('published', 'full') AND "departAt" <= ${now}
      ORDER BY "departAt" LIMIT ${SWEEP_BATCH} FOR NO KEY UPDATE SKIP LOCKED`;
    await this.trips.retire(work, due, 'departed');
    return due;
  }

  private async completeTrips(work: Work, now: Date): Promise<Ids> {
    const arrivedBy = new Date(now.getTime() - COMPLETES_AFTER_MS);
    const due = await work.tx.$queryRaw<Ids>`
      SELECT id FROM trips WHERE status = 'departed' AND "arriveAt" <= ${arrivedBy}
      ORDER BY "arriveAt" LIMIT ${SWEEP_BATCH} FOR NO KEY UPDATE SKIP LOCKED`;
    await this.trips.retire(work, due, 'completed');
    return due;
  }
}
