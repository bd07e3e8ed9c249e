import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { DriverTripsService } from './driver-trips.service.js';
import { DriverController } from './driver.controller.js';
import { PublishingController } from './publishing.controller.js';
import { PublishingService } from './publishing.service.js';
import { SavedRoutesService } from './saved-routes.service.js';
import { TripCancellation } from './trip-cancellation.js';

@Module({
  imports: [BookingsModule, TripsModule],
  controllers: [PublishingController, DriverController],
  providers: [PublishingService, DriverTripsService, SavedRoutesService, TripCancellation],
  exports: [TripCancellation],
})
export class PublishingModule {}
