import type { OfferStatus, RequestSummary } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import { useRequestText } from '../../../i18n/text/request';

const TONES = {
  active: 'info',
  accepted: 'good',
  lost: 'bad',
  cancelled: 'bad',
  expired: 'muted',
  withdrawn: 'muted',
} as const;

export function OfferPill({ status }: { status: OfferStatus }): ReactNode {
  const t = useRequestText();
  return <Pill label={t(status)} tone={TONES[status]} />;
}

/** An open request shows its mode, which says more than "Open". */
export function RequestPill({ request }: { request: RequestSummary }): ReactNode {
  const t = useRequestText();
  const { status, mode, takesOffers } = request;
  if (status !== 'open') return <Pill label={t(status)} tone={TONES[status]} />;
  if (!takesOffers) return <Pill label={t('auctionEnded')} tone="waiting" />;
  return <Pill label={t(mode)} icon={mode === 'auction' ? 'timer-outline' : 'pricetags-outline'} />;
}
