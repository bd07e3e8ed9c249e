import { fleetApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiPages } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Message } from '../../../components/States';
import { useFleetText } from '../../../i18n/text/fleet';
import type { ScreenProps } from '../../../navigation/routes';
import { VehicleRow } from './VehicleRow';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  const t = useFleetText();
  return (
    <Screen
      title={t('vehicles')}
      scrolls={false}
      footer={
        <Button label={t('add')} icon="add" onPress={() => navigation.navigate('VehicleEditor')} />
      }
    >
      <PagedList
        query={useApiPages(fleetApi.list, {})}
        renderItem={(vehicle) => (
          <VehicleRow
            vehicle={vehicle}
            end={<Icon name="chevron-forward" size={18} color="muted" />}
            onPress={() => navigation.navigate('VehicleEditor', { id: vehicle.id })}
          />
        )}
        empty={<Message icon="bus-outline" title={t('none')} hint={t('noneHint')} />}
      />
    </Screen>
  );
}
