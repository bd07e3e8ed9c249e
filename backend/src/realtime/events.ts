import { Injectable } from '@nestjs/common';
import type { RequestEvent, ServerEvent } from '@sekka/contract';
import type { Server } from 'socket.io';
import type { Work } from '../database/database.js';

export const rooms = {
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
  trip: (id: string): string => `trip:${id}`,
  request: (id: string): string => `request:${id}`,
};

/** The only way to a socket. A call that takes the transaction acts after its commit. */
@Injectable()
export class Events {
  private io: Server | undefined;

  attach(io: Server): void {
    this.io = io;
  }

  toUser(work: Work, userId: string, event: ServerEvent): void {
    this.send(work, rooms.user(userId), event);
  }

  toTripWatchers(work: Work, tripId: string, event: ServerEvent): void {
    this.send(work, rooms.trip(tripId), event);
  }

  /** Reaches the request's watchers and these people, each socket once. */
  toRequestWatchers(work: Work, userIds: string[], event: RequestEvent): void {
    this.send(work, [rooms.request(event.requestId), ...userIds.map(rooms.user)], event);
  }

  disconnectSession(work: Work, sessionId: string): void {
    work.afterCommit(() => {
      // The Redis adapter reaches even this server's own sockets only by way of Redis.
      this.disconnectHere(sessionId);
      this.io?.in(rooms.session(sessionId)).disconnectSockets(true);
    });
  }

  disconnectHere(sessionId: string): void {
    this.io?.local.in(rooms.session(sessionId)).disconnectSockets(true);
  }

  /** The sessions that have a socket on this server. */
  connectedSessions(): string[] {
    const sockets = [...(this.io?.sockets.sockets.values() ?? [])];
    return sockets.map(({ data }) => (data as { sessionId: string }).sessionId);
  }

  private send(work: Work, room: string | string[], event: ServerEvent): void {
    work.afterCommit(() => void this.io?.to(room).emit('event', event));
  }
}
