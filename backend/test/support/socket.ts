import { io } from 'socket.io-client';

/** A connected socket that collects its events. */
export async function openSocket(url: string, person: { token: string }, extraHeaders = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: person.token },
    reconnection: false,
    forceNew: true,
    extraHeaders,
  });
  const events = [];
  socket.on('event', (event) => events.push(event));
  await new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(null)).once('connect_error', reject);
  });
  const watch = (tripIds: string[]) => socket.emitWithAck('watch', { tripIds });
  /** Every event sent so far: a round trip on the same connection comes after them. */
  const received = () => socket.emitWithAck('watch', null).then(() => events);
  return { socket, watch, received };
}
