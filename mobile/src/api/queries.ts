import type { Endpoint, Page, ReplyOf } from '@sekka/contract';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type Args, call } from './client';
import { queryClient } from './queryClient';

export interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the last answer while a changed query loads; see `isPlaceholderData`. */
  keepPrevious?: boolean;
  /** False keeps it off the device's storage. */
  saved?: boolean;
  /** A cheaper endpoint for the pages after the first, which then carry the first one's totals. */
  laterPages?: Endpoint;
}

/** Each set of arguments has an entry of its own, so a slow reply never overwrites a newer one. */
export function keyOf<E extends Endpoint>(endpoint: E, args: Args<E>): QueryKey {
  return [endpoint.path, args];
}

function pagedKeyOf<E extends Endpoint>(endpoint: E, args: Args<E>): QueryKey {
  return [...keyOf(endpoint, args), 'pages'];
}

function settings({ keepPrevious, saved, laterPages, ...rest }: ReadOptions): object {
  return { ...rest, meta: { saved }, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  options: ReadOptions = {},
): UseQueryResult<ReplyOf<E>> {
  return useQuery({
    queryKey: keyOf(endpoint, args),
    queryFn: ({ signal }) => call(endpoint, args, { signal }),
    ...settings(options),
  });
}

export type PagedResult<Reply> = UseInfiniteQueryResult<InfiniteData<Reply>>;

interface Paging<Reply> {
  queryKey: QueryKey;
  queryFn(context: { pageParam: string | undefined; signal: AbortSignal }): Promise<Reply>;
  initialPageParam: string | undefined;
  getNextPageParam(last: Reply): string | null;
}

function paging<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  laterPages?: Endpoint,
): Paging<ReplyOf<E>> {
  const { query } = args as { query?: object };
  const queryKey = pagedKeyOf(endpoint, args);
  return {
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const paged = { ...args, query: { ...query, cursor } };
      if (cursor === undefined || !laterPages) return call(endpoint, paged, { signal });
      const first = queryClient.getQueryData<InfiniteData<object>>(queryKey)?.pages[0];
      return Object.assign({}, first, await call(laterPages, paged, { signal })) as ReplyOf<E>;
    },
    initialPageParam: undefined,
    getNextPageParam: (last) => (last as unknown as Page<unknown>).nextCursor,
  };
}

/** A list endpoint, a page at a time. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  options: ReadOptions = {},
): PagedResult<ReplyOf<E>> {
  return useInfiniteQuery({ ...paging(endpoint, args, options.laterPages), ...settings(options) });
}

export function prefetchPages<E extends Endpoint>(endpoint: E, args: Args<E>): Promise<void> {
  return queryClient.prefetchInfiniteQuery(paging(endpoint, args));
}

/** Puts a record that a write returned where its GET would have put it. */
export function remember<E extends Endpoint>(endpoint: E, args: Args<E>, reply: ReplyOf<E>): void {
  queryClient.setQueryData(keyOf(endpoint, args), reply);
}
