import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { IconButton } from '../../../components/Button';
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
}

export function DateStrip({ search, onChange, today, onMonth }: DateStripProps): ReactNode {
  const t = useResultsText();
  const chosen = search.date;
  const days = useMemo(() => stripDays(today, chosen), [today, chosen]);
  const { byDay } = useMonthPrices(search, days);
  const cheapest = cheapestDays([...byDay.values()], chosen);

  const strip = useRef<ScrollView>(null);
  const chosenTile = useRef<View>(null);
  const reveal = (animated: boolean): void => {
    if (strip.current && chosenTile.current)
      scrollToCentre(strip.current, chosenTile.current, animated);
  };
  useEffect(() => reveal(true), [chosen]);

  return (
    <Row align="stretch" style={styles.bar}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={() => reveal(false)}
        onContentSizeChange={() => reveal(false)}
      >
        <Row role="radiogroup" aria-label={t('travelDay')} align="stretch" style={styles.days}>
          <AnyDayTile ref={chosen ? undefined : chosenTile} selected={!chosen} onPick={onChange} />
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
  );
}

const styles = StyleSheet.create({
  bar: { paddingEnd: space.gutter },
  days: { paddingStart: space.gutter, gap: 6 },
  month: { height: 'auto', borderRadius: radii.field },
});
