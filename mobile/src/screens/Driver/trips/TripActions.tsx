import { useNavigation } from '@react-navigation/native';
import { type OwnTrip, publishingApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/Dialog';
import { Row } from '../../../components/Stack';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { problemText } from '../../../i18n/failureText';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { Navigation } from '../../../navigation/routes';
import { layout } from '../../../theme';

/** Editing and cancelling, for a trip that has not left. */
export function TripActions({ trip }: { trip: OwnTrip }): ReactNode {
  const t = usePublishingText();
  const navigation = useNavigation<Navigation>();
  const { id } = trip;
  const isDraft = trip.status === 'draft';
  const isBooked = trip.seatsBooked > 0;
  const cancelling = useAction(() => call(publishingApi.cancel, { id }), {
    onSuccess: () => {
      showToast(t(isDraft ? 'draftDeleted' : 'tripCancelled'));
      if (isDraft) navigation.goBack();
    },
  });
  const cancel = async (): Promise<void> => {
    const question = isDraft
      ? { title: t('deleteTitle'), yes: t('deleteYes') }
      : { title: t('cancelTitle'), body: t('cancelBody'), yes: t('cancelYes') };
    if (await confirm({ ...question, danger: true })) cancelling.mutate();
  };
  return (
    <>
      <Row align="stretch">
        <Button
          label={t(isDraft ? 'finishDraft' : 'edit')}
          kind={isDraft ? 'primary' : 'secondary'}
          small
          disabled={isBooked}
          onPress={() => navigation.navigate('TripEditor', { id })}
          style={layout.grow}
        />
        <Button
          label={t(isDraft ? 'deleteDraft' : 'cancel')}
          kind="danger"
          small
          writes
          busy={cancelling.isPending}
          onPress={() => void cancel()}
          style={layout.grow}
        />
      </Row>
      {(isBooked || isDraft) && (
        <AppText variant="small" color="muted">
          {isDraft ? t('draftHint') : problemText('trip_has_bookings')}
        </AppText>
      )}
    </>
  );
}
