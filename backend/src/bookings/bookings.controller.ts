import { Body, Controller, Headers, Query } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import {
  type BodyOf,
  type Booking,
  type BookingDetail,
  bookingsApi,
  IDEMPOTENCY_HEADER,
  idempotencyHeader,
  type Page,
  type PageQuery,
} from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { ApiError } from '../common/api-error.js';
import { IdParam, Route } from '../common/route.js';
import { BookingActions } from './booking-actions.js';
import { BookingReader } from './booking-reader.js';
import { SeatSales } from './seat-sales.js';

@Controller()
export class BookingsController {
  constructor(
    private readonly sales: SeatSales,
    private readonly actions: BookingActions,
    private readonly reader: BookingReader,
  ) {}

  @Route(bookingsApi.create)
  @ApiHeader({ name: IDEMPOTENCY_HEADER, required: false })
  create(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: bookingsApi.create.body }) body: BodyOf<typeof bookingsApi.create>,
    @Headers(IDEMPOTENCY_HEADER) key?: string,
  ): Promise<Booking> {
    const { error } = idempotencyHeader.safeParse({ [IDEMPOTENCY_HEADER]: key });
    if (error) throw ApiError.fromIssues(error.issues);
    return this.sales.book(user.id, body, key);
  }

  @Route(bookingsApi.get)
  get(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<BookingDetail> {
    return this.reader.get(user.id, id);
  }

  @Route(bookingsApi.ofTrip)
  ofTrip(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Query({ schema: bookingsApi.ofTrip.query }) query: PageQuery,
  ): Promise<Page<Booking>> {
    return this.reader.ofTrip(user.id, id, query);
  }

  @Route(bookingsApi.accept)
  accept(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<Booking> {
    return this.actions.change(user.id, id, 'accept');
  }

  @Route(bookingsApi.reject)
  reject(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<Booking> {
    return this.actions.change(user.id, id, 'reject');
  }

  @Route(bookingsApi.cancel)
  cancel(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<Booking> {
    return this.actions.change(user.id, id, 'cancel');
  }

  @Route(bookingsApi.rate)
  rate(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Body({ schema: bookingsApi.rate.body }) { stars }: BodyOf<typeof bookingsApi.rate>,
  ): Promise<Booking> {
    return this.actions.rate(user.id, id, stars);
  }
}
