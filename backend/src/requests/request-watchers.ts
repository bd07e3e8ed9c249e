import { Inject } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import { type RequestEvent, watchRequestMessage } from '@sekka/contract';
import type { Server, Socket } from 'socket.io';
import { ApiError, found } from '../common/api-error.js';
import { LOG, type Log } from '../common/log.js';
import { Database, type Work } from '../database/database.js';
import { RateLimits } from '../limits/rate-limits.js';
import { rooms } from '../realtime/events.js';
import { RequestReader } from './request-reader.js';

const ROOM_PREFIX = 'request:';

/** Lets a socket of the realtime gateway follow the request that is on its screen. */
@WebSocketGateway()
export class RequestWatchers implements OnGatewayConnection {
  @WebSocketServer() private readonly io!: Server;

  constructor(
    private readonly db: Database,
    private readonly reader: RequestReader,
    private readonly limits: RateLimits,
    @Inject(LOG) private readonly log: Log,
  ) {}

  handleConnection(socket: Socket): void {
    // One at a time, so that the last message sent is the one that stands.
    let queue = Promise.resolve();
    socket.on('watchRequest', (message: unknown, ack: unknown) => {
      queue = queue.then(async () => {
        const reply = await this.watch(socket, message).then(
          () => ({ ok: true }),
          (err: unknown) => {
            if (err instanceof ApiError) return { ok: false, code: err.body.code };
            this.log.error({ err }, 'watching a request failed');
            return { ok: false, code: 'unavailable' };
          },
        );
        if (typeof ack === 'function') ack(reply);
      });
    });
  }

  /** Reaches the request's watchers and these people, each socket once. */
  tell(work: Work, userIds: string[], event: RequestEvent): void {
    const audience = [ROOM_PREFIX + event.requestId, ...userIds.map(rooms.user)];
    work.afterCommit(() => void this.io.to(audience).emit('event', event));
  }

  private async watch(socket: Socket, message: unknown): Promise<void> {
    const { userId } = socket.data as { userId: string };
    await this.limits.spend('account', userId);
    const parsed = watchRequestMessage.safeParse(message);
    if (!parsed.success) throw ApiError.fromIssues(parsed.error.issues);
    const earlier = [...socket.rooms].filter((room) => room.startsWith(ROOM_PREFIX));
    await Promise.all(earlier.map(async (room) => socket.leave(room)));
    const { requestId } = parsed.data;
    if (requestId === null) return;
    const viewer = found(await this.db.client.user.findUnique({ where: { id: userId } }));
    await this.reader.get(viewer, requestId);
    await socket.join(ROOM_PREFIX + requestId);
  }
}
