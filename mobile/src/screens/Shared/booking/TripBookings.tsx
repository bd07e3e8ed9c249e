import { type Booking, bookingsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiPages } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { Message } from '../../../components/States';
import { useBookingText } from '../../../i18n/text/booking';
import { AnswerButtons } from './AnswerButtons';
import { BookingRow } from './BookingRow';
import { useBookingWords } from './useBookingWords';

function TripBooking({ booking }: { booking: Booking }): ReactNode {
  const { meaning } = useBookingWords(booking);
  return (
    <BookingRow booking={booking}>
      {booking.status === 'pending' && (
        <>
          <AppText variant="small" color="waiting">
            {meaning}
          </AppText>
          <AnswerButtons booking={booking} small />
        </>
      )}
    </BookingRow>
  );
}

/** A trip's bookings for its driver. It is the screen's list, so the rest goes in `header`. */
export function TripBookings({
  tripId,
  header,
}: {
  tripId: string;
  header?: ReactNode;
}): ReactNode {
  const t = useBookingText();
  return (
    <PagedList
      query={useApiPages(bookingsApi.ofTrip, { id: tripId })}
      header={header}
      renderItem={(booking) => <TripBooking booking={booking} />}
      empty={<Message icon="people-outline" title={t('noBookings')} hint={t('noBookingsHint')} />}
    />
  );
}
