import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { SideFailure } from '../../../components/QueryView';
import { Row } from '../../../components/Stack';
import { useResultsText } from '../../../i18n/text/results';
import { scrollToCentre } from '../../../platform/scrollToCentre';
import { radii, space } from '../../../theme';
import { useMonthPrices } from '../search/useMonthPrices';
import { AnyDayTile, DayTile } from './DayTile';
import type { SearchProps } from './searchParams';
import { cheapestDays, stripDays } from './stripDays';

interface DateStripProps extends SearchProps {
  today: string;
  onMonth: () => void;
  /** The list has no results either, and speaks for both. */
  quiet: boolean;
}

export function DateStrip({ search, onChange, today, onMonth, quiet }: DateStripProps): ReactNode {
  const t = useResultsText();
  const chosen = search.date;
  const days = useMemo(() => stripDays(today, chosen), [today, chosen]);
  const { byDay, query } = useMonthPrices(search, days);
  const cheapest = cheapestDays([...byDay.values()], chosen);

  const strip = useRef<ScrollView>(null);
  const chosenTile = useRef<View>(null);
  const reveal = (animated: boolean): void => {
    if (strip.current && chosenTile.current)
      scrollToCentre(strip.current, chosenTile.current, animated);
  };
  useEffect(() => reveal(true), [chosen]);

  return (
    <>
      <Row align="stretch" style={styles.bar}>
        <ScrollView
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          onLayout={() => reveal(false)}
          onContentSizeChange={() => reveal(false)}
        >
          <Row role="radiogroup" aria-label={t('travelDay')} align="stretch" style={styles.days}>
            <AnyDayTile
              ref={chosen ? undefined : chosenTile}
              selected={!chosen}
              onPick={onChange}
            />
            {days.map((day) => (
              <DayTile
                key={day}
                ref={day === chosen ? chosenTile : undefined}
                day={day}
                today={today}
                price={byDay.get(day)?.minPrice}
                cheapest={cheapest.includes(day)}
                selected={day === chosen}
                onPick={onChange}
              />
            ))}
          </Row>
        </ScrollView>
        <IconButton
          icon="calendar-outline"
          label={t('month')}
          onPress={onMonth}
          style={styles.month}
        />
      </Row>
      {query?.isError && !quiet && (
        <View style={styles.failure}>
          <SideFailure query={query} text={t('pricesFailed')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingEnd: space.gutter },
  days: { paddingStart: space.gutter, gap: 6 },
  failure: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  month: { height: 'auto', borderRadius: radii.field },
});
