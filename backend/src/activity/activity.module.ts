import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { RequestsModule } from '../requests/requests.module.js';
import { ActivityController } from './activity.controller.js';

@Module({ imports: [BookingsModule, RequestsModule], controllers: [ActivityController] })
export class ActivityModule {}
