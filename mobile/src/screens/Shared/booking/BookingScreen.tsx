import { type Booking, type BookingDetail, bookingsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { Staleness, Unloaded } from '../../../components/QueryView';
import { RouteTitle } from '../../../components/RouteTitle';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../i18n/format';
import { useBookingText } from '../../../i18n/text/booking';
import type { ScreenProps } from '../../../navigation/routes';
import { AnswerButtons } from './AnswerButtons';
import { BookingDetails } from './BookingDetails';
import { MessageDriver } from './MessageDriver';
import { useBookingAction } from './useBookingAction';

function awaitsMyAnswer({ role, status }: Booking): boolean {
  return role === 'driver' && status === 'pending';
}

function CancelButton({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingText();
  const { allowed, busy, run } = useBookingAction(booking, 'cancel');
  if (!allowed || awaitsMyAnswer(booking)) return null;
  return <Button label={t('cancel')} kind="danger" writes busy={busy} onPress={run} />;
}

function mainAction(booking: BookingDetail): ReactNode {
  if (awaitsMyAnswer(booking)) return <AnswerButtons booking={booking} />;
  return booking.driverPhone && <MessageDriver phone={booking.driverPhone} />;
}

export function BookingScreen({ route: { params } }: ScreenProps<'Booking'>): ReactNode {
  const t = useBookingText();
  const format = useFormat();
  const query = useApiQuery(bookingsApi.get, { id: params.id }, { staleTime: 0 });
  const booking = query.data;
  if (!booking) {
    return (
      <Screen title={t('title')}>
        <Unloaded query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={<RouteTitle from={booking.originCity} to={booking.destCity} />}
      subtitle={`${t('title')} · ${format.day(booking.boardAt)}`}
      footer={mainAction(booking)}
    >
      <Staleness query={query} />
      <BookingDetails booking={booking} />
      <CancelButton booking={booking} />
    </Screen>
  );
}
