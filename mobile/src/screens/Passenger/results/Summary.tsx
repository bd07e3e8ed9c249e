import type { Extremes, Sort } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useRegion } from '../../../hooks/useRegion';
import { formatAmount } from '../../../i18n/format';
import { useResultsText } from '../../../i18n/text/results';
import { useTravelText } from '../../../i18n/text/travel';
import type { SearchParams } from '../../../navigation/routes';
import { layout, space, TOUCH } from '../../../theme';

interface SummaryProps {
  search: SearchParams;
  count: number;
  extremes: Extremes;
  onSort: () => void;
}

export function Summary({ search, count, extremes, onSort }: SummaryProps): ReactNode {
  const t = useResultsText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { minPrice, maxPrice } = extremes;
  const trips = travel('trips', { count });
  const order = t(`sort_${(search.sort ?? 'departure') as Sort}`);
  const range = (low: string, high: string): string =>
    low === high
      ? money(low)
      : t('priceRange', {
          low: formatAmount(low),
          high: formatAmount(high),
          lowMoney: money(low),
          highMoney: money(high),
        });
  return (
    <Row style={styles.row}>
      <AppText variant="small" color="muted" aria-live="polite" style={layout.grow}>
        {minPrice && maxPrice
          ? t(search.private ? 'summaryWhole' : 'summarySeat', {
              trips,
              prices: range(minPrice, maxPrice),
            })
          : trips}
      </AppText>
      <Tap aria-label={t('sortedBy', { order })} onPress={onSort} style={styles.sort}>
        <Icon name="swap-vertical" size={16} color="accent" />
        <AppText variant="smallStrong" color="accent">
          {order}
        </AppText>
      </Tap>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -space.sm },
  sort: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH },
});
