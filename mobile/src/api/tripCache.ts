import { type SearchInput, searchApi, type SearchResults, type TripCard } from '@sekka/contract';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient } from './queryClient';

export type Totals = Pick<SearchResults, 'total' | 'facets' | 'extremes'>;

type Pages = InfiniteData<SearchResults, string | undefined>;

/** A cached search or trip, whatever its shape. Changes keep its order, age and staleness. */
export interface CachedTrips {
  query: Query;
  /** What was asked of the server. */
  input: SearchInput;
  cards: TripCard[];
  /** None for a single trip. */
  pages: { cursor: string | undefined; items: TripCard[] }[];
  changeCards(change: (card: TripCard) => TripCard): void;
  setTotals(totals: Totals): void;
}

function changePages(query: Query, change: (page: SearchResults) => SearchResults): void {
  const data = query.state.data as Pages | SearchResults;
  query.setState({
    data: 'pages' in data ? { ...data, pages: data.pages.map(change) } : change(data),
  });
}

export function cachedTripsOf(query: Query): CachedTrips | null {
  const [path, args] = query.queryKey as [string, { query?: SearchInput }];
  if (query.state.data === undefined) return null;
  if (path === searchApi.trip.path) {
    return {
      query,
      input: args.query ?? {},
      cards: [query.state.data as TripCard],
      pages: [],
      changeCards: (change) => query.setState({ data: change(query.state.data as TripCard) }),
      setTotals: () => undefined,
    };
  }
  if (path !== searchApi.search.path) return null;
  const data = query.state.data as Pages | SearchResults;
  const pages =
    'pages' in data
      ? data.pages.map(({ items }, index) => ({
          items,
          cursor: data.pageParams[index] ?? undefined,
        }))
      : [{ items: data.items, cursor: undefined }];
  return {
    query,
    input: args.query ?? {},
    cards: pages.flatMap(({ items }) => items),
    pages,
    changeCards: (change) =>
      changePages(query, (page) => ({ ...page, items: page.items.map(change) })),
    setTotals: (totals) => changePages(query, (page) => ({ ...page, ...totals })),
  };
}

export function allCachedTrips(): CachedTrips[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap((query) => cachedTripsOf(query) ?? []);
}
