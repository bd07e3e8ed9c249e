import { reviewApi } from '@sekka/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { call } from '../../api/client';
import { isFailure } from '../../api/failure';
import { refresh } from '../../api/queryClient';
import { showFailure, showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useReviewText } from '../../i18n/text/review';

/** With a reason it rejects, and without one it approves. */
interface Decision {
  id: string;
  reason?: string;
}

/** `onOver` runs once the document needs no decision any more, whoever saw to that. */
export function useDecision(onOver?: () => void): UseMutationResult<void, Error, Decision> {
  const t = useReviewText();
  const decide = async ({ id, reason }: Decision): Promise<void> => {
    await (reason === undefined
      ? call(reviewApi.approve, { id })
      : call(reviewApi.reject, { id, body: { reason } }));
    showToast(t(reason === undefined ? 'approved' : 'rejected'));
    onOver?.();
    // Busy until its card has gone, so that it cannot be pressed twice.
    await refresh(reviewApi.queue);
  };
  return useAction(decide, {
    onError: (error) => {
      const isGone = isFailure(error, 'not_found');
      if (isGone) showToast(t('gone'), 'bad');
      else showFailure(error);
      if (isGone || isFailure(error, 'already_decided')) onOver?.();
    },
  });
}
