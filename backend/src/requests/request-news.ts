import { Injectable } from '@nestjs/common';
import type { NotificationKind, Offer } from '@sekka/contract';
import type { Work } from '../database/database.js';
import type { TripRequest } from '../generated/client.js';
import { PushChannel } from '../notifications/push-channel.js';
import { Events } from '../realtime/events.js';
import { driversOnRoute } from './matching.js';
import { RequestReader } from './request-reader.js';
import { type OfferFacts, presentOffer } from './request.view.js';

/** Who hears of a change to a request, and how much of it. */
@Injectable()
export class RequestNews {
  constructor(
    private readonly push: PushChannel,
    private readonly events: Events,
    private readonly reader: RequestReader,
  ) {}

  notify(
    work: Work,
    { id, originCity, destCity }: TripRequest,
    userIds: string[],
    kind: NotificationKind,
    price?: string,
  ): Promise<void> {
    const params = { originCity, destCity, price };
    return this.push.deliver(
      work,
      userIds.map((userId) => ({ userId, kind, refType: 'request', refId: id, params })),
    );
  }

  async requestPosted(work: Work, request: TripRequest): Promise<void> {
    const drivers = await driversOnRoute(work.tx, request);
    await this.notify(work, request, drivers, 'request_matched');
    const event = { type: 'request.created', requestId: request.id } as const;
    this.events.toRequestWatchers(work, [request.passengerId, ...drivers], event);
  }

  /** To everyone who may have it on screen. It carries nothing, so each reads what they may. */
  async requestChanged(work: Work, request: TripRequest): Promise<void> {
    const requestId = request.id;
    const offers = await work.tx.offer.findMany({
      where: { requestId },
      select: { driverId: true },
    });
    const people = [
      request.passengerId,
      ...offers.map(({ driverId }) => driverId),
      ...(await driversOnRoute(work.tx, request)),
    ];
    this.events.toRequestWatchers(work, people, { type: 'request.updated', requestId });
  }

  /** To its two sides alone. Returns the offer as they see it. */
  offerChanged(
    work: Work,
    request: TripRequest,
    row: OfferFacts,
    type: 'offer.created' | 'offer.updated' = 'offer.updated',
  ): Offer {
    const offer = presentOffer(row, request, this.reader.setting());
    for (const userId of [request.passengerId, row.driverId]) {
      this.events.toUser(work, userId, { type, requestId: request.id, offer });
    }
    return offer;
  }
}
