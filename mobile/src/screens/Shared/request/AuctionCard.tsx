import { type RequestDetail, requestsApi } from '@sekka/contract';
import { type ReactNode, useEffect } from 'react';
import { refresh } from '../../../api/queryClient';
import { Card, Row } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import { leftToRight } from '../../../i18n/bidi';
import { useRequestText } from '../../../i18n/text/request';
import { space, surfaces } from '../../../theme';
import { Figure } from './Figure';

interface AuctionCardProps {
  request: RequestDetail;
  endsAt: string;
  /** When the request arrived, by this device's clock. It is kept with the saved copy. */
  receivedAt: number;
}

function clockFace(seconds: number): string {
  const parts = [seconds / 3600, (seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

/** The lowest bid and the time left. The device's clock only measures time since the reply. */
export function AuctionCard({ request, endsAt, receivedAt }: AuctionCardProps): ReactNode {
  const t = useRequestText();
  const { money } = useRegion();
  const seconds = useSecondsUntil(receivedAt + Date.parse(endsAt) - Date.parse(request.serverTime));
  const ended = seconds === 0;
  useEffect(() => {
    if (ended) void refresh(requestsApi.get);
  }, [ended]);
  return (
    <Card style={[surfaces.selected, { paddingVertical: space.sm }]}>
      <Row justify="space-between" align="flex-start" wrap>
        <Figure label={t('lowestBid')} variant="heading" color="accent" aria-live="polite">
          {request.lowestBid ? money(request.lowestBid) : t('noBids')}
        </Figure>
        <Figure
          label={t('timeLeft')}
          variant="heading"
          align="end"
          role="timer"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {leftToRight(clockFace(seconds))}
        </Figure>
      </Row>
    </Card>
  );
}
