import { Injectable } from '@nestjs/common';
import type { Offer as OfferReply } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import type { Work } from '../database/database.js';
import type { Offer, TripRequest } from '../generated/client.js';
import { requestStatusAt } from './deadlines.js';
import { RequestNews, type Told, toPassenger } from './request-news.js';
import { OFFER_PARTS } from './request.view.js';

/** What the drivers whose offers are lost are told, by how the request ended. */
const LOSERS_HEAR = {
  accepted: 'offer_lost',
  cancelled: 'request_cancelled',
  expired: 'request_expired',
} as const;
type Ending = keyof typeof LOSERS_HEAR;

/** Ends requests and offers. The caller of `close` and `withdraw` holds the request's lock. */
@Injectable()
export class RequestClosing {
  constructor(
    private readonly clock: Clock,
    private readonly news: RequestNews,
  ) {}

  close(work: Work, request: TripRequest, status: Ending): Promise<void> {
    return this.closeEach(work, [request], status);
  }

  /** Every offer that is still active is lost. */
  async closeEach(work: Work, open: TripRequest[], status: Ending): Promise<void> {
    const ids = { in: open.map(({ id }) => id) };
    await work.tx.tripRequest.updateMany({ where: { id: ids }, data: { status } });
    const lost = await work.tx.offer.updateManyAndReturn({
      where: { requestId: ids, status: 'active' },
      data: { status: 'lost', updatedAt: this.clock.now() },
      include: OFFER_PARTS,
    });
    const requests = open.map((request) => ({ ...request, status }));
    const told: Told[] = [];
    for (const request of requests) {
      for (const offer of lost.filter(({ requestId }) => requestId === request.id)) {
        this.news.offerChanged(work, request, offer);
        told.push({ userId: offer.driverId, request });
      }
      if (status === 'expired') told.push(toPassenger(request));
    }
    await this.news.notifyEach(work, told, LOSERS_HEAR[status]);
    await this.news.requestChanged(work, ...requests);
  }

  async withdraw(work: Work, request: TripRequest, { id }: Offer): Promise<OfferReply> {
    const offer = await work.tx.offer.update({
      where: { id },
      data: { status: 'withdrawn', updatedAt: this.clock.now() },
      include: OFFER_PARTS,
    });
    await this.news.notify(work, request, [request.passengerId], 'offer_withdrawn');
    if (request.mode === 'auction') await this.news.requestChanged(work, request);
    return this.news.offerChanged(work, request, offer);
  }

  /** For a deleted account: its open requests and active offers, even after an auction's end. */
  async closeAllOf(work: Work, userId: string): Promise<void> {
    const requests = await work.tx.$queryRaw<TripRequest[]>`
      SELECT * FROM trip_requests WHERE status = 'open' AND id IN (
        SELECT id FROM trip_requests WHERE "passengerId" = ${userId}::uuid AND status = 'open'
        UNION
        SELECT "requestId" FROM offers WHERE "driverId" = ${userId}::uuid AND status = 'active'
      ) ORDER BY id FOR NO KEY UPDATE`;
    for (const request of requests) {
      if (requestStatusAt(request, this.clock.now()) === 'expired') {
        await this.close(work, request, 'expired');
      } else if (request.passengerId === userId) {
        await this.close(work, request, 'cancelled');
      } else {
        const offer = await work.tx.offer.findFirst({
          where: { requestId: request.id, driverId: userId, status: 'active' },
        });
        if (offer) await this.withdraw(work, request, offer);
      }
    }
  }
}
