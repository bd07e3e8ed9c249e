import type { Party } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { useLegWords } from './useLegWords';
import { useTripNavigation } from './useTripNavigation';
import type { ShownTrip } from './useTrips';

interface TripFooterProps {
  shown: ShownTrip;
  party: Party;
  onChangeParty: (party: Party) => void;
}

/** The total and Book, or why the trip cannot be booked and where to go from here. */
export function TripFooter({ shown, party, onChangeParty }: TripFooterProps): ReactNode {
  const t = useTripText();
  const travel = useTravelText();
  const words = useLegWords();
  const { money } = useRegion();
  const go = useTripNavigation(party);
  const { trip, state, isOwn } = shown;
  if (state !== 'bookable') {
    const seatsWouldDo = state === 'tooFewSeats' && party.seats <= trip.seatsLeft && !isOwn;
    return (
      <>
        <Notice tone="bad" text={t(seatsWouldDo ? 'wholeTakenHint' : `${state}Hint`)} />
        {seatsWouldDo && (
          <Button
            label={t('takeSeats')}
            kind="secondary"
            small
            onPress={() => onChangeParty({ ...party, private: false })}
          />
        )}
        <Button label={t('similar')} icon="search" onPress={() => go.findSimilar(trip)} />
      </>
    );
  }
  if (isOwn) return <Notice text={t('ownTrip')} />;
  return (
    <Row gap="md" wrap>
      <Stack gap="none" role="status" style={styles.total}>
        <AppText variant="heading">{trip.total && money(trip.total)}</AppText>
        <AppText variant="small" color="muted">
          {words.totalFor(party)}
        </AppText>
      </Stack>
      <Button label={travel('book')} writes onPress={() => go.book(trip)} style={styles.book} />
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  book: { flexGrow: 2, minWidth: 104 },
});
