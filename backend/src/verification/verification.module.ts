import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { TripsModule } from '../trips/trips.module.js';
import { DocumentsService } from './documents.service.js';
import { ReviewService } from './review.service.js';
import { Dossiers } from './dossiers.js';
import { VerificationController } from './verification.controller.js';

@Module({
  imports: [FilesModule, TripsModule],
  controllers: [VerificationController],
  providers: [DocumentsService, Dossiers, ReviewService],
})
export class VerificationModule {}
