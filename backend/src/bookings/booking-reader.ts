import { Injectable } from '@nestjs/common';
import type { Booking, BookingDetail, Page, PageQuery } from '@sekka/contract';
import { found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Database } from '../database/database.js';
import type { Prisma } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { type BookingTab, pageIds, TAB_ORDER } from './booking-pages.js';
import { presentBooking, presentBookingDetail, type Viewer } from './booking.view.js';

const include = { driver: true } as const;

export function eitherSide(userId: string): Prisma.BookingWhereInput {
  return { OR: [{ passengerId: userId }, { driverId: userId }] };
}

/** A person's bookings, as passenger or as driver. It reads outside any transaction. */
@Injectable()
export class BookingReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
  ) {}

  async get(userId: string, id: string): Promise<BookingDetail> {
    const where = { id, AND: eitherSide(userId) };
    const row = await this.db.client.booking.findUnique({ where, include });
    return presentBookingDetail(found(row), this.viewer(userId));
  }

  async forOffer(userId: string, offerId: string): Promise<Booking> {
    const where = { offerId, AND: eitherSide(userId) };
    const row = await this.db.client.booking.findUnique({ where, include });
    return presentBooking(found(row), this.viewer(userId));
  }

  /** `upcoming` holds the pending and confirmed ones, soonest first; `history` the rest. */
  async list(userId: string, tab: BookingTab, query: PageQuery): Promise<Page<Booking>> {
    const viewer = this.viewer(userId);
    const paging = pageByTime('boardAt', TAB_ORDER[tab], query);
    const ids = await pageIds(this.db.client, { ...viewer, tab }, query);
    const where = { id: { in: ids } };
    const rows = await this.db.client.booking.findMany({ where, include, ...paging.window });
    return paging.page(rows, (row) => presentBooking(row, viewer));
  }

  async ofTrip(driverId: string, tripId: string, query: PageQuery): Promise<Page<Booking>> {
    const { trip, booking } = this.db.client;
    const paging = pageByTime('createdAt', 'desc', query);
    found(await trip.findUnique({ where: { id: tripId, driverId }, select: { id: true } }));
    const where = { tripId, ...paging.after };
    const rows = await booking.findMany({ where, include, ...paging.window });
    const viewer = this.viewer(driverId);
    return paging.page(rows, (row) => presentBooking(row, viewer));
  }

  viewer(userId: string): Viewer {
    return { userId, now: this.clock.now(), regions: this.regions };
  }
}
