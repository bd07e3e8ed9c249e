import {
  type Booking,
  type BookingAction,
  bookingActionProblem,
  bookingsApi,
} from '@sekka/contract';
import { useNavigation } from '@react-navigation/native';
import { call } from '../../../api/client';
import { isFailure } from '../../../api/failure';
import { refresh } from '../../../api/queryClient';
import { confirm } from '../../../components/Dialog';
import { showFailure } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useBookingText } from '../../../i18n/text/booking';
import type { Navigation } from '../../../navigation/routes';

interface BookingControl {
  allowed: boolean;
  busy: boolean;
  run: () => void;
}

/** One change of status. Those that end a booking ask first. */
export function useBookingAction(booking: Booking, action: BookingAction): BookingControl {
  const t = useBookingText();
  const navigation = useNavigation<Navigation>();
  const write = useAction(
    async (id: string) => {
      await call(bookingsApi[action], { id });
      // The button stays busy until the new status is on show.
      await refresh(bookingsApi.get, bookingsApi.ofTrip);
    },
    {
      onError: (error) =>
        isFailure(error, 'verification_required')
          ? navigation.navigate('Verification', { need: 'licence' })
          : showFailure(error),
    },
  );
  const run = async (): Promise<void> => {
    const agreed =
      action === 'accept' ||
      (await confirm({
        title: t(`${action}Title`),
        body: t(`tells_${booking.role}`),
        yes: t(action),
        no: t('keep'),
        danger: true,
      }));
    if (agreed) write.mutate(booking.id);
  };
  return {
    allowed: bookingActionProblem(booking, action, new Date()) === null,
    // A list reuses its rows, so the write may be another booking's.
    busy: write.isPending && write.variables === booking.id,
    run: () => void run(),
  };
}
