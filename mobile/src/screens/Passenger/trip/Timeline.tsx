import type { TripCall, TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useTripText } from '../../../i18n/text/trip';
import { colors, space } from '../../../theme';
import { daysLater } from './legFacts';
import { CallTime, legEnd, regionTime } from './LegTime';

interface Stop {
  city: string;
  time?: Omit<TripCall, 'city'>;
}

/** A card names every stop, but has times only for the passenger's own two. */
function stopsOf({ originCity, stops, destCity, leg }: TripCard, calls?: TripCall[]): Stop[] {
  const known = { [leg.from]: legEnd(leg, 'board'), [leg.to]: legEnd(leg, 'alight') };
  return [originCity, ...stops, destCity].map((city, index) => ({
    city,
    time: calls?.[index] ?? known[city],
  }));
}

type Track = 'ridden' | 'other' | 'none';

function Rail({ above, below, isEnd }: { above: Track; below: Track; isEnd: boolean }): ReactNode {
  const ridden = above === 'ridden' || below === 'ridden';
  return (
    <View style={styles.rail}>
      <View style={[styles.track, styles[above], { height: isEnd ? 6 : 7 }]} />
      <View style={[styles.dot, ridden && styles.riddenDot, isEnd && styles.endDot]} />
      <View style={[styles.track, styles[below], { flex: 1 }]} />
    </View>
  );
}

export function Timeline({ trip, calls }: { trip: TripCard; calls?: TripCall[] }): ReactNode {
  const t = useTripText();
  const { cityName } = useRegion();
  const { from, to, boardAt } = trip.leg;
  const stops = stopsOf(trip, calls);
  const board = stops.findIndex(({ city }) => city === from);
  const alight = stops.findIndex(({ city }) => city === to);
  const trackAfter = (index: number): Track => {
    if (index < 0 || index === stops.length - 1) return 'none';
    return index >= board && index < alight ? 'ridden' : 'other';
  };
  const notes = [
    stops.some(({ time }) => time?.estimated) && t('estimates'),
    stops.some(({ time }) => time && regionTime(time)) && t('zones'),
  ].filter((note) => note !== false);
  return (
    <>
      <View role="list" aria-label={t('route')}>
        {stops.map(({ city, time }, index) => {
          const isEnd = index === board || index === alight;
          const isOutside = index < board || index > alight;
          const look = {
            variant: isEnd ? 'value' : 'body',
            color: isOutside ? 'muted' : 'text',
          } as const;
          return (
            <Row key={city} role="listitem" gap="md" align="stretch">
              <Rail above={trackAfter(index - 1)} below={trackAfter(index)} isEnd={isEnd} />
              <Row grow align="flex-start" style={index < stops.length - 1 && styles.spaced}>
                <Stack gap="none" grow>
                  <AppText {...look}>{cityName(city)}</AppText>
                  {isEnd && (
                    <AppText variant="smallStrong" color="accent">
                      {t(index === board ? 'board' : 'alight')}
                    </AppText>
                  )}
                  {isOutside && (
                    <AppText variant="small" color="muted">
                      {t('notYourPart')}
                    </AppText>
                  )}
                </Stack>
                {time && (
                  <CallTime
                    call={time}
                    days={daysLater({ boardAt, alightAt: time.at })}
                    align="end"
                    {...look}
                  />
                )}
              </Row>
            </Row>
          );
        })}
      </View>
      {notes.map((note) => (
        <AppText key={note} variant="small" color="muted">
          {note}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.lg },
  rail: { width: 20, alignItems: 'center' },
  track: { width: 3 },
  ridden: { backgroundColor: colors.accent },
  other: { width: 1, backgroundColor: colors.line },
  none: {},
  dot: { width: 10, height: 10, borderRadius: 8, borderWidth: 2, borderColor: colors.line },
  riddenDot: { borderColor: colors.accent },
  endDot: { width: 16, height: 16, backgroundColor: colors.accent },
});
