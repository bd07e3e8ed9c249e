import { Injectable } from '@nestjs/common';
import {
  BOOKING_CHANGES,
  type BookingChange,
  type BookingEvent,
  type BookingRole,
  type NotificationKind,
} from '@sekka/contract';
import { columnList } from '../database/columns.js';
import type { Work } from '../database/database.js';
import { PREPARED } from '../database/postgres.js';
import { type Booking, Prisma } from '../generated/client.js';
import { type NewNotification, PushChannel } from '../notifications/push-channel.js';
import { Events } from '../realtime/events.js';
import { TripWriter } from '../trips/trip-writer.js';
import type { NewBooking } from './booking-row.js';

type Audience = Partial<Record<BookingRole, NotificationKind>>;

/** Who is notified of each change. Whoever asked for it is left out. */
const AUDIENCES: Record<BookingChange, Audience> = {
  accept: { passenger: 'booking_confirmed' },
  reject: { passenger: 'booking_rejected' },
  cancel: { passenger: 'booking_cancelled', driver: 'booking_cancelled' },
  dropWithTrip: { passenger: 'trip_cancelled' },
  expire: { passenger: 'booking_expired', driver: 'booking_expired' },
  complete: { passenger: 'booking_completed' },
};

const NEWS_FIELDS = [
  'id',
  'passengerId',
  'driverId',
  'tripId',
  'offerId',
  'status',
  'seatsHeld',
  'originCity',
  'destCity',
  'total',
] as const;
type News = Pick<Booking, (typeof NEWS_FIELDS)[number]>;

const COLUMNS = columnList(Prisma.BookingScalarFieldEnum);

const ADD = `${PREPARED}
  INSERT INTO bookings (${COLUMNS})
  SELECT ${COLUMNS} FROM jsonb_populate_record(NULL::bookings, $1::text::jsonb)
  ON CONFLICT ("passengerId", "idempotencyKey") DO NOTHING`;

const MOVE = `
  UPDATE bookings SET status = $2::"BookingStatus"
  WHERE id = ANY($1::uuid[]) AND status::text = ANY($3::text[])
  RETURNING ${columnList(NEWS_FIELDS)}`;

function audienceOfNew({ status, tripId }: News): Audience {
  if (status === 'pending') return { driver: 'booking_requested' };
  // The driver of an offer is told that it was accepted.
  return { passenger: 'booking_confirmed', ...(tripId && { driver: 'booking_made' }) };
}

/**
 * Every booking is stored, and every status changed, through here: seats go back once, and both
 * sides hear of it. Callers check the rules and lock the trips.
 */
@Injectable()
export class BookingLedger {
  constructor(
    private readonly trips: TripWriter,
    private readonly events: Events,
    private readonly push: PushChannel,
  ) {}

  /** False when the passenger has already used the row's idempotency key. */
  async add(work: Work, row: NewBooking): Promise<boolean> {
    if ((await work.tx.$executeRawUnsafe(ADD, JSON.stringify(row))) === 0) return false;
    this.announce(work, 'booking.created', row);
    await this.push.deliver(work, notifications(row, audienceOfNew(row)));
    return true;
  }

  /** Changes those of the bookings whose status allows it. */
  async move(
    work: Work,
    bookings: { id: string }[],
    change: BookingChange,
    askedBy?: string,
  ): Promise<void> {
    if (bookings.length === 0) return;
    const { from, to } = BOOKING_CHANGES[change];
    const ids = bookings.map(({ id }) => id);
    const moved = await work.tx.$queryRawUnsafe<News[]>(MOVE, ids, to, from);
    if (to === 'rejected' || to === 'cancelled') {
      const held = moved.flatMap(({ tripId, seatsHeld: seats }) =>
        tripId ? { tripId, seats } : [],
      );
      await this.trips.releaseSeats(work, held);
    }
    for (const row of moved) this.announce(work, 'booking.updated', row);
    const told = moved.flatMap((row) => notifications(row, AUDIENCES[change]));
    await this.push.deliver(
      work,
      told.filter(({ userId }) => userId !== askedBy),
    );
  }

  announce(work: Work, type: BookingEvent['type'], row: News): void {
    const { id, tripId, offerId, status } = row;
    const event = { type, bookingId: id, booking: { id, tripId, offerId, status } };
    this.events.toUser(work, row.passengerId, event);
    this.events.toUser(work, row.driverId, event);
  }
}

function notifications(row: News, { passenger, driver }: Audience): NewNotification[] {
  const { id: refId, originCity, destCity } = row;
  const params = { originCity, destCity, price: row.total.toFixed(2) };
  const to = (userId: string, kind?: NotificationKind): NewNotification[] =>
    kind ? [{ userId, kind, refType: 'booking', refId, params }] : [];
  return [...to(row.passengerId, passenger), ...to(row.driverId, driver)];
}
