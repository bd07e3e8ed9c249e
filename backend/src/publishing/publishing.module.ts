import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { TripCancellation } from './trip-cancellation.js';

@Module({
  imports: [BookingsModule, TripsModule],
  providers: [TripCancellation],
  exports: [TripCancellation],
})
export class PublishingModule {}
