import { type OwnTrip, publishingApi, TRIP_PERIODS, type TripPeriod } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { useApiPages } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Chip';
import { PagedList } from '../../../components/PagedList';
import { RouteTitle } from '../../../components/RouteTitle';
import { Screen } from '../../../components/Screen';
import { Card, Row, Stack } from '../../../components/Stack';
import { Message } from '../../../components/States';
import { Tap } from '../../../components/Tap';
import { useRegion } from '../../../hooks/useRegion';
import { useFormat } from '../../../i18n/format';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { ScreenProps } from '../../../navigation/routes';
import { deviceZone } from '../../../platform/deviceZone';
import { vehicleName } from '../vehicles/VehicleRow';
import { TripPills } from './TripPills';

function TripRow({ trip, onPress }: { trip: OwnTrip; onPress: () => void }): ReactNode {
  const format = useFormat();
  const { money } = useRegion();
  return (
    <Tap onPress={onPress}>
      <Card gap="sm">
        <Stack gap="none">
          <RouteTitle from={trip.originCity} to={trip.destCity} variant="value" />
          <Row justify="space-between" wrap>
            <AppText variant="strong">{format.dayAndTime(trip.departAt)}</AppText>
            <AppText variant="strong">{money(trip.seatPrice)}</AppText>
          </Row>
          <AppText variant="small" color="muted">
            {vehicleName(trip.vehicle)}
          </AppText>
        </Stack>
        <TripPills trip={trip} />
      </Card>
    </Tap>
  );
}

export function DriverTripsScreen({ navigation }: ScreenProps<'DriverTrips'>): ReactNode {
  const t = usePublishingText();
  const [period, setPeriod] = useState<TripPeriod>('fromToday');
  const trips = useApiPages(publishingApi.list, { query: { period, tz: deviceZone } });
  const periods = TRIP_PERIODS.map((value) => ({ value, label: t(value) }));
  return (
    <Screen
      title={t('trips')}
      scrolls={false}
      footer={
        <Button label={t('newTrip')} icon="add" onPress={() => navigation.navigate('TripEditor')} />
      }
    >
      <PagedList
        query={trips}
        header={<Choice label={t('trips')} options={periods} value={period} onChange={setPeriod} />}
        renderItem={(trip) => (
          <TripRow trip={trip} onPress={() => navigation.navigate('DriverTrip', { id: trip.id })} />
        )}
        empty={<Message icon="calendar-outline" title={t('noTrips')} hint={t('noTripsHint')} />}
      />
    </Screen>
  );
}
