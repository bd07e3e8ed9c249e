import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { FleetController } from './fleet.controller.js';
import { FleetService } from './fleet.service.js';

@Module({
  imports: [FilesModule, TripsModule],
  controllers: [FleetController],
  providers: [FleetService],
})
export class FleetModule {}
