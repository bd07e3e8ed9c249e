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

  /** Cancels a locked trip and its bookings. A draft is deleted, as a cancelled trip is public. */
  async cancel(work: Work, trip: Trip): Promise<Trip> {
    if (trip.status === 'draft') {
      await work.tx.trip.delete({ where: { id: trip.id } });
    } else {
      await this.bookings.cancelForTrip(work, trip);
      await this.trips.setStatus(work, [trip.id], 'cancelled');
    }
    return { ...trip, status: 'cancelled', seatsBooked: 0 };
  }
}
