import { useIsFocused } from '@react-navigation/native';
import { reviewApi, type WaitingDocument } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { useApiPages } from '../../api/queries';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Message, Skeleton } from '../../components/States';
import { useMe } from '../../hooks/useMe';
import { useReviewText } from '../../i18n/text/review';
import { RejectSheet } from './RejectSheet';
import { WaitingCard } from './WaitingCard';

export function ReviewQueueScreen(): ReactNode {
  const t = useReviewText();
  const isBarred = useMe().data?.roles.includes('reviewer') === false;
  // No event announces a new document, so the queue is read again whenever it is returned to.
  const isFocused = useIsFocused();
  const queue = useApiPages(
    reviewApi.queue,
    {},
    { saved: false, staleTime: 0, enabled: isFocused && !isBarred },
  );
  const [rejecting, setRejecting] = useState<WaitingDocument | null>(null);
  if (isBarred) {
    return (
      <Screen title={t('title')}>
        <Message icon="lock-closed-outline" title={t('reviewersOnly')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} subtitle={t('order')} scrolls={false}>
      <PagedList
        query={queue}
        skeleton={<Skeleton rows={2} height={360} />}
        renderItem={(item) => (
          // The key stops a recycled row from carrying one person's state over to another.
          <WaitingCard key={item.id} document={item} onReject={() => setRejecting(item)} />
        )}
        empty={
          <Message icon="checkmark-done-outline" title={t('emptyTitle')} hint={t('emptyHint')}>
            <Button
              label={t('refresh')}
              icon="refresh"
              kind="secondary"
              busy={queue.isFetching}
              onPress={() => void queue.refetch()}
            />
          </Message>
        }
      />
      <RejectSheet document={rejecting} onClose={() => setRejecting(null)} />
    </Screen>
  );
}
