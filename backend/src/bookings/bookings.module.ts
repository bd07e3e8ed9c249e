import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.js';
import { BookingActions } from './booking-actions.js';
import { BookingLedger } from './booking-ledger.js';
import { BookingReader } from './booking-reader.js';
import { BookingSweep } from './booking-sweep.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsController } from './bookings.controller.js';
import { SeatSales } from './seat-sales.js';

@Module({
  imports: [TripsModule],
  controllers: [BookingsController],
  providers: [BookingActions, BookingLedger, BookingReader, BookingSweep, BookingWriter, SeatSales],
  exports: [BookingReader, BookingWriter],
})
export class BookingsModule {}
