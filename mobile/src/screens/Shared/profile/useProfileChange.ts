import { type BodyOf, meApi, type User } from '@sekka/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { call } from '../../../api/client';
import { remember } from '../../../api/queries';
import { useAction } from '../../../hooks/useAction';

type Change = BodyOf<typeof meApi.update>;

export function useProfileChange(): UseMutationResult<User, Error, Change> {
  return useAction((body: Change) => call(meApi.update, { body }), {
    onSuccess: (user) => remember(meApi.get, {}, user),
  });
}
