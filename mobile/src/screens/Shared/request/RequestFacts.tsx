import type { RequestDetail } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Fact } from '../../../components/Fact';
import { Card, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useRequestText } from '../../../i18n/text/request';
import { useTravelText } from '../../../i18n/text/travel';
import { RequestPill } from './StatusPills';

interface RequestFactsProps {
  request: RequestDetail;
  /** Follows the budget. */
  children?: ReactNode;
}

export function RequestFacts({ request, children }: RequestFactsProps): ReactNode {
  const t = useRequestText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { vehicleType, budget, notes } = request;
  return (
    <Card gap="sm">
      <Fact label={t('request')}>
        <RequestPill request={request} />
      </Fact>
      <Fact label={t('passengersLabel')}>{request.passengers}</Fact>
      <Fact label={t('bookingType')}>
        {travel(request.private ? 'wholeVehicle' : 'sharedSeat')}
      </Fact>
      <Fact label={t('vehicleType')}>{vehicleType ? travel(vehicleType) : t('anyVehicle')}</Fact>
      <Fact label={t('budget')}>{budget ? money(budget) : t('noBudget')}</Fact>
      {children}
      {!!notes && (
        <Stack gap="none">
          <AppText color="muted">{t('notes')}</AppText>
          <AppText>{isolate(notes)}</AppText>
        </Stack>
      )}
    </Card>
  );
}
