import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { refreshOwnData } from '../api/queryClient';
import { hideFailure, showFailure } from '../components/Toast';

interface ActionOptions<Result, Input> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the toast, for a screen that shows the failure itself. */
  onError?: (error: Error, input: Input) => void;
}

/** A write. However it ends the person's lists are refetched, and a failure is always shown. */
export function useAction<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  { onSuccess, onError = showFailure }: ActionOptions<Result, Input> = {},
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: write,
    onMutate: hideFailure,
    onSuccess,
    onError,
    onSettled: () => void refreshOwnData(),
  });
}
