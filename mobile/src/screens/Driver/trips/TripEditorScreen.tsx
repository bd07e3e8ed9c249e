import { publishingApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { EditedRecord } from '../../../components/EditedRecord';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { ScreenProps } from '../../../navigation/routes';
import { TripForm } from './TripForm';

export function TripEditorScreen({ route }: ScreenProps<'TripEditor'>): ReactNode {
  const t = usePublishingText();
  const id = route.params?.id ?? '';
  const query = useApiQuery(publishingApi.get, { id }, { enabled: !!id, staleTime: 0 });
  if (!id) return <TripForm />;
  return (
    <EditedRecord key={id} title={t('edit')} query={query}>
      {(trip) => <TripForm trip={trip} />}
    </EditedRecord>
  );
}
