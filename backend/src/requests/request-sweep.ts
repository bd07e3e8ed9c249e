import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Work } from '../database/database.js';
import { Prisma, type TripRequest } from '../generated/client.js';
import { Sweeper } from '../sweep/sweeper.js';
import { RequestClosing } from './request-closing.js';
import { RequestNews, toPassenger } from './request-news.js';

const BATCH = 200;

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
      this.withDue(Prisma.sql`"expiresAt" <= ${now} ORDER BY "expiresAt"`, (work, requests) =>
        this.closing.closeEach(work, requests, 'expired'),
      ),
    );
    // Nobody is asked to choose a bid on a request that has already expired.
    this.sweeper.add('close auctions', (now) =>
      this.withDue(
        Prisma.sql`NOT "closeAnnounced" AND "endsAt" <= ${now} AND "expiresAt" > ${now}
          ORDER BY "endsAt"`,
        (work, requests) => this.announceClose(work, requests),
      ),
    );
  }

  /** Skips the rows that another server holds, so each is handled once. */
  private withDue(
    due: Prisma.Sql,
    handle: (work: Work, requests: TripRequest[]) => Promise<void>,
  ): Promise<boolean> {
    return this.db.transact(async (work) => {
      const requests = await work.tx.$queryRaw<TripRequest[]>`
        SELECT * FROM trip_requests WHERE status = 'open' AND ${due}
        LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED`;
      if (requests.length > 0) await handle(work, requests);
      return requests.length === BATCH;
    });
  }

  private async announceClose(work: Work, requests: TripRequest[]): Promise<void> {
    const where = { id: { in: requests.map(({ id }) => id) } };
    await work.tx.tripRequest.updateMany({ where, data: { closeAnnounced: true } });
    await this.news.notifyEach(work, requests.map(toPassenger), 'auction_closed');
    await this.news.requestChanged(work, ...requests);
  }
}
