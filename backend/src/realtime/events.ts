import { Injectable } from '@nestjs/common';
import type { ServerEvent } from '@sekka/contract';
import type { Server } from 'socket.io';
import type { Work } from '../database/database.js';

export const rooms = {
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
  trip: (id: string): string => `trip:${id}`,
};

/** The only way to a socket. Each call takes the transaction, and acts after its commit. */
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

  disconnectSession(work: Work, sessionId: string): void {
    work.afterCommit(() => this.io?.in(rooms.session(sessionId)).disconnectSockets(true));
  }

  private send(work: Work, room: string, event: ServerEvent): void {
    work.afterCommit(() => void this.io?.to(room).emit('event', event));
  }
}
