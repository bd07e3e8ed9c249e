import type { OwnTrip, TripStatus } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<TripStatus, Tone> = {
  draft: 'muted',
  published: 'good',
  full: 'good',
  departed: 'info',
  completed: 'muted',
  cancelled: 'bad',
};

/** Where a trip stands: its status, its seats, and the bookings that wait for an answer. */
export function TripPills({ trip }: { trip: OwnTrip }): ReactNode {
  const t = usePublishingText();
  const { status, seatsBooked: booked, seatsOffered: offered, pendingBookings } = trip;
  return (
    <Row wrap>
      <Pill tone={STATUS_TONES[status]} label={t(status)} />
      {status !== 'draft' && status !== 'cancelled' && (
        <Pill icon="people" label={t('booked', { booked, offered })} />
      )}
      {pendingBookings > 0 && (
        <Pill tone="waiting" label={t('awaiting', { number: pendingBookings })} />
      )}
    </Row>
  );
}
