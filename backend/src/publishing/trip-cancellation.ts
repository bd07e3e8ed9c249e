import { Injectable } from '@nestjs/common';
import { isUpToDriver } from '@sekka/contract';
import { BookingWriter } from '../bookings/booking-writer.js';
import { Clock } from '../common/clock.js';
import type { Work } from '../database/database.js';
import type { Trip } from '../generated/client.js';
import { TripWriter } from '../trips/trip-writer.js';
import { statusAt } from '../trips/trip.view.js';

@Injectable()
export class TripCancellation {
  constructor(
    private readonly clock: Clock,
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

  /** The same for every draft and coming trip of a driver. */
  async cancelAllOf(work: Work, driverId: string): Promise<void> {
    const trips = await work.tx.$queryRaw<Trip[]>`
      SELECT * FROM trips
      WHERE "driverId" = ${driverId}::uuid AND status IN ('draft', 'published', 'full')
      ORDER BY id FOR NO KEY UPDATE`;
    for (const trip of trips) {
      if (isUpToDriver(statusAt(trip, this.clock.now()))) await this.cancel(work, trip);
    }
  }
}
