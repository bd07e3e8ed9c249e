import type { RequestSummary } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useFormat } from '../../../i18n/format';
import { useRequestText } from '../../../i18n/text/request';
import { useTravelText } from '../../../i18n/text/travel';
import { Figure } from './Figure';
import { RequestLink } from './RequestLink';
import { RequestPill } from './StatusPills';

export function RequestRow({ request }: { request: RequestSummary }): ReactNode {
  const t = useRequestText();
  const travel = useTravelText();
  const format = useFormat();
  const { money } = useRegion();
  const { budget, lowestBid, ownPrice, offerCount, vehicleType, endsAt } = request;
  const facts = [
    travel(request.private ? 'wholeVehicle' : 'sharedSeat'),
    vehicleType && travel(vehicleType),
    request.status === 'open' && offerCount !== null && t('offers', { count: offerCount }),
  ];
  return (
    <RequestLink request={request} pill={<RequestPill request={request} />}>
      {!!(budget ?? lowestBid ?? ownPrice) && (
        <Row gap="lg" wrap>
          {!!budget && <Figure label={t('budget')}>{money(budget)}</Figure>}
          {!!lowestBid && (
            <Figure label={t(endsAt ? 'lowestBid' : 'lowestOffer')} color="accent">
              {money(lowestBid)}
            </Figure>
          )}
          {!!ownPrice && <Figure label={t('yourOffer')}>{money(ownPrice)}</Figure>}
        </Row>
      )}
      <AppText variant="smallStrong">{facts.filter(Boolean).join(' · ')}</AppText>
      {request.takesOffers && !!endsAt && (
        <AppText variant="small" color="waiting">
          {t('endsAt', { time: format.dayAndTime(endsAt) })}
        </AppText>
      )}
    </RequestLink>
  );
}
