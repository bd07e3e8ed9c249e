import { meApi, searchApi, type ServerEvent } from '@sekka/contract';
import { onlineManager, type Query } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { useSession } from '../storage/session';
import { serverUrl } from './address';
import { authHeaders, call } from './client';
import { recheckConnection } from './connection';
import { keyOf } from './queries';
import { queryClient, refreshOwnData } from './queryClient';

const LONGEST_BACKOFF_MS = 10_000;

export const socket = io(serverUrl, {
  transports: ['websocket'],
  autoConnect: false,
  reconnectionDelayMax: LONGEST_BACKOFF_MS,
  // Browsers drop the bearer header from a WebSocket handshake.
  auth: (send) => send({ token: useSession.getState().saved?.token }),
});

export function onServerEvent(listener: (event: ServerEvent) => void): () => void {
  socket.on('event', listener);
  return () => void socket.off('event', listener);
}

/** Fetching open results again would move their cards; `useLiveTrips` mends them in place. */
function isOpenList(query: Query): boolean {
  const isSearch = query.queryKey[0] === searchApi.search.path;
  return isSearch && query.isActive() && query.state.status === 'success';
}

/** Keeps the socket up, and the cache in step with it, until the returned function is called. */
export function stayConnected(): () => void {
  let missedEvents = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const onConnect = (): void => {
    recheckConnection();
    if (missedEvents)
      void queryClient.invalidateQueries({ predicate: (query) => !isOpenList(query) });
  };
  const onLost = (): void => {
    missedEvents = true;
    recheckConnection();
    if (socket.active) return;
    // The server turned us away, which Socket.IO does not retry. If the session is over, /me says so.
    void queryClient.prefetchQuery({
      queryKey: keyOf(meApi.get, {}),
      queryFn: () => call(meApi.get, {}),
      staleTime: 0,
    });
    retry = setTimeout(() => socket.connect(), LONGEST_BACKOFF_MS);
  };
  const stopListening = onServerEvent(({ type }) => {
    if (type !== 'trip.updated') void refreshOwnData();
  });
  const stopWatchingNetwork = onlineManager.subscribe((online) => {
    if (online && !socket.connected) socket.io.open();
  });

  socket.io.opts.extraHeaders = authHeaders();
  socket.on('connect', onConnect).on('disconnect', onLost).on('connect_error', onLost).connect();
  return () => {
    clearTimeout(retry);
    stopListening();
    stopWatchingNetwork();
    socket.off('connect', onConnect).off('disconnect', onLost).off('connect_error', onLost);
    socket.disconnect();
  };
}
