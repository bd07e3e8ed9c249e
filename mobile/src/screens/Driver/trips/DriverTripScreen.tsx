import { isUpToDriver, publishingApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { QueryView } from '../../../components/QueryView';
import { RouteTitle } from '../../../components/RouteTitle';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../i18n/format';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { ScreenProps } from '../../../navigation/routes';
import { TripBookings } from '../../Shared/booking/TripBookings';
import { TripActions } from './TripActions';
import { TripFacts } from './TripFacts';
import { TripPills } from './TripPills';

export function DriverTripScreen({ route }: ScreenProps<'DriverTrip'>): ReactNode {
  const t = usePublishingText();
  const format = useFormat();
  const { id } = route.params;
  const query = useApiQuery(publishingApi.get, { id });
  const trip = query.data;
  const takesBookings = trip !== undefined && trip.status !== 'draft';
  const summary = (
    <QueryView query={query}>
      {(loaded) => (
        <>
          <TripPills trip={loaded} />
          <TripFacts trip={loaded} />
          {isUpToDriver(loaded.status) && <TripActions trip={loaded} />}
          {takesBookings && <Section title={t('bookings')}>{null}</Section>}
        </>
      )}
    </QueryView>
  );
  return (
    <Screen
      title={trip ? <RouteTitle from={trip.originCity} to={trip.destCity} /> : t('trips')}
      subtitle={trip && format.dayAndTime(trip.departAt)}
      scrolls={!takesBookings}
    >
      {takesBookings ? <TripBookings tripId={id} header={summary} /> : summary}
    </Screen>
  );
}
