import type { TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Row, Stack } from '../../../../components/Stack';
import { useRegion } from '../../../../hooks/useRegion';
import { colors, layout, radii } from '../../../../theme';
import { stopsBetween } from '../../trip/legFacts';
import { LegTime } from '../../trip/LegTime';
import { useLegWords } from '../../trip/useLegWords';
import { useIsNarrow } from '../useIsNarrow';

const MOST_DOTS = 4;

/** The passenger's own part of the trip: both ends, and the road between them. */
export function Journey({ trip, open }: { trip: TripCard; open: boolean }): ReactNode {
  const words = useLegWords();
  const { cityName } = useRegion();
  const size = useIsNarrow() ? 'value' : 'heading';
  const { leg } = trip;
  const stops = stopsBetween(trip);
  const color = open ? 'text' : 'muted';
  return (
    <Stack gap="none">
      <Row align="flex-start">
        <LegTime leg={leg} end="board" variant={size} color={color} />
        <Stack gap="none" grow>
          <AppText variant="smallStrong" color="muted" align="center">
            {words.duration(trip)}
          </AppText>
          <Row gap="none" style={styles.road}>
            {stops
              .slice(0, MOST_DOTS)
              .flatMap((city) => [
                <View key={`to ${city}`} style={styles.line} />,
                <View key={city} style={styles.stop} />,
              ])}
            <View style={styles.line} />
            <View style={styles.arrow}>
              <Icon name="caret-forward" size={10} color="line" />
            </View>
          </Row>
        </Stack>
        <LegTime leg={leg} end="alight" variant={size} color={color} align="end" />
      </Row>
      <Row align="flex-start">
        <AppText variant="small" color={color} style={styles.city}>
          {cityName(leg.from)}
        </AppText>
        <AppText variant="small" color="muted" align="center">
          {words.stops(trip)}
        </AppText>
        <AppText variant="small" color={color} align="end" style={styles.city}>
          {cityName(leg.to)}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  road: { height: 10 },
  line: { ...layout.grow, height: 1.5, backgroundColor: colors.line },
  stop: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  arrow: { marginStart: -4 },
  city: { flexGrow: 1, flexBasis: 0 },
});
