import type { ReactNode } from 'react';
import { useOnline } from '../../../api/connection';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { SideFailure, Staleness } from '../../../components/QueryView';
import { Row } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useSearchText } from '../../../i18n/text/search';
import { layout } from '../../../theme';
import type { MonthPrices } from './useMonthPrices';

interface PriceNoteProps {
  prices: MonthPrices;
  wholeVehicle: boolean;
}

/** Says what the figures under the days are, or why there are none. */
export function PriceNote({ prices, wholeVehicle }: PriceNoteProps): ReactNode {
  const t = useSearchText();
  const online = useOnline();
  const { money } = useRegion();
  const { query, hasTrips, cheapest } = prices;
  if (query === null) return <Notice text={t('pricesNeedCity')} />;

  if (query.data === undefined) {
    if (!online)
      return <Notice tone="waiting" icon="cloud-offline-outline" text={t('pricesOffline')} />;
    if (query.isError) return <SideFailure query={query} text={t('pricesFailed')} />;
    return (
      <AppText variant="small" color="muted" role="progressbar" aria-label={t('pricesLoading')}>
        {t('pricesLoading')}
      </AppText>
    );
  }

  const legend = t(wholeVehicle ? 'wholePrices' : 'seatPrices', { currency: money('').trim() });
  return (
    <>
      <Row>
        <AppText variant="small" color="muted" style={layout.grow}>
          {hasTrips ? legend : t('emptyMonth')}
        </AppText>
        {cheapest !== undefined && <Pill tone="good" label={t('cheapestDay')} />}
      </Row>
      <Staleness query={query} />
    </>
  );
}
