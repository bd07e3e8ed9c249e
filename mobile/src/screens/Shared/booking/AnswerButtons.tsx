import type { Booking } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { useBookingText } from '../../../i18n/text/booking';
import { layout } from '../../../theme';
import { useBookingAction } from './useBookingAction';
import { useBookingWords } from './useBookingWords';

/** The driver's answer to a pending booking. */
export function AnswerButtons({
  booking,
  small,
}: {
  booking: Booking;
  small?: boolean;
}): ReactNode {
  const t = useBookingText();
  const names = useBookingWords(booking).passengers;
  const answers = {
    reject: useBookingAction(booking, 'reject'),
    accept: useBookingAction(booking, 'accept'),
  };
  return (
    <Row align="stretch">
      {(['reject', 'accept'] as const).map((action) => (
        <Button
          key={action}
          label={t(action)}
          name={t('actionFor', { action: t(action), names })}
          kind={action === 'accept' ? 'primary' : 'danger'}
          small={small}
          writes
          busy={answers[action].busy}
          disabled={answers.accept.busy || answers.reject.busy}
          onPress={answers[action].run}
          style={layout.grow}
        />
      ))}
    </Row>
  );
}
