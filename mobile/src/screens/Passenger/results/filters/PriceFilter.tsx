import { compareMoney, type Facets } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Row, Stack } from '../../../../components/Stack';
import { useRegion } from '../../../../hooks/useRegion';
import { useFiltersText } from '../../../../i18n/text/filters';
import { Slider } from '../../../../platform/Slider';
import { colors, layout, space, surfaces } from '../../../../theme';
import type { SearchProps } from '../searchParams';

const HISTOGRAM_HEIGHT = 56;

export function PriceFilter({
  search,
  onChange,
  prices,
}: SearchProps & { prices: Facets['prices'] | undefined }): ReactNode {
  const t = useFiltersText();
  const { money } = useRegion();
  const { maxPrice } = search;
  const title = t(search.private ? 'vehiclePrice' : 'seatPrice');
  const limit = maxPrice ? t('upTo', { price: money(maxPrice) }) : t('anyPrice');
  const heading = (
    <Row wrap justify="space-between">
      <AppText variant="label" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="strong">{limit}</AppText>
    </Row>
  );
  if (!prices || prices.min === prices.max) {
    // As tall as the histogram it stands in for, so that the controls below hold still.
    return (
      <Stack gap="sm">
        {heading}
        <Stack gap="none" style={styles.noChoice}>
          <AppText variant="small" color="muted" align="center">
            {prices ? t('onePrice', { price: money(prices.min) }) : t('noPrices')}
          </AppText>
          {!!maxPrice && (
            <Button
              kind="quiet"
              small
              label={t('anyPrice')}
              onPress={() => onChange({ maxPrice: undefined })}
            />
          )}
        </Stack>
      </Stack>
    );
  }

  // The slider stops at each edge of a bar, and its last stop is no limit.
  const stops = [prices.min, ...prices.bars.map(({ upTo }) => upTo)];
  const last = stops.length - 1;
  const within = (price: string): boolean => !maxPrice || compareMoney(price, maxPrice) <= 0;
  // Any limit stands short of the last stop, so that sliding there can lift it.
  const position = maxPrice ? Math.max(0, stops.slice(0, last).filter(within).length - 1) : last;
  const tallest = Math.max(...prices.bars.map(({ count }) => count));
  return (
    <Stack gap="sm">
      {heading}
      <View>
        <Row aria-hidden align="flex-end" style={styles.histogram}>
          {prices.bars.map(({ upTo, count }) => (
            <View
              key={upTo}
              style={[
                styles.bar,
                {
                  height: count === 0 ? 0 : Math.max(4, (count / tallest) * HISTOGRAM_HEIGHT),
                  backgroundColor: within(upTo) ? colors.accent : colors.line,
                },
              ]}
            />
          ))}
        </Row>
        <Slider
          label={title}
          value={position}
          valueText={limit}
          min={0}
          max={last}
          onChange={(stop) => onChange({ maxPrice: stop === last ? undefined : stops[stop] })}
        />
        <Row justify="space-between" style={styles.ends}>
          <AppText variant="small" color="muted">
            {money(prices.min)}
          </AppText>
          <AppText variant="small" color="muted">
            {money(prices.max)}
          </AppText>
        </Row>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  histogram: {
    height: HISTOGRAM_HEIGHT,
    gap: 3,
    paddingHorizontal: space.sm,
    marginBottom: -space.md,
  },
  noChoice: { ...surfaces.field, ...layout.centred, minHeight: 100, padding: space.sm },
  bar: { flex: 1, opacity: 0.6, borderTopStartRadius: 4, borderTopEndRadius: 4 },
  ends: { marginTop: -space.sm, pointerEvents: 'none' },
});
