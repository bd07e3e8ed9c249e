import type { OfferSummary } from '@sekka/contract';
import type { ReactNode } from 'react';
import { DriverLine } from '../../../components/DriverLine';
import { Row } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useRequestText } from '../../../i18n/text/request';
import { Figure } from './Figure';
import { RequestLink } from './RequestLink';
import { OfferPill } from './StatusPills';

export function OfferRow({ offer }: { offer: OfferSummary }): ReactNode {
  const t = useRequestText();
  const { money } = useRegion();
  const received = offer.side === 'passenger';
  return (
    <RequestLink request={offer.request} pill={<OfferPill status={offer.status} />}>
      <Row justify="space-between" align="flex-end" wrap>
        <Figure label={t(received ? 'received' : 'yourOffer')}>{money(offer.price)}</Figure>
        {received && <DriverLine driver={offer.driver} />}
      </Row>
    </RequestLink>
  );
}
