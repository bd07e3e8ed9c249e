import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Work } from '../database/database.js';
import { Prisma, type TripRequest } from '../generated/client.js';
import { Sweeper } from '../sweep/sweeper.js';
import { RequestClosing } from './request-closing.js';
import { RequestNews } from './request-news.js';

const BATCH = 50;

@Injectable()
export class RequestSweep implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly sweeper: Sweeper,
    private readonly news: RequestNews,
    private readonly closing: RequestClosing,
  ) {}

  onModuleInit(): void {
    this.sweeper.add('expire requests', (now) =>
      this.forEachDue(Prisma.sql`"expiresAt" <= ${now} ORDER BY "expiresAt"`, (work, request) =>
        this.closing.close(work, request, 'expired'),
      ),
    );
    // Nobody is asked to choose a bid on a request that has already expired.
    this.sweeper.add('close auctions', (now) =>
      this.forEachDue(
        Prisma.sql`NOT "closeAnnounced" AND "endsAt" <= ${now} AND "expiresAt" > ${now}
          ORDER BY "endsAt"`,
        (work, request) => this.announceClose(work, request),
      ),
    );
  }

  /** Skips the rows that another server holds, so each is handled once. */
  private forEachDue(
    due: Prisma.Sql,
    handle: (work: Work, request: TripRequest) => Promise<void>,
  ): Promise<boolean> {
    return this.db.transact(async (work) => {
      const requests = await work.tx.$queryRaw<TripRequest[]>`
        SELECT * FROM trip_requests WHERE status = 'open' AND ${due}
        LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED`;
      for (const request of requests) await handle(work, request);
      return requests.length === BATCH;
    });
  }

  private async announceClose(work: Work, request: TripRequest): Promise<void> {
    await work.tx.tripRequest.update({ where: { id: request.id }, data: { closeAnnounced: true } });
    await this.news.notify(work, request, [request.passengerId], 'auction_closed');
    await this.news.requestChanged(work, request);
  }
}
