import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Tap, type TapProps } from '../../../components/Tap';
import { useRegion } from '../../../hooks/useRegion';
import { formatAmount, useFormat } from '../../../i18n/format';
import { useResultsText } from '../../../i18n/text/results';
import { useSearchText } from '../../../i18n/text/search';
import { useTravelText } from '../../../i18n/text/travel';
import { layout, space, surfaces } from '../../../theme';
import type { ChangeSearch } from './searchParams';

interface Choosable {
  ref?: Ref<View>;
  selected: boolean;
}

function Tile({ ref, selected, ...rest }: Choosable & TapProps): ReactNode {
  return (
    <View ref={ref} collapsable={false}>
      <Tap
        role="radio"
        aria-checked={selected}
        {...rest}
        style={[styles.tile, selected && surfaces.selected]}
      />
    </View>
  );
}

export function AnyDayTile({ onPick, ...tile }: Choosable & { onPick: ChangeSearch }): ReactNode {
  const travel = useTravelText();
  return (
    <Tile {...tile} onPress={() => onPick({ date: undefined })}>
      <AppText variant="smallStrong">{travel('anyDate')}</AppText>
    </Tile>
  );
}

interface DayTileProps extends Choosable {
  day: string;
  today: string;
  /** Null for a day with no trips; undefined while that is not known. */
  price: string | null | undefined;
  cheapest: boolean;
  onPick: ChangeSearch;
}

export const DayTile = memo(function DayTile(props: DayTileProps): ReactNode {
  const { day, today, price, cheapest, onPick, ...tile } = props;
  const t = useResultsText();
  const travel = useTravelText();
  const searchText = useSearchText();
  const format = useFormat();
  const { money } = useRegion();
  const name = [
    format.day(day),
    price === null && travel('trips', { count: 0 }),
    price && travel('fromPrice', { price: money(price) }),
    cheapest && t('cheapestDay'),
  ].filter((part): part is string => !!part);
  const shownPrice = price ? formatAmount(price) : price === null ? '–' : '\u00a0';
  return (
    <Tile {...tile} aria-label={format.list(name)} onPress={() => onPick({ date: day })}>
      <AppText variant="small" color={tile.selected ? 'text' : 'muted'}>
        {day === today ? searchText('today') : `${format.weekday(day)} ${format.pattern(day, 'd')}`}
      </AppText>
      <Row gap="none">
        {cheapest && <Icon name="caret-down" size={12} color="good" />}
        <AppText variant="strong" color={cheapest ? 'good' : price ? 'text' : 'muted'}>
          {shownPrice}
        </AppText>
      </Row>
    </Tile>
  );
});

const styles = StyleSheet.create({
  tile: {
    ...surfaces.field,
    ...layout.centred,
    flexGrow: 1,
    minWidth: 62,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
