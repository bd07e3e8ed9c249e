import type { QueryObserverBaseResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useOnline } from '../api/connection';
import { isFailure } from '../api/failure';
import { failureText } from '../i18n/failureText';
import { useFormat } from '../i18n/format';
import { useCommonText } from '../i18n/text/common';
import { Button } from './Button';
import { Notice } from './Notice';
import { Message, Skeleton } from './States';

type Query<Data = unknown> = QueryObserverBaseResult<Data>;

/** What stands in for data that is not there: offline, missing, failed with Retry, or still loading. */
export function Unloaded({ query, skeleton }: { query: Query; skeleton?: ReactNode }): ReactNode {
  const t = useCommonText();
  if (!useOnline())
    return <Message icon="cloud-offline-outline" title={t('offline')} hint={t('offlineHint')} />;
  if (!query.isError) return skeleton ?? <Skeleton />;
  if (isFailure(query.error, 'not_found'))
    return <Message icon="help-circle-outline" title={t('missing')} hint={t('missingHint')} />;
  return (
    <Message
      icon="alert-circle-outline"
      iconColor="bad"
      title={t('failedTitle')}
      hint={failureText(query.error)}
    >
      <Button
        label={t('retry')}
        icon="refresh"
        kind="secondary"
        onPress={() => void query.refetch()}
      />
    </Message>
  );
}

/** Marks saved data with its age when it cannot be brought up to date. */
export function Staleness({ query }: { query: Query }): ReactNode {
  const t = useCommonText();
  const format = useFormat();
  const online = useOnline();
  if (query.dataUpdatedAt === 0 || (online && !query.isError)) return null;
  const ago = format.ago(new Date(query.dataUpdatedAt));
  if (!online) return <Notice tone="waiting" icon="time-outline" text={t('savedAgo', { ago })} />;
  const retry = (
    <Button
      label={t('retry')}
      kind="quiet"
      small
      busy={query.isFetching}
      onPress={() => void query.refetch()}
    />
  );
  return <Notice tone="bad" text={t('refreshFailed', { ago })} action={retry} />;
}

/** For a call beside the main one, whose failure leaves the screen usable. */
export function SideFailure({ query, text }: { query: Query; text: string }): ReactNode {
  const t = useCommonText();
  if (!useOnline() || !query.isError || query.data !== undefined) return null;
  const retry = (
    <Button label={t('retry')} kind="quiet" small onPress={() => void query.refetch()} />
  );
  return <Notice tone="bad" text={text} action={retry} />;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <Unloaded query={query} skeleton={skeleton} />;
  return (
    <>
      <Staleness query={query} />
      {children(query.data)}
    </>
  );
}
