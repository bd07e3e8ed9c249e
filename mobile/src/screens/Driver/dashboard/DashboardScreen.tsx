import { useNavigation } from '@react-navigation/native';
import { driverApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/States';
import { useDriverText } from '../../../i18n/text/driver';
import { useFleetText } from '../../../i18n/text/fleet';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { Navigation } from '../../../navigation/routes';
import { deviceZone } from '../../../platform/deviceZone';
import { HomeFrame } from '../../Shared/home/HomeFrame';
import { useDriverStanding } from '../trips/useDriverStanding';
import { CountTiles } from './CountTiles';

export function DashboardScreen(): ReactNode {
  const t = useDriverText();
  const fleet = useFleetText();
  const publishing = usePublishingText();
  const { navigate } = useNavigation<Navigation>();
  const { mustVerify, verify } = useDriverStanding();
  const counts = useApiQuery(driverApi.dashboard, { query: { tz: deviceZone } });
  return (
    <HomeFrame title={t('title')}>
      {mustVerify && (
        <Notice
          tone="waiting"
          icon="shield-outline"
          text={t('mustVerify')}
          action={<Button label={t('verify')} kind="quiet" small onPress={verify} />}
        />
      )}
      <QueryView query={counts} skeleton={<Skeleton rows={2} height={90} />}>
        {(loaded) => <CountTiles counts={loaded} />}
      </QueryView>
      <Button label={publishing('newTrip')} icon="add" onPress={() => navigate('TripEditor')} />
      <Section title={t('manage')}>
        <ListRow
          title={publishing('trips')}
          icon="calendar-outline"
          onPress={() => navigate('DriverTrips')}
        />
        <ListRow
          title={fleet('vehicles')}
          icon="bus-outline"
          onPress={() => navigate('Vehicles')}
        />
        <ListRow
          title={t('requests')}
          icon="people-outline"
          onPress={() => navigate('MatchingRequests')}
        />
        <ListRow
          title={t('offers')}
          icon="pricetag-outline"
          onPress={() => navigate('Activity', { tab: 'offers' })}
        />
        <ListRow title={t('routes')} icon="map-outline" onPress={() => navigate('SavedRoutes')} />
      </Section>
    </HomeFrame>
  );
}
