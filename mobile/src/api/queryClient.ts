import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activityApi,
  type ActivityItem,
  bookingsApi,
  DAY_MS,
  type Endpoint,
  type Page,
  regionApi,
  searchApi,
} from '@sekka/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { onSessionEnd } from '../storage/session';
import { isFailure, isTransient } from './failure';

// Timers overflow at about 24 days.
const KEPT_FOR_MS = 21 * DAY_MS;
// Android refuses to read back a stored value of over 2 MB.
const SAVED_PER_ENDPOINT = 12;
const SAVED_PAGES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: KEPT_FOR_MS,
      retryDelay: 500,
      // After a 15 s wait, the choice to wait again is the user's.
      retry: (failures, error) =>
        failures < 1 && isTransient(error) && !isFailure(error, 'timedOut'),
    },
    // A write is never queued to fire later, when its terms may have changed.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function isOf(query: Pick<Query, 'queryKey'>, endpoints: Endpoint[]): boolean {
  return endpoints.some(({ path }) => query.queryKey[0] === path);
}

/** Refetches what is on screen of these endpoints, and marks the rest of them stale. */
export function refresh(...endpoints: Endpoint[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => isOf(query, endpoints) });
}

/** The same for all that belongs to the signed-in person. Search has events of its own. */
export function refreshOwnData(): Promise<void> {
  const shared = [regionApi.region, ...Object.values(searchApi)];
  return queryClient.invalidateQueries({ predicate: (query) => !isOf(query, shared) });
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>;
  return pages
    ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams?.slice(0, SAVED_PAGES) }
    : data;
}

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Picks out the details of the bookings on the first page of Upcoming. */
function neededOnTheRoad(queries: SavedQuery[]): (query: SavedQuery) => boolean {
  const argsOf = ({ queryKey }: SavedQuery): { id?: string; query?: { tab?: string } } =>
    Object(queryKey[1]);
  const upcoming = queries.find(
    (query) => isOf(query, [activityApi.list]) && argsOf(query).query?.tab === 'upcoming',
  )?.state.data as InfiniteData<Page<ActivityItem>> | undefined;
  const ids = new Set<unknown>(upcoming?.pages[0]?.items.map(({ id }) => id));
  return (query) => isOf(query, [bookingsApi.get]) && ids.has(argsOf(query).id);
}

function serializeNewest(client: PersistedClient): string {
  const isNeeded = neededOnTheRoad(client.clientState.queries);
  const counts = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      if (isNeeded(query)) return true;
      const [path] = query.queryKey;
      const count = (counts.get(path) ?? 0) + 1;
      counts.set(path, count);
      return count <= SAVED_PER_ENDPOINT;
    })
    .map((query) => ({
      ...query,
      // What a failed refresh left behind is still good to read.
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
        data: firstPages(query.state.data),
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'sekka.cache',
    serialize: serializeNewest,
  }),
  // A trip may be booked months ahead, and the app next opened on the road.
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.saved !== false,
  },
};

// The region is the server's, not the person's, and the sign-in screens need it.
onSessionEnd(() =>
  queryClient.removeQueries({ predicate: (query) => !isOf(query, [regionApi.region]) }),
);
