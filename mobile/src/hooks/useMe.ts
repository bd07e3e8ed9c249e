import { meApi, type User } from '@sekka/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../api/queries';

export function useMe(): UseQueryResult<User> {
  return useApiQuery(meApi.get, {});
}
