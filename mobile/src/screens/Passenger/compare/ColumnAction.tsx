import type { TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useCompareText } from '../../../i18n/text/compare';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { layout, radii, space, tones, TOUCH } from '../../../theme';
import type { ShownTrip } from '../trip/useTrips';
import { useTripName } from './useTripName';

/** Book, or why this column has no such button. */
export function ColumnAction({
  shown,
  onBook,
}: {
  shown?: ShownTrip;
  onBook: (trip: TripCard) => void;
}): ReactNode {
  const t = useCompareText();
  const tripText = useTripText();
  const travel = useTravelText();
  const nameOf = useTripName();
  if (!shown) return null;
  const { trip, state, isOwn } = shown;
  if (state === 'bookable' && !isOwn) {
    return (
      <Button
        label={travel('book')}
        name={t('book', nameOf(trip))}
        small
        writes
        onPress={() => onBook(trip)}
        style={styles.book}
      />
    );
  }
  const { color, ground } = tones[state === 'bookable' ? 'info' : 'bad'];
  return (
    <View role="alert" style={[styles.reason, { backgroundColor: ground }]}>
      <AppText variant="smallStrong" color={color} align="center">
        {state === 'bookable' ? t('yours') : tripText(state)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  book: { flexGrow: 1, minHeight: 48, paddingHorizontal: space.xs },
  reason: {
    ...layout.centred,
    flexGrow: 1,
    minHeight: TOUCH,
    borderRadius: radii.field,
    padding: 2,
  },
});
