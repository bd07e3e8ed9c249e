import { type NearbyAlternative, searchApi } from '@sekka/contract';
import { useApiQuery } from '../../../api/queries';
import type { SearchParams } from '../../../navigation/routes';
import { toQuery } from './searchParams';

const MOST_SHOWN = 2;

/** Nearby cities with more or cheaper trips. A call of its own, so the results never wait for it. */
export function useNearby(
  { sort, ...search }: SearchParams,
  enabled: boolean,
): NearbyAlternative[] {
  const { data } = useApiQuery(searchApi.nearby, { query: toQuery(search) }, { enabled });
  return data?.items.slice(0, MOST_SHOWN) ?? [];
}
