import type { Offer } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { DriverLine } from '../../../components/DriverLine';
import { Pill } from '../../../components/Pill';
import { Card, Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useOfferText } from '../../../i18n/text/offer';
import { useTravelText } from '../../../i18n/text/travel';
import { OfferPill } from './StatusPills';

interface OfferCardProps {
  offer: Offer;
  lowest?: boolean;
  /** In place of its status. */
  action?: ReactNode;
}

export function OfferCard({ offer, lowest, action }: OfferCardProps): ReactNode {
  const t = useOfferText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { driver, vehicle } = offer;
  const facts = [
    travel(vehicle.type),
    isolate(`${vehicle.make} ${vehicle.model} ${vehicle.year}`),
    travel('seats', { count: vehicle.seats }),
  ];
  return (
    <Card role="article" gap="sm">
      <Row gap="md">
        <Avatar person={driver} size={44} />
        <Stack gap="none" grow>
          <DriverLine driver={driver} />
          <AppText variant="small" color="muted">
            {facts.join(' · ')}
          </AppText>
        </Stack>
      </Row>
      {!!offer.message && <AppText>{isolate(offer.message)}</AppText>}
      <Row justify="space-between">
        <Row wrap grow style={{ rowGap: 0 }}>
          <AppText variant="heading">{money(offer.price)}</AppText>
          {lowest && <Pill label={t('lowest')} tone="good" />}
        </Row>
        {action || <OfferPill status={offer.status} />}
      </Row>
    </Card>
  );
}
