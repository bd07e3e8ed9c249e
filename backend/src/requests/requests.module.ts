import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { AcceptanceService } from './acceptance.service.js';
import { OffersController } from './offers.controller.js';
import { OffersService } from './offers.service.js';
import { RequestClosing } from './request-closing.js';
import { RequestNews } from './request-news.js';
import { RequestReader } from './request-reader.js';
import { RequestSweep } from './request-sweep.js';
import { RequestWatchers } from './request-watchers.js';
import { RequestsController } from './requests.controller.js';
import { RequestsService } from './requests.service.js';

@Module({
  imports: [BookingsModule],
  controllers: [RequestsController, OffersController],
  providers: [
    AcceptanceService,
    OffersService,
    RequestClosing,
    RequestNews,
    RequestReader,
    RequestsService,
    RequestSweep,
    RequestWatchers,
  ],
  exports: [RequestReader, RequestClosing],
})
export class RequestsModule {}
