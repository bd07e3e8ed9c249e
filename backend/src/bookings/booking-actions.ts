import { Injectable } from '@nestjs/common';
import {
  type Booking,
  type BookingAction,
  bookingActionProblem,
  ratingProblem,
} from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import { Database, type Work } from '../database/database.js';
import type { Booking as BookingRow } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { TripWriter } from '../trips/trip-writer.js';
import { completionTime } from '../trips/trip.view.js';
import { requireMayDrive } from '../users/standing.js';
import { BookingLedger } from './booking-ledger.js';
import { BookingReader, eitherSide } from './booking-reader.js';
import { presentBooking } from './booking.view.js';

const include = { driver: true } as const;

/** What a passenger or a driver does to a booking that exists. */
@Injectable()
export class BookingActions {
  constructor(
    private readonly db: Database,
    private readonly regions: RegionService,
    private readonly trips: TripWriter,
    private readonly ledger: BookingLedger,
    private readonly reader: BookingReader,
  ) {}

  change(userId: string, id: string, action: BookingAction): Promise<Booking> {
    return this.db.transact(async (work) => {
      const { tripId } = await this.own(work, userId, id);
      const trip = tripId === null ? null : await this.trips.lock(work, tripId);
      const booking = await this.lock(work, userId, id);
      const viewer = this.reader.viewer(userId);
      const refusal = bookingActionProblem(booking, action, viewer.now);
      if (refusal) throw new ApiError(refusal);
      const { user, booking: bookings } = work.tx;
      if (action === 'accept' && trip) {
        const driver = await user.findUniqueOrThrow({ where: { id: userId } });
        requireMayDrive(driver, this.regions.dayOf(trip.departAt));
        await bookings.update({ where: { id }, data: { dueAt: completionTime(trip.arriveAt) } });
      }
      await this.ledger.move(work, [booking], action, userId);
      return presentBooking(await bookings.findUniqueOrThrow({ where: { id }, include }), viewer);
    });
  }

  rate(userId: string, id: string, stars: number): Promise<Booking> {
    return this.db.transact(async (work) => {
      const { driverId } = await this.own(work, userId, id);
      // First, as users are locked before bookings. A refusal undoes it.
      await work.tx.user.update({
        where: { id: driverId },
        data: { ratingSum: { increment: stars }, ratingCount: { increment: 1 } },
      });
      const refusal = ratingProblem(await this.lock(work, userId, id));
      if (refusal) throw new ApiError(refusal);
      // The status too, or a late sweep would ask for a rating that has been given.
      const data = { stars, status: 'completed' } as const;
      const rated = await work.tx.booking.update({ where: { id }, data, include });
      this.ledger.announce(work, 'booking.updated', rated);
      return presentBooking(rated, this.reader.viewer(userId));
    });
  }

  private async own({ tx }: Work, userId: string, id: string): Promise<BookingRow> {
    return found(await tx.booking.findUnique({ where: { id, AND: eitherSide(userId) } }));
  }

  private async lock({ tx }: Work, userId: string, id: string): Promise<Booking> {
    await tx.$executeRaw`SELECT FROM bookings WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
    const row = found(await tx.booking.findUnique({ where: { id }, include }));
    return presentBooking(row, this.reader.viewer(userId));
  }
}
