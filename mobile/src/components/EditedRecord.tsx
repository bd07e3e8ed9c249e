import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Unloaded } from './QueryView';
import { Screen } from './Screen';

interface EditedRecordProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (record: Data) => ReactNode;
}

/** Opens an editor once its record is up to date, so that a saved copy never undoes a newer change. */
export function EditedRecord<Data>({ title, query, children }: EditedRecordProps<Data>): ReactNode {
  const [record, setRecord] = useState<Data>();
  if (record === undefined && query.isSuccess && !query.isFetching) setRecord(query.data);
  if (record !== undefined) return children(record);
  return (
    <Screen title={title}>
      <Unloaded query={query} />
    </Screen>
  );
}
