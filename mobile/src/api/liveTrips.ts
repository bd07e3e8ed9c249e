import { id as tripId, MAX_WATCHED_TRIPS, searchApi, type TripCard } from '@sekka/contract';
import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from './client';
import { isFailure } from './failure';
import { queryClient } from './queryClient';
import { onServerEvent, socket } from './socket';
import { allCachedTrips, type CachedTrips, cachedTripsOf } from './tripCache';
import { patchStates, renewTerms, type TripState } from './tripPatches';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_MS = 5000;

/** The last word on a trip since its watch began. */
interface Watch {
  heard?: { state: TripState; turn: number };
}

const screens = new Set<string[]>();
const watches = new Map<string, Watch>();
/** Orders what was heard against the start of each fetch. */
let turn = 0;
const fetchTurns = new WeakMap<Query, number>();
let renewing = new WeakSet<TripCard>();
let retry: ReturnType<typeof setTimeout> | undefined;

function startOver(): void {
  watches.clear();
  renewing = new WeakSet();
  watchSoon();
}

/** Nobody asked for these calls, so a failure is logged and tried again, not shown. */
function tryLater(error: unknown): void {
  console.warn('Live trip updates will be tried again', error);
  clearTimeout(retry);
  if (screens.size > 0) retry = setTimeout(startOver, RETRY_MS);
}

function bringUpToDate(cached: CachedTrips): void {
  // A fetch that began after the news came knows at least as much.
  const fetchTurn = fetchTurns.get(cached.query) ?? 0;
  patchStates(cached, (id) => {
    const heard = watches.get(id)?.heard;
    return heard && heard.turn > fetchTurn ? heard.state : undefined;
  }).catch(tryLater);
  for (const card of cachedTripsOf(cached.query)?.cards ?? []) {
    const version = watches.get(card.id)?.heard?.state.version ?? card.version;
    if (version <= card.version || card.status === 'cancelled' || renewing.has(card)) continue;
    renewing.add(card);
    renewTerms(cached, card).catch(tryLater);
  }
}

function bringAllUpToDate(): void {
  allCachedTrips().forEach(bringUpToDate);
}

/** Reads trips again now that they are watched, as they may have changed since they were fetched. */
async function catchUp(added: Map<string, Watch>): Promise<void> {
  const unheard = (id: string): boolean =>
    added.has(id) && added.get(id) === watches.get(id) && !watches.get(id)?.heard;
  const learn = (cards: TripCard[]): void => {
    for (const state of cards) {
      const watch = added.get(state.id);
      if (watch) watch.heard ??= { state, turn: ++turn };
    }
    bringAllUpToDate();
  };
  for (const { query, input, pages } of allCachedTrips()) {
    for (const { cursor, items } of query.isActive() ? pages : []) {
      if (!items.some(({ id }) => unheard(id))) continue;
      learn((await call(searchApi.page, { query: { ...input, cursor } })).items);
    }
  }
  // What is left is in no list, or has dropped out of its page.
  for (const id of added.keys()) {
    try {
      if (unheard(id)) learn([await call(searchApi.trip, { id })]);
    } catch (error) {
      if (!isFailure(error, 'not_found')) throw error;
    }
  }
}

async function watch(): Promise<void> {
  // Past the limit, the newest screen and the end of a long list come first.
  const tripIds = [...new Set([...screens].flat().reverse())].slice(0, MAX_WATCHED_TRIPS);
  const added = new Map(tripIds.filter((id) => !watches.has(id)).map((id) => [id, {}]));
  const dropped = [...watches.keys()].filter((id) => !tripIds.includes(id));
  if (!socket.connected || added.size + dropped.length === 0) return;
  dropped.forEach((id) => watches.delete(id));
  added.forEach((entry, id) => watches.set(id, entry));
  const reply = (await socket.timeout(ACK_TIMEOUT_MS).emitWithAck('watch', { tripIds })) as {
    ok: boolean;
    code?: string;
  };
  if (!reply.ok) throw new Error(reply.code);
  await catchUp(added);
}

/** Waits for the effects of one render, so that a screen's changed list is one message. */
function watchSoon(): void {
  Promise.resolve().then(watch).catch(tryLater);
}

socket.on('connect', startOver).on('disconnect', startOver);

onServerEvent((event) => {
  if (event.type !== 'trip.updated') return;
  const entry = watches.get(event.tripId);
  if (!entry) return;
  entry.heard = { state: event.trip, turn: ++turn };
  bringAllUpToDate();
});

// A reply that was on its way while a trip changed must not bring the old state back.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const query = event.query as Query;
  if (event.action.type === 'fetch') return void fetchTurns.set(query, ++turn);
  const cached = watches.size > 0 && cachedTripsOf(query);
  if (cached) bringUpToDate(cached);
});

/** Keeps these trips current wherever they are cached, without moving or removing a card. */
export function useLiveTrips(tripIds: readonly string[]): void {
  const key = tripIds.join();
  useEffect(() => {
    // One malformed id from a link would have the whole message refused.
    const ids = key.split(',').flatMap((id) => tripId.safeParse(id).data ?? []);
    screens.add(ids);
    watchSoon();
    return () => {
      screens.delete(ids);
      watchSoon();
    };
  }, [key]);
}
