import { Module } from '@nestjs/common';
import { TripWriter } from './trip-writer.js';

@Module({ providers: [TripWriter], exports: [TripWriter] })
export class TripsModule {}
