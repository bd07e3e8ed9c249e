import { Inject } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type OnGatewayConnection, type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { watchMessage } from '@sekka/contract';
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
    socket.on('watch', (message: unknown, ack: unknown) => {
      const answer = (reply: object): void => void (typeof ack === 'function' && ack(reply));
      this.watch(socket, message).then(
        () => answer({ ok: true }),
        (error: unknown) => answer({ ok: false, code: this.refusalCode(error) }),
      );
    });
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

  /** Anyone may watch a trip: its room carries only what the public card shows. */
  private async watch(socket: MemberSocket, message: unknown): Promise<void> {
    await this.limits.spend('account', socket.data.userId);
    const parsed = watchMessage.safeParse(message);
    if (!parsed.success) throw ApiError.fromIssues(parsed.error.issues);
    const wanted = new Set(parsed.data.tripIds.map(rooms.trip));
    const dropped = [...socket.rooms].filter(
      (room) => room.startsWith(rooms.trip('')) && !wanted.has(room),
    );
    await Promise.all([...dropped.map((room) => socket.leave(room)), socket.join([...wanted])]);
  }

  private refusalCode(error: unknown): string {
    if (error instanceof ApiError) return error.body.code;
    this.log.error({ err: error }, 'socket call failed');
    return 'unavailable';
  }
}
