import { Injectable } from '@nestjs/common';
import type { Offer as OfferReply } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import type { Work } from '../database/database.js';
import type { Offer, TripRequest } from '../generated/client.js';
import { requestStatusAt } from './deadlines.js';
import { RequestNews } from './request-news.js';
import { OFFER_PARTS } from './request.view.js';

/** What the drivers whose offers are lost are told, by how the request ended. */
const LOSERS_HEAR = {
  accepted: 'offer_lost',
  cancelled: 'request_cancelled',
  expired: 'request_expired',
} as const;

/** Ends requests and offers. The caller of `close` and `withdraw` holds the request's lock. */
@Injectable()
export class RequestClosing {
  constructor(
    private readonly clock: Clock,
    private readonly news: RequestNews,
  ) {}

  /** Every offer that is still active is lost. */
  async close(work: Work, { id }: TripRequest, status: keyof typeof LOSERS_HEAR): Promise<void> {
    const request = await work.tx.tripRequest.update({ where: { id }, data: { status } });
    const lost = await work.tx.offer.updateManyAndReturn({
      where: { requestId: id, status: 'active' },
      data: { status: 'lost', updatedAt: this.clock.now() },
      include: OFFER_PARTS,
    });
    for (const offer of lost) this.news.offerChanged(work, request, offer);
    const told = lost.map(({ driverId }) => driverId);
    if (status === 'expired') told.push(request.passengerId);
    await this.news.notify(work, request, told, LOSERS_HEAR[status]);
    await this.news.requestChanged(work, request);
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
