import { Injectable } from '@nestjs/common';
import { BookingWriter } from '../bookings/booking-writer.js';
import type { Work } from '../database/database.js';
import type { Trip } from '../generated/client.js';
import { TripWriter } from '../trips/trip-writer.js';

@Injectable()
export class TripCancellation {
  constructor(
    private readonly trips: TripWriter,
    private readonly bookings: BookingWriter,
  ) {}

  /** Cancels locked trips and their bookings. A draft is deleted, as a cancelled trip is public. */
  async cancel(work: Work, trips: Trip[]): Promise<void> {
    const drafts = trips.filter(({ status }) => status === 'draft').map(({ id }) => id);
    await work.tx.trip.deleteMany({ where: { id: { in: drafts } } });
    const onSale = trips.filter(({ status }) => status !== 'draft');
    await this.bookings.cancelForTrips(work, ...onSale);
    await this.trips.setStatus(
      work,
      onSale.map(({ id }) => id),
      'cancelled',
    );
  }
}
