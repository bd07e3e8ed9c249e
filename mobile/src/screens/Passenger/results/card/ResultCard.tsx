import { useNavigation } from '@react-navigation/native';
import type { Extremes, Party, TripCard } from '@sekka/contract';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Pill } from '../../../../components/Pill';
import { Row } from '../../../../components/Stack';
import { Tap } from '../../../../components/Tap';
import { TRAVEL_ICONS } from '../../../../components/travelIcons';
import { useFormat } from '../../../../i18n/format';
import { useResultsText } from '../../../../i18n/text/results';
import { useTravelText } from '../../../../i18n/text/travel';
import type { Navigation } from '../../../../navigation/routes';
import { colors, space, surfaces, TOUCH } from '../../../../theme';
import { CompareToggle, useIsCompared } from '../../compare/CompareToggle';
import { availability, rideParams } from '../../trip/legFacts';
import { Fare } from './Fare';
import { FareNotes } from './FareNotes';
import { honours } from './honours';
import { Journey } from './Journey';

interface ResultCardProps {
  trip: TripCard;
  party: Party;
  extremes: Extremes | undefined;
  showDate: boolean;
  now: Date;
}

/** What a live change adds or removes lies over the card's edge, so that its height stays. */
export const ResultCard = memo(function ResultCard(props: ResultCardProps): ReactNode {
  const { trip, party, extremes, showDate, now } = props;
  const t = useResultsText();
  const travel = useTravelText();
  const format = useFormat();
  const navigation = useNavigation<Navigation>();
  const compared = useIsCompared(trip);
  const [toggleWidth, setToggleWidth] = useState(2 * TOUCH);
  const state = availability(trip, party, now);
  const open = state === 'bookable';
  const { type } = trip.vehicle;
  return (
    <View testID="trip-card" style={styles.frame}>
      <Tap
        onPress={() => navigation.navigate('Trip', { id: trip.id, ...rideParams(trip, party) })}
        style={[styles.card, !open && styles.closed, compared && surfaces.selected]}
      >
        <Row gap="xs" style={styles.honours}>
          {open &&
            extremes &&
            honours(trip, party, extremes).map((honour) => (
              <Pill key={honour} tone="good" label={t(honour)} />
            ))}
        </Row>
        <Row wrap style={[styles.kind, { marginEnd: toggleWidth + space.sm }]}>
          <Row gap="xs">
            <Icon name={TRAVEL_ICONS[type]} size={16} color="muted" />
            <AppText variant="smallStrong">{travel(type)}</AppText>
          </Row>
          {trip.instantBook && <Pill icon="flash" label={travel('instant')} />}
        </Row>
        {showDate && (
          <AppText variant="smallStrong" color="accent">
            {format.day(trip.leg.boardAt)}
          </AppText>
        )}
        <Journey trip={trip} open={open} />
        <Fare trip={trip} party={party} state={state} />
        <FareNotes key={trip.id} trip={trip} party={party} open={open} />
      </Tap>
      <View
        style={styles.toggle}
        onLayout={({ nativeEvent }) => setToggleWidth((known) => nativeEvent.layout.width || known)}
      >
        <CompareToggle trip={trip} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { marginTop: space.sm },
  card: { ...surfaces.card, paddingHorizontal: space.lg, paddingTop: 6, paddingBottom: space.md },
  closed: { backgroundColor: colors.page, borderStyle: 'dashed', borderColor: colors.line },
  honours: { position: 'absolute', top: -13, start: space.lg },
  kind: { minHeight: TOUCH, paddingVertical: 6, alignContent: 'center' },
  toggle: { position: 'absolute', top: 7, end: space.lg },
});
