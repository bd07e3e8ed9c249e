import type { TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { useCompareText } from '../../../i18n/text/compare';
import { colors, radii, space } from '../../../theme';
import type { ShownTrip } from '../trip/useTrips';
import type { CompareRow } from './useCompareRows';

function Cell({
  row,
  shown,
  best,
}: {
  row: CompareRow;
  shown?: ShownTrip;
  best: TripCard[];
}): ReactNode {
  const t = useCompareText();
  const isBest = !!shown && best.includes(shown.trip);
  const plain = shown?.state === 'bookable' ? 'text' : 'muted';
  const value = shown && row.value(shown.trip, plain);
  const note = shown && row.notes?.(shown.trip).filter(Boolean).join('\n');
  return (
    <Stack role="cell" gap="none" grow align="center" style={[styles.cell, isBest && styles.best]}>
      {typeof value === 'string' ? (
        <AppText
          variant={row.wordy ? 'smallStrong' : 'strong'}
          color={isBest ? 'good' : plain}
          align="center"
          style={styles.text}
        >
          {value}
        </AppText>
      ) : (
        (value ?? (
          <View accessible role="img" aria-label={t(shown ? 'none' : 'notLoaded')}>
            <AppText color="muted">–</AppText>
          </View>
        ))
      )}
      {!!note && (
        <AppText variant="small" color="muted" align="center" style={[styles.text, styles.fine]}>
          {note}
        </AppText>
      )}
      {isBest && (
        <AppText
          variant="smallStrong"
          color="good"
          align="center"
          style={[styles.text, styles.fine]}
        >
          {row.best?.mark}
        </AppText>
      )}
    </Stack>
  );
}

/** Only trips that can still be booked compete for the row's mark. */
export function TableRow({
  row,
  columns,
}: {
  row: CompareRow;
  columns: (ShownTrip | undefined)[];
}): ReactNode {
  const rivals = columns.flatMap((shown) => (shown?.state === 'bookable' ? shown.trip : []));
  const best = row.best?.judge(rivals) ?? [];
  return (
    <Stack role="row" gap="none" style={styles.row}>
      <View role="rowheader">
        <AppText variant="label">{row.label}</AppText>
      </View>
      <Row align="stretch" gap="xs">
        {columns.map((shown, index) => (
          <Cell key={index} row={row} shown={shown} best={best} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, rowGap: 2, borderBottomWidth: 1, borderColor: colors.border },
  cell: { paddingVertical: space.xs, paddingHorizontal: 2, borderRadius: radii.small },
  best: { backgroundColor: colors.goodGround },
  text: { maxWidth: '100%' },
  fine: { fontSize: 12, lineHeight: 16 },
});
