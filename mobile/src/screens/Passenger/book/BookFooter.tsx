import { useNavigation } from '@react-navigation/native';
import { partyTotal } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { problemText } from '../../../i18n/failureText';
import { useBookText } from '../../../i18n/text/book';
import { useTripText } from '../../../i18n/text/trip';
import type { Navigation } from '../../../navigation/routes';
import { availability } from '../trip/legFacts';
import { useLegWords } from '../trip/useLegWords';
import { useTripNavigation } from '../trip/useTripNavigation';
import type { ShownTrip } from '../trip/useTrips';
import type { BookForm } from './useBookForm';

/** Why this party cannot book the trip as it now stands, if it cannot. */
function useObstacle({ trip, state, isOwn }: ShownTrip, { values }: BookForm): string | null {
  const words = useTripText();
  if (isOwn) return words('ownTrip');
  const forParty = state === 'bookable' ? availability(trip, values, Date.now()) : state;
  if (forParty === 'bookable') return null;
  if (forParty !== 'full' && forParty !== 'tooFewSeats') return words(`${forParty}Hint`);
  return values.seats <= trip.seatsLeft
    ? words('wholeTakenHint')
    : problemText('seats_unavailable');
}

export function BookFooter({ shown, form }: { shown: ShownTrip; form: BookForm }): ReactNode {
  const t = useBookText();
  const tripText = useTripText();
  const words = useLegWords();
  const { money } = useRegion();
  const navigation = useNavigation<Navigation>();
  const { values, agreed, unanswered, busy } = form;
  const go = useTripNavigation(values);
  const obstacle = useObstacle(shown, form);
  // The seats that have gone may be this very booking's, so a try in doubt can always be repeated.
  const inDoubt = busy || unanswered === 'same';
  const changed = shown.trip.version !== agreed.version;
  const total = partyTotal(unanswered === 'same' ? agreed : shown.trip, values);
  const activity = (
    <Button
      label={t('myActivity')}
      kind="quiet"
      small
      onPress={() => navigation.navigate('Activity')}
    />
  );
  return (
    <>
      {unanswered === 'same' && <Notice tone="waiting" text={t('noReply')} />}
      {unanswered === 'different' && (
        <Notice tone="waiting" text={t('mayBeBooked')} action={activity} />
      )}
      {!inDoubt && obstacle !== null && <Notice tone="bad" text={obstacle} />}
      {!inDoubt && obstacle === null && changed && (
        <Notice tone="waiting" text={problemText('terms_changed')} />
      )}
      {!inDoubt && shown.state !== 'bookable' ? (
        <Button
          label={tripText('similar')}
          icon="search"
          onPress={() => go.findSimilar(shown.trip)}
        />
      ) : (
        <Row gap="md" wrap>
          <Stack gap="none" role="status" style={styles.total}>
            <AppText variant="heading">{total === null ? '–' : money(total)}</AppText>
            <AppText variant="small" color="muted">
              {words.totalFor(values)}
            </AppText>
          </Stack>
          <Button
            label={t('confirm')}
            writes
            busy={busy}
            disabled={!inDoubt && (changed || obstacle !== null)}
            onPress={form.submit}
            style={styles.confirm}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  confirm: { flexGrow: 2, minWidth: 104 },
});
