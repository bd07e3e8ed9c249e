import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { authApi, BodyOf, Language, Notification } from '@sekka/contract';
import type { Caller } from '../auth/caller.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import { Events } from '../realtime/events.js';
import { RegionService } from '../region/region.service.js';
import { holdAccount, holdSession } from '../users/standing.js';
import { presentNotification } from './notification.view.js';

export type NewNotification = Pick<
  Notification,
  'userId' | 'kind' | 'refType' | 'refId' | 'params'
>;
export type DeviceDetails = BodyOf<typeof authApi.registerDevice>;

export abstract class PushChannel {
  abstract register(caller: Caller, device: DeviceDetails): Promise<void>;
  /** Part of the change's own transaction, so that nobody is told of what did not happen. */
  abstract deliver(work: Work, notifications: NewNotification[]): Promise<void>;
}

/** Fills the Notifications list, and reaches an open app through its socket. */
@Injectable()
export class LocalPushChannel extends PushChannel {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly events: Events,
  ) {
    super();
  }

  async register({ sessionId, user }: Caller, device: DeviceDetails): Promise<void> {
    await this.db.transact(async (work) => {
      await holdAccount(work, user.id);
      await holdSession(work, sessionId);
      await work.tx.device.upsert({
        where: { sessionId },
        create: { sessionId, userId: user.id, ...device },
        update: device,
      });
    });
  }

  async deliver(work: Work, notifications: NewNotification[]): Promise<void> {
    if (notifications.length === 0) return;
    const createdAt = this.clock.now();
    const rows = notifications.map((each) => ({
      ...each,
      id: randomUUID(),
      readAt: null,
      createdAt,
    }));
    const readers = await work.tx.$queryRaw<{ id: string; language: Language }[]>`/* prepared */
      WITH given AS (
        SELECT n.*, u.language
        FROM jsonb_populate_recordset(NULL::notifications, ${JSON.stringify(rows)}::text::jsonb) n
        JOIN users u ON u.id = n."userId" AND u."deletedAt" IS NULL
      ), saved AS (
        INSERT INTO notifications (id, "userId", kind, "refType", "refId", params, "createdAt")
        SELECT id, "userId", kind, "refType", "refId", params, "createdAt" FROM given
      )
      SELECT id, language::text FROM given`;
    const languages = new Map(readers.map(({ id, language }) => [id, language]));
    for (const row of rows) {
      const language = languages.get(row.id);
      if (language === undefined) continue;
      const notification = presentNotification(row, language, this.regions);
      this.events.toUser(work, row.userId, { type: 'notification.created', notification });
    }
  }
}
