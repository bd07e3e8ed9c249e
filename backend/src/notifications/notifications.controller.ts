import { Body, Controller, Query } from '@nestjs/common';
import {
  type BodyOf,
  MOST_UNREAD,
  notificationsApi,
  type QueryOf,
  type ReplyOf,
} from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Route } from '../common/route.js';
import { Database } from '../database/database.js';
import { RegionService } from '../region/region.service.js';
import { presentNotification } from './notification.view.js';

const { list, markRead } = notificationsApi;

@Controller()
export class NotificationsController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
  ) {}

  @Route(list)
  async list(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: list.query }) query: QueryOf<typeof list>,
  ): Promise<ReplyOf<typeof list>> {
    const { after, window, page } = pageByTime('createdAt', 'desc', query);
    const [rows, [counted]] = await Promise.all([
      this.db.client.notification.findMany({ where: { userId: user.id, ...after }, ...window }),
      this.db.client.$queryRaw<{ unread: number }[]>`
        SELECT count(*)::int AS unread FROM (
          SELECT FROM notifications WHERE "userId" = ${user.id}::uuid AND "readAt" IS NULL
          LIMIT ${MOST_UNREAD}) some_unread`,
    ]);
    return {
      ...page(rows, (row) => presentNotification(row, user.language, this.regions)),
      unread: counted?.unread ?? 0,
    };
  }

  @Route(markRead)
  async markRead(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: markRead.body }) { ids }: BodyOf<typeof markRead>,
  ): Promise<void> {
    await this.db.client.notification.updateMany({
      where: { userId: user.id, readAt: null, ...(ids && { id: { in: ids } }) },
      data: { readAt: this.clock.now() },
    });
  }
}
