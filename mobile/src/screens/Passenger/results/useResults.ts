import { type Extremes, searchApi, type SearchResults } from '@sekka/contract';
import { useEffect, useMemo } from 'react';
import { useLiveTrips } from '../../../api/liveTrips';
import { type PagedResult, prefetchPages, useApiPages } from '../../../api/queries';
import type { Totals } from '../../../api/tripCache';
import { dayOf } from '../../../i18n/format';
import type { SearchParams } from '../../../navigation/routes';
import { daysAfter } from '../search/days';
import { legMinutes } from '../trip/legFacts';
import { toQuery } from './searchParams';

export interface Results {
  query: PagedResult<SearchResults>;
  /** The first page of this very search. */
  first: SearchResults | undefined;
  /** Without a shortest time where every trip takes as long, since none is then the fastest. */
  extremes: Extremes | undefined;
  /** While a changed search loads these are the last one's, so that the controls hold still. */
  totals: Totals | undefined;
}

export function useResults(search: SearchParams, now: Date): Results {
  const query = useApiPages(
    searchApi.search,
    { query: toQuery(search) },
    { keepPrevious: true, laterPages: searchApi.page },
  );
  const shown = query.data?.pages[0];
  const first = query.isPlaceholderData ? undefined : shown;
  const trips = query.data?.pages.flatMap(({ items }) => items) ?? [];
  useLiveTrips(trips.map(({ id }) => id));

  const judged = first?.extremes;
  const tied =
    !query.hasNextPage && trips.every(({ leg }) => legMinutes(leg) === judged?.shortestMinutes);
  const extremes = useMemo(
    () => (judged && tied ? { ...judged, shortestMinutes: null } : judged),
    [judged, tied],
  );

  const today = dayOf(now);
  const loaded = first !== undefined;
  useEffect(() => {
    if (!loaded || !search.date) return;
    for (const date of [daysAfter(search.date, 1), daysAfter(search.date, -1)])
      if (date >= today)
        void prefetchPages(searchApi.search, { query: toQuery({ ...search, date }) });
  }, [loaded, search, today]);

  return { query, first, extremes, totals: query.isFetching ? shown : first };
}
