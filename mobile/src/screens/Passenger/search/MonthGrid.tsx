import type { CalendarDay } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useRegion } from '../../../hooks/useRegion';
import { formatAmount, useFormat } from '../../../i18n/format';
import { useIsRtl } from '../../../i18n/language';
import { useSearchText } from '../../../i18n/text/search';
import { useTravelText } from '../../../i18n/text/travel';
import { colors, layout, radii, space, surfaces } from '../../../theme';
import { monthOf, weeksOf } from './days';
import type { MonthPrices } from './useMonthPrices';

const ROOM_FOR_WEEKDAY_NAMES = 340;

// Seven columns cannot wrap, so large text grows only so far, and then shrinks to fit.
const IN_A_COLUMN = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
} as const;

interface MonthGridProps {
  month: string;
  /** The days that can be picked. */
  openDays: string[];
  chosen: string | undefined;
  prices: MonthPrices;
  onPick: (day: string) => void;
}

export function MonthGrid({ month, openDays, chosen, prices, onPick }: MonthGridProps): ReactNode {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const shortName = useIsRtl() ? 'EEEEEE' : 'EEE';
  const weekdayPattern = width / fontScale < ROOM_FOR_WEEKDAY_NAMES ? 'EEEEE' : shortName;
  const weeks = weeksOf(month);
  return (
    <Stack gap="none" style={styles.grid}>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((day) => (
          <AppText key={day} variant="label" {...IN_A_COLUMN} style={styles.weekday}>
            {format.pattern(day, weekdayPattern)}
          </AppText>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none" align="stretch">
          {week.map((day) => (
            <View key={day} style={layout.grow}>
              {monthOf(day) === month && (
                <Day
                  day={day}
                  offer={prices.byDay.get(day)}
                  cheapest={prices.cheapest}
                  chosen={day === chosen}
                  disabled={!openDays.includes(day)}
                  onPress={() => onPick(day)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

interface DayProps {
  day: string;
  offer: CalendarDay | undefined;
  cheapest: string | undefined;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

function Day({ day, offer, cheapest, chosen, ...tap }: DayProps): ReactNode {
  const t = useSearchText();
  const travel = useTravelText();
  const format = useFormat();
  const { money } = useRegion();
  const price = offer?.minPrice;
  const isCheapest = Boolean(price) && price === cheapest;
  const spoken = [
    format.pattern(day, 'EEEE d MMMM'),
    offer && travel('trips', { count: offer.count }),
    price && travel('fromPrice', { price: money(price) }),
    isCheapest && t('cheapestDay'),
  ].filter((part) => typeof part === 'string');
  const noPrice = offer ? '–' : '\u00a0';
  return (
    <Tap
      {...tap}
      aria-label={format.list(spoken)}
      aria-current={chosen}
      style={[styles.day, isCheapest && styles.cheapest, chosen && surfaces.selected]}
    >
      <AppText
        variant="strong"
        color={tap.disabled || offer?.count === 0 ? 'muted' : 'text'}
        {...IN_A_COLUMN}
      >
        {Number(day.slice(-2))}
      </AppText>
      <AppText
        variant={isCheapest ? 'smallStrong' : 'small'}
        color={isCheapest ? 'good' : 'muted'}
        {...IN_A_COLUMN}
        style={styles.price}
      >
        {price ? formatAmount(price) : noPrice}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, to keep a day 44 wide on the narrowest phone.
  grid: { marginHorizontal: 6 - space.gutter },
  weekday: { ...layout.grow, paddingVertical: space.xs },
  day: {
    ...layout.centred,
    minHeight: 52,
    marginVertical: 1,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.sheet,
  },
  cheapest: { backgroundColor: colors.goodGround },
  price: { fontSize: 11, lineHeight: 16 },
});
