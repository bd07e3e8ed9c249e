import { Inject } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type OnGatewayConnection, type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { createAdapter } from '@socket.io/redis-adapter';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { bearerToken, type Caller } from '../auth/caller.js';
import { Sessions } from '../auth/sessions.js';
import { ApiError } from '../common/api-error.js';
import { LOG, type Log } from '../common/log.js';
import { forwardedAddress } from '../http/address.js';
import { RateLimits } from '../limits/rate-limits.js';
import { RedisService } from '../redis/redis.service.js';
import { Events, rooms } from './events.js';
import { Watches } from './watches.js';

type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketOwner>;

interface SocketOwner {
  userId: string;
  sessionId: string;
}

@WebSocketGateway({ transports: ['websocket'], maxHttpBufferSize: 20_000, serveClient: false })
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly sessions: Sessions,
    private readonly events: Events,
    private readonly watches: Watches,
    private readonly limits: RateLimits,
    private readonly redis: RedisService,
    private readonly http: HttpAdapterHost,
    @Inject(LOG) private readonly log: Log,
  ) {}

  afterInit(io: Server): void {
    const [publisher, subscriber] = [this.redis.sender(), this.redis.listener()];
    if (publisher && subscriber) io.adapter(createAdapter(publisher, subscriber));
    io.use((socket: MemberSocket, next) => {
      this.identify(socket).then(
        ({ user, sessionId }) => {
          socket.data = { userId: user.id, sessionId };
          next();
        },
        (error: unknown) => next(new Error(this.refusalCode(error))),
      );
    });
    this.events.attach(io);
  }

  async handleConnection(socket: MemberSocket): Promise<void> {
    this.answerWatches(socket);
    await socket.join([rooms.user(socket.data.userId), rooms.session(socket.data.sessionId)]);
    // A sign-out between the handshake's check and joining the room has found nothing to close.
    await this.sessions
      .closeEnded([socket.data.sessionId])
      .catch((err: unknown) => this.log.error({ err }, 'session check failed'));
  }

  private async identify({ handshake, request }: MemberSocket): Promise<Caller> {
    await this.limits.spend('address', forwardedAddress(this.http, request));
    // Browsers cannot put a header on a WebSocket, so they send `auth.token`.
    const token: unknown = bearerToken(handshake.headers) ?? handshake.auth.token;
    const caller = typeof token === 'string' ? await this.sessions.find(token) : null;
    if (caller === null) throw new ApiError('unauthenticated');
    await this.limits.spend('account', caller.user.id);
    return caller;
  }

  private answerWatches(socket: MemberSocket): void {
    const { userId } = socket.data;
    // One at a time, so that the last message sent is the one that stands.
    let queue = Promise.resolve();
    for (const [name, follow] of this.watches.byMessage) {
      socket.on(name, (message: unknown, ack: unknown) => {
        queue = queue
          .then(() => this.limits.spend('account', userId))
          .then(() => follow(socket, message, userId))
          .then(
            () => ({ ok: true }),
            (error: unknown) => ({ ok: false, code: this.refusalCode(error) }),
          )
          .then((reply) => void (typeof ack === 'function' && ack(reply)));
      });
    }
  }

  private refusalCode(error: unknown): string {
    if (error instanceof ApiError) return error.body.code;
    this.log.error({ err: error }, 'socket call failed');
    return 'unavailable';
  }
}
