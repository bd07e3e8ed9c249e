import { useNavigation } from '@react-navigation/native';
import type { RequestDetail } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../i18n/format';
import { useRequestText } from '../../../i18n/text/request';
import type { Navigation } from '../../../navigation/routes';

const ENDINGS = {
  accepted: 'wentToAnother',
  cancelled: 'wasCancelled',
  expired: 'hasExpired',
} as const;

/** Where a request stands once it takes no more offers. */
export function Outcome({ request }: { request: RequestDetail }): ReactNode {
  const t = useRequestText();
  const format = useFormat();
  const navigation = useNavigation<Navigation>();
  const { status, bookingId, side } = request;
  if (bookingId) {
    return (
      <>
        <Notice tone="good" icon="checkmark-circle-outline" text={t('wasAccepted')} />
        <Button
          label={t('viewBooking')}
          onPress={() => navigation.navigate('Booking', { id: bookingId })}
        />
      </>
    );
  }
  if (status !== 'open') return <Notice text={t(ENDINGS[status])} />;
  const wording =
    side === 'driver' ? 'passengerDecidesBy' : request.lowestBid ? 'acceptBy' : 'endedEmpty';
  return (
    <Notice
      tone="waiting"
      icon="time-outline"
      text={t(wording, { time: format.dayAndTime(request.expiresAt) })}
    />
  );
}
