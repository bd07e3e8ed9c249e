import type { ReactNode } from 'react';
import { Card } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useTripText } from '../../../i18n/text/trip';
import { Highlight, Rule } from './Highlight';
import { Timeline } from './Timeline';
import type { ShownTrip } from './useTrips';

export function RouteCard({ trip, calls }: Pick<ShownTrip, 'trip' | 'calls'>): ReactNode {
  const t = useTripText();
  const { cityName } = useRegion();
  const { meetingPoint, originCity, leg } = trip;
  const whyNone =
    leg.from === originCity
      ? t('noMeetingPoint')
      : t('stopMeetingPoint', { city: cityName(originCity) });
  return (
    <Card>
      <Timeline trip={trip} calls={calls} />
      <Rule />
      <Highlight
        icon="location-outline"
        title={meetingPoint ? isolate(meetingPoint) : t('meetingPoint')}
        detail={meetingPoint ? t('meetingPoint') : whyNone}
      />
    </Card>
  );
}
