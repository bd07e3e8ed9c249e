import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { FilesModule } from '../files/files.module.js';
import { PublishingModule } from '../publishing/publishing.module.js';
import { RequestsModule } from '../requests/requests.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { DeletionController } from './deletion.controller.js';
import { DeletionService } from './deletion.service.js';

@Module({
  imports: [BookingsModule, FilesModule, PublishingModule, RequestsModule, TripsModule],
  controllers: [DeletionController],
  providers: [DeletionService],
})
export class DeletionModule {}
