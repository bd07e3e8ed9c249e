import { fleetApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { EditedRecord } from '../../../components/EditedRecord';
import { useFleetText } from '../../../i18n/text/fleet';
import type { ScreenProps } from '../../../navigation/routes';
import { VehicleForm } from './VehicleForm';

export function VehicleEditorScreen({ route }: ScreenProps<'VehicleEditor'>): ReactNode {
  const t = useFleetText();
  const id = route.params?.id ?? '';
  const query = useApiQuery(fleetApi.get, { id }, { enabled: !!id, staleTime: 0 });
  if (!id) return <VehicleForm />;
  return (
    <EditedRecord key={id} title={t('edit')} query={query}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </EditedRecord>
  );
}
