import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import type { Prisma } from '../generated/client.js';
import { Events } from '../realtime/events.js';
import { Sweeper } from '../sweep/sweeper.js';
import type { Caller } from './caller.js';
import { Reviewers } from './reviewers.js';

const IDLE_LIFE_MS = 90 * DAY_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

@Injectable()
export class Sessions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly reviewers: Reviewers,
    sweeper: Sweeper,
  ) {
    sweeper.add('end idle sessions', async (now) => {
      const idle = { lastUsedAt: { lte: new Date(now.getTime() - IDLE_LIFE_MS) } };
      await db.transact((work) => this.end(work, idle));
      return false;
    });
    // The order to close may never arrive from another server, as when Redis was away.
    sweeper.add('close the sockets of ended sessions', async () => {
      await this.closeEnded(events.connectedSessions());
      return false;
    });
  }

  /** Closes this server's sockets of those sessions among `ids` that no longer exist. */
  async closeEnded(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const ended = await this.db.client.$queryRaw<{ id: string }[]>`
      SELECT id::text FROM unnest(${ids}::uuid[]) AS connected (id)
      WHERE NOT EXISTS (SELECT FROM sessions s WHERE s.id = connected.id)`;
    for (const { id } of ended) this.events.disconnectHere(id);
  }

  /** Gives the token, which is kept only as a hash. */
  async start({ tx }: Work, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.now();
    await tx.session.create({
      data: { userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now },
    });
    return token;
  }

  async find(token: string): Promise<Caller | null> {
    const [row] = await this.db.client.$queryRaw<
      (Caller['user'] & { sessionId: string; lastUsedAt: Date })[]
    >`/* prepared */ SELECT u.*, s.id AS "sessionId", s."lastUsedAt"
      FROM sessions s JOIN users u ON u.id = s."userId"
      WHERE s."tokenHash" = ${hashToken(token)} AND u."deletedAt" IS NULL`;
    if (!row) return null;
    const { sessionId, lastUsedAt, ...user } = row;
    const now = this.clock.now();
    const idleMs = now.getTime() - lastUsedAt.getTime();
    if (idleMs >= IDLE_LIFE_MS) return null;
    if (idleMs > HOUR_MS) {
      await this.db.client.session.updateMany({
        where: { id: sessionId },
        data: { lastUsedAt: now },
      });
    }
    return { sessionId, user, isReviewer: this.reviewers.has(user.phone) };
  }

  /** Ends the matching sessions and closes their sockets. */
  async end(work: Work, where: Prisma.SessionWhereInput): Promise<void> {
    const ending = await work.tx.session.findMany({ where, select: { id: true } });
    if (ending.length === 0) return;
    await work.tx.session.deleteMany({ where });
    for (const { id } of ending) this.events.disconnectSession(work, id);
  }
}
