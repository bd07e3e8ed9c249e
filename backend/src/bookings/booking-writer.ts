import { Injectable } from '@nestjs/common';
import type { Booking } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import type { Work } from '../database/database.js';
import type { Prisma } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { BookingLedger } from './booking-ledger.js';
import { IS_LIVE } from './booking-pages.js';
import { type AcceptedOffer, offerBookingRow } from './booking-row.js';
import { presentBooking } from './booking.view.js';

type Ids = { id: string }[];

function onTrips(trips: Ids): Prisma.BookingWhereInput {
  return { tripId: { in: trips.map(({ id }) => id) } };
}

/** What other features do to bookings, inside their own transactions. */
@Injectable()
export class BookingWriter {
  constructor(
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly ledger: BookingLedger,
  ) {}

  /** Confirms the booking, and gives its passenger's view of it. */
  async createFromOffer(work: Work, accepted: AcceptedOffer): Promise<Booking> {
    const { regions } = this;
    const now = this.clock.now();
    const row = offerBookingRow(accepted, now, regions);
    await this.ledger.add(work, row);
    const driver = await work.tx.user.findUniqueOrThrow({ where: { id: row.driverId } });
    return presentBooking({ ...row, driver }, { userId: row.passengerId, now, regions });
  }

  /** Rejects locked trips' overdue pending bookings ahead of the sweep; says if there were any. */
  async expireOverdue(work: Work, ...trips: Ids): Promise<boolean> {
    const overdue = await work.tx.booking.findMany({
      where: { ...onTrips(trips), status: 'pending', dueAt: { lte: this.clock.now() } },
      select: { id: true },
    });
    await this.ledger.move(work, overdue, 'expire');
    return overdue.length > 0;
  }

  /** Cancels locked trips' live bookings. The caller then sets the trips' status. */
  async cancelForTrips(work: Work, ...trips: Ids): Promise<void> {
    await this.expireOverdue(work, ...trips);
    const all = await work.tx.booking.findMany({
      where: onTrips(trips),
      select: { id: true },
    });
    await this.ledger.move(work, all, 'dropWithTrip');
  }

  /** Cancels a person's live bookings that have not left, on either side. */
  async cancelAllOf(work: Work, userId: string): Promise<void> {
    const now = this.clock.now();
    const coming = await work.tx.$queryRaw<Ids>`
      SELECT id FROM bookings
      WHERE ("passengerId" = ${userId}::uuid OR "driverId" = ${userId}::uuid)
        AND ${IS_LIVE} = 1 AND "departAt" > ${now} AND "dueAt" > ${now}`;
    await work.tx.$executeRaw`
      SELECT FROM trips
      WHERE id IN (SELECT "tripId" FROM bookings WHERE id = ANY(${coming.map(({ id }) => id)}::uuid[]))
      ORDER BY id FOR NO KEY UPDATE`;
    await this.ledger.move(work, coming, 'cancel', userId);
  }
}
