import { searchApi, type SearchResults } from '@sekka/contract';
import { useEffect, useMemo } from 'react';
import { useLiveTrips } from '../../../api/liveTrips';
import { type PagedResult, prefetchPages, useApiPages } from '../../../api/queries';
import type { SearchParams } from '../../../navigation/routes';
import { daysAfter } from '../search/days';
import { toQuery } from './searchParams';

export type Totals = Pick<SearchResults, 'total' | 'facets' | 'extremes'>;

export interface Results {
  query: PagedResult<SearchResults>;
  /** The first page of this very search. */
  first: SearchResults | undefined;
  /** While a changed search loads these are the last one's, so that the controls hold still. */
  totals: Totals | undefined;
}

export function useResults(search: SearchParams, today: string): Results {
  const query = useApiPages(searchApi.search, { query: toQuery(search) }, { keepPrevious: true });
  const shown = query.data?.pages[0];
  const first = query.isPlaceholderData ? undefined : shown;
  const ids = useMemo(
    () => query.data?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [],
    [query.data],
  );
  useLiveTrips(ids);

  const loaded = first !== undefined;
  useEffect(() => {
    if (!loaded || !search.date) return;
    for (const date of [daysAfter(search.date, 1), daysAfter(search.date, -1)])
      if (date >= today)
        void prefetchPages(searchApi.search, { query: toQuery({ ...search, date }) });
  }, [loaded, search, today]);

  return { query, first, totals: query.isFetching ? shown : first };
}
