import type { Party, TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Stack';
import { useCompareText } from '../../../i18n/text/compare';
import { colors, space } from '../../../theme';
import type { TripReading } from '../trip/useTrips';
import { ColumnHead } from './ColumnHead';
import { TableRow } from './TableRow';
import { useCompareRows } from './useCompareRows';

interface CompareTableProps {
  readings: TripReading[];
  party: Party;
  onOpen: (trip: TripCard) => void;
  onRemove: (column: number) => void;
}

export function CompareTable({ readings, party, onOpen, onRemove }: CompareTableProps): ReactNode {
  const t = useCompareText();
  const columns = readings.map(({ shown }) => shown);
  const rows = useCompareRows(
    columns.flatMap((shown) => shown?.trip ?? []),
    party,
  );
  return (
    <ScrollView
      role="table"
      aria-label={t('title', { count: columns.length })}
      tabIndex={0}
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.table}
    >
      <View style={styles.heads}>
        <Row role="row" align="stretch" gap="xs">
          <View role="cell" style={styles.corner} />
          {readings.map((reading, index) => (
            <ColumnHead
              key={index}
              reading={reading}
              onOpen={onOpen}
              onRemove={() => onRemove(index)}
            />
          ))}
        </Row>
      </View>
      {rows.map((row) => (
        <TableRow key={row.label} row={row} columns={columns} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: space.gutter },
  heads: { backgroundColor: colors.page, paddingBottom: space.xs },
  // Stands over the row headers, so that a screen reader pairs each value with its trip.
  corner: { position: 'absolute' },
});
