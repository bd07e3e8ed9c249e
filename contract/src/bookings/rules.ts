import { problem } from '../core/index.js';
import type { BookingRole, BookingStatus } from './booking.js';

export const ANSWER_HOURS = 12;
export const MAX_STARS = 5;

export const bookingProblems = {
  seats_unavailable: problem(409, 'Seats no longer available', 'المقاعد لم تعد متاحة'),
  booking_closed: problem(
    409,
    'This trip is no longer taking bookings',
    'هذه الرحلة لم تعد تقبل الحجز',
  ),
  own_trip: problem(409, 'You cannot book your own trip', 'لا يمكنك حجز رحلتك'),
  booking_settled: problem(
    409,
    'This booking has already been answered or has ended',
    'سبق الرد على هذا الحجز أو انتهى',
  ),
  booking_departed: problem(
    409,
    'A booking cannot be cancelled after departure',
    'لا يمكن إلغاء الحجز بعد المغادرة',
  ),
  booking_not_completed: problem(
    409,
    'Only a completed booking can be rated',
    'التقييم متاح للحجز المكتمل فقط',
  ),
  already_rated: problem(409, 'You have already rated this trip', 'سبق أن قيّمت هذه الرحلة'),
  whole_not_offered: problem(
    422,
    'This vehicle cannot be booked whole',
    'لا يمكن حجز هذه المركبة كاملة',
  ),
  too_many_names: problem(422, 'Give at most one name a seat', 'أدخل اسمًا واحدًا لكل مقعد'),
  idempotency_key_reused: problem(
    422,
    'This key was already used for a different booking',
    'سبق استخدام هذا المفتاح لحجز مختلف',
  ),
};

interface Transition {
  from: readonly BookingStatus[];
  to: BookingStatus;
  /** Who may ask for it. Nobody asks for what follows from time or from the trip. */
  by: readonly BookingRole[];
}

/** Every change of status that a booking can make. */
export const BOOKING_CHANGES = {
  accept: { from: ['pending'], to: 'confirmed', by: ['driver'] },
  reject: { from: ['pending'], to: 'rejected', by: ['driver'] },
  cancel: { from: ['pending', 'confirmed'], to: 'cancelled', by: ['passenger', 'driver'] },
  dropWithTrip: { from: ['pending', 'confirmed'], to: 'cancelled', by: [] },
  expire: { from: ['pending'], to: 'rejected', by: [] },
  complete: { from: ['confirmed'], to: 'completed', by: [] },
} as const satisfies Record<string, Transition>;
export type BookingChange = keyof typeof BOOKING_CHANGES;
export type BookingAction = Extract<BookingChange, 'accept' | 'reject' | 'cancel'>;

interface Standing {
  role: BookingRole;
  status: BookingStatus;
}

/** Why this side cannot take the action now, if it cannot. */
export function bookingActionProblem(
  { role, status, departAt }: Standing & { departAt: Date | string },
  action: BookingAction,
  now: Date,
): 'forbidden' | 'booking_settled' | 'booking_departed' | null {
  const { from, by }: Transition = BOOKING_CHANGES[action];
  if (!by.includes(role)) return 'forbidden';
  if (!from.includes(status)) return 'booking_settled';
  return new Date(departAt) <= now ? 'booking_departed' : null;
}

export function ratingProblem(
  booking: Standing & { stars: number | null },
): 'forbidden' | 'booking_not_completed' | 'already_rated' | null {
  if (booking.role !== 'passenger') return 'forbidden';
  if (booking.status !== 'completed') return 'booking_not_completed';
  return booking.stars === null ? null : 'already_rated';
}
