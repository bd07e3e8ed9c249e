import type { Booking, BookingStatus } from '@sekka/contract';
import { isolate } from '../../../i18n/bidi';
import { useFormat } from '../../../i18n/format';
import { useBookingText } from '../../../i18n/text/booking';
import { useTravelText } from '../../../i18n/text/travel';
import type { Tone } from '../../../theme';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'waiting',
  confirmed: 'good',
  rejected: 'bad',
  cancelled: 'muted',
  completed: 'info',
};

interface BookingWords {
  party: string;
  total: string;
  passengers: string;
  driver: string;
  /** What the status means to the reader's side. */
  meaning: string;
}

export function useBookingWords(booking: Booking): BookingWords {
  const t = useBookingText();
  const travel = useTravelText();
  const format = useFormat();
  const { seats: count, status, role, answerBy } = booking;
  const names = (people: string[]): string =>
    format.list(people.filter(Boolean).map(isolate)) || t('deletedAccount');
  return {
    party: booking.private ? t('wholeFor', { count }) : travel('seats', { count }),
    total: format.money(booking.total, booking.currency),
    passengers: names(booking.passengerNames),
    driver: names([booking.driver.name]),
    meaning: t(`${status}_${role}`, { time: answerBy ? format.dayAndTime(answerBy) : '' }),
  };
}
