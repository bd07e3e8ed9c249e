import { Injectable } from '@nestjs/common';
import type { Offer as OfferReply } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import type { Work } from '../database/database.js';
import type { TripRequest } from '../generated/client.js';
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

  /** Withdraws a driver's active offer on each of the requests that has one. */
  async withdraw(work: Work, requests: TripRequest[], driverId: string): Promise<OfferReply[]> {
    const offers = await work.tx.offer.updateManyAndReturn({
      where: { requestId: { in: requests.map(({ id }) => id) }, driverId, status: 'active' },
      data: { status: 'withdrawn', updatedAt: this.clock.now() },
      include: OFFER_PARTS,
    });
    const offerOn = new Map(offers.map((offer) => [offer.requestId, offer]));
    const left = requests.filter(({ id }) => offerOn.has(id));
    await this.news.notifyEach(work, left.map(toPassenger), 'offer_withdrawn');
    await this.news.requestChanged(work, ...left.filter(({ mode }) => mode === 'auction'));
    return left.flatMap((request) => {
      const offer = offerOn.get(request.id);
      return offer ? this.news.offerChanged(work, request, offer) : [];
    });
  }

  /** For a deleted account: its open requests and active offers, even after an auction's end. */
  async closeAllOf(work: Work, userId: string): Promise<void> {
    const requests = await work.tx.$queryRaw<TripRequest[]>`
      SELECT * FROM trip_requests WHERE status = 'open' AND id IN (
        SELECT id FROM trip_requests WHERE "passengerId" = ${userId}::uuid AND status = 'open'
        UNION
        SELECT "requestId" FROM offers WHERE "driverId" = ${userId}::uuid AND status = 'active'
      ) ORDER BY id FOR NO KEY UPDATE`;
    const now = this.clock.now();
    const isExpired = (request: TripRequest): boolean =>
      requestStatusAt(request, now) === 'expired';
    const open = requests.filter((request) => !isExpired(request));
    await this.closeEach(work, requests.filter(isExpired), 'expired');
    await this.closeEach(
      work,
      open.filter(({ passengerId }) => passengerId === userId),
      'cancelled',
    );
    await this.withdraw(work, open, userId);
  }
}
