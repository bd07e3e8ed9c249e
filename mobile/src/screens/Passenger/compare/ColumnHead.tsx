import type { TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOffRoute } from '../../../api/tripPatches';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { TRAVEL_ICONS } from '../../../components/travelIcons';
import { useCommonText } from '../../../i18n/text/common';
import { useCompareText } from '../../../i18n/text/compare';
import { useTravelText } from '../../../i18n/text/travel';
import { layout, space, surfaces, TOUCH } from '../../../theme';
import type { TripReading } from '../trip/useTrips';
import { useTripName } from './useTripName';

interface ColumnHeadProps {
  reading: TripReading;
  onOpen: (trip: TripCard) => void;
  onRemove: () => void;
}

function Absent({ reading: { refusal, query } }: Pick<ColumnHeadProps, 'reading'>): ReactNode {
  const t = useCompareText();
  const common = useCommonText();
  const unanswered = query.isFetching ? common('loading') : t('notLoaded');
  return (
    <View style={styles.head}>
      <Icon name="help-circle-outline" size={24} color="muted" />
      <AppText variant="smallStrong" color="muted">
        {refusal ? t(isOffRoute(refusal) ? 'routeChanged' : 'notFound') : unanswered}
      </AppText>
    </View>
  );
}

export function ColumnHead({ reading, onOpen, onRemove }: ColumnHeadProps): ReactNode {
  const t = useCompareText();
  const travel = useTravelText();
  const nameOf = useTripName();
  const trip = reading.shown?.trip;
  return (
    <View role="columnheader" style={layout.grow}>
      {trip ? (
        <Tap aria-label={t('open', nameOf(trip))} onPress={() => onOpen(trip)} style={styles.head}>
          <Icon
            name={TRAVEL_ICONS[trip.vehicle.type]}
            size={24}
            color={reading.shown?.state === 'bookable' ? 'accent' : 'muted'}
          />
          <AppText variant="smallStrong" style={styles.type}>
            {travel(trip.vehicle.type)}
          </AppText>
          <AppText variant="small" color="muted">
            {trip.leg.boardEstimated && '≈\u00a0'}
            {nameOf(trip).time}
          </AppText>
        </Tap>
      ) : (
        <Absent reading={reading} />
      )}
      <Tap
        aria-label={trip ? t('remove', nameOf(trip)) : t('removeMissing')}
        onPress={onRemove}
        style={styles.remove}
      >
        <Icon name="close" size={18} color="muted" />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    ...surfaces.card,
    borderRadius: surfaces.field.borderRadius,
    flexGrow: 1,
    alignItems: 'flex-start',
    padding: space.sm,
  },
  type: { marginTop: 2 },
  remove: { ...layout.centred, position: 'absolute', top: 0, end: 0, width: TOUCH, height: TOUCH },
});
