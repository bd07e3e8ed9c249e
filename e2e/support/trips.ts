import { TripWriter } from '../../backend/dist/trips/trip-writer.js';
import { cairoTime, dayFromNow } from './results.js';

export const inDays = (days, time) => cairoTime(dayFromNow(days), time);

/** Changes a trip as bookings and its driver do, which tells those who watch it. */
export function live(server, { id }) {
  const writer = server.get(TripWriter);
  const change = (act) => server.transact(async (work) => act(work, await writer.lock(work, id)));
  return {
    takeSeats: (seats) => change((work, trip) => writer.moveSeats(work, trip, seats)),
    edit: (terms) =>
      change((work, { originCity, destCity, stops, stopTimes, departAt, arriveAt }) =>
        writer.changeTerms(work, id, {
          originCity,
          destCity,
          stops,
          stopTimes,
          departAt,
          arriveAt,
          ...terms,
        }),
      ),
    cancel: () => change((work) => writer.setStatus(work, [id], 'cancelled')),
  };
}

/** Stands between the page and its socket, to drop it or to hold back what the page sends. */
export async function tapSocket(page) {
  const tap = { refusing: false, holding: false, held: [], current: null };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (tap.refusing) return socket.close();
    const server = socket.connectToServer();
    tap.current = [socket, server];
    socket.onMessage((message) => {
      if (tap.holding && message.includes('"watch"')) tap.held.push(() => server.send(message));
      else server.send(message);
    });
  });
  return {
    async drop() {
      tap.refusing = true;
      await Promise.all(tap.current.map((end) => end.close()));
    },
    restore: () => void (tap.refusing = false),
    holdWatches: () => void (tap.holding = true),
    releaseWatches() {
      tap.holding = false;
      tap.held.splice(0).forEach((send) => send());
    },
  };
}
