import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.js';
import { BookingLedger } from './booking-ledger.js';
import { BookingReader } from './booking-reader.js';
import { BookingWriter } from './booking-writer.js';

@Module({
  imports: [TripsModule],
  providers: [BookingLedger, BookingReader, BookingWriter],
  exports: [BookingReader, BookingWriter],
})
export class BookingsModule {}
