import {
  hasRoomFor,
  type Party,
  partyTotal,
  rideQuery,
  searchApi,
  type TripCard,
  type TripDetail,
  type TripEvent,
} from '@sekka/contract';
import type { Query } from '@tanstack/react-query';
import { call } from './client';
import { ApiFailure } from './failure';
import { queryClient, refresh } from './queryClient';
import type { CachedTrips } from './tripCache';

export type TripState = TripEvent['trip'];

const LIVE_FIELDS = ['status', 'seatsOffered', 'seatsLeft', 'seatPrice', 'wholePrice'] as const;

const isOpenTo = (party: Party, trip: TripCard): boolean =>
  trip.status === 'published' && hasRoomFor(trip, party);

/** The card keeps its version, which stands for the terms that an event does not carry. */
function withState(
  card: TripCard | TripDetail,
  state: TripState,
  party: Party,
): TripCard | TripDetail {
  const { status, seatsOffered, seatsLeft, seatPrice, wholePrice } = state;
  const total = partyTotal(state, party);
  const next = { ...card, status, seatsOffered, seatsLeft, seatPrice, wholePrice, total };
  if (!('bookable' in card)) return next;
  const withdrawn = !card.bookable && isOpenTo(party, card);
  const bookable = !withdrawn && isOpenTo(party, next);
  return { ...next, seatsBooked: seatsOffered - seatsLeft, bookable };
}

function isNews(card: TripCard, state: TripState): boolean {
  if (card.status === 'cancelled' || state.version < card.version) return false;
  return LIVE_FIELDS.some((field) => card[field] !== state[field]);
}

const latestAsk = new WeakMap<Query, object>();

/** Counts, cheapest and fastest are judged over all results, which only the server has. */
async function renewTotals(cached: CachedTrips): Promise<void> {
  const { query, input, pages } = cached;
  if (pages.length === 0) return;
  if (!query.isActive()) return query.invalidate();
  const ask = {};
  latestAsk.set(query, ask);
  const [{ total, facets, extremes }] = await Promise.all([
    call(searchApi.search, { query: { ...input, limit: 1 } }),
    refresh(searchApi.calendar),
  ]);
  // A page that is loading would bring the old figures back with it.
  if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  if (latestAsk.get(query) === ask) cached.setTotals({ total, facets, extremes });
}

/** Writes seats, prices and status into the cards where they stand. */
export async function patchStates(
  cached: CachedTrips,
  stateOf: (id: string) => TripState | undefined,
): Promise<void> {
  const party = rideQuery.parse(cached.input);
  const patched = new Map<string, TripCard>();
  let rankingMoved = false;
  for (const card of cached.cards) {
    const state = stateOf(card.id);
    if (!state || !isNews(card, state)) continue;
    const next = withState(card, state, party);
    patched.set(card.id, next);
    rankingMoved ||= next.total !== card.total || isOpenTo(party, next) !== isOpenTo(party, card);
  }
  if (patched.size > 0) cached.changeCards((card) => patched.get(card.id) ?? card);
  if (rankingMoved) await renewTotals(cached);
}

/** Fetches a trip whose terms were edited, and puts it where its card stands. */
export async function renewTerms(cached: CachedTrips, stale: TripCard): Promise<void> {
  const { query, input, pages } = cached;
  if (pages.length === 0 || !query.isActive()) {
    return queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }
  const ride = {
    origin: input.origin,
    dest: input.dest,
    seats: input.seats,
    private: input.private,
  };
  const fresh = await call(searchApi.trip, { id: stale.id, query: ride }).catch(
    (error: unknown) => {
      if (!isOffRoute(error)) throw error;
      // For this passenger, a trip that no longer calls at their cities is off.
      return { ...stale, status: 'cancelled' as const };
    },
  );
  cached.changeCards((card) =>
    card.id === fresh.id && card.version <= fresh.version ? fresh : card,
  );
  await renewTotals(cached);
}

export function isOffRoute(error: unknown): boolean {
  return error instanceof ApiFailure && Object.values(error.fields).includes('not_on_route');
}
