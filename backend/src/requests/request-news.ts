import { Injectable } from '@nestjs/common';
import type { NotificationKind, Offer } from '@sekka/contract';
import type { Work } from '../database/database.js';
import type { TripRequest } from '../generated/client.js';
import { PushChannel } from '../notifications/push-channel.js';
import { Events } from '../realtime/events.js';
import { driversOnRoutes } from './matching.js';
import { RequestReader } from './request-reader.js';
import { type OfferFacts, presentOffer } from './request.view.js';

export interface Told {
  userId: string;
  request: TripRequest;
}

export function toPassenger(request: TripRequest): Told {
  return { userId: request.passengerId, request };
}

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
    request: TripRequest,
    userIds: string[],
    kind: NotificationKind,
    price?: string,
  ): Promise<void> {
    return this.notifyEach(
      work,
      userIds.map((userId) => ({ userId, request })),
      kind,
      price,
    );
  }

  notifyEach(work: Work, told: Told[], kind: NotificationKind, price?: string): Promise<void> {
    return this.push.deliver(
      work,
      told.map(({ userId, request: { id, originCity, destCity } }) => ({
        userId,
        kind,
        refType: 'request',
        refId: id,
        params: { originCity, destCity, price },
      })),
    );
  }

  async requestPosted(work: Work, request: TripRequest): Promise<void> {
    const drivers = (await driversOnRoutes(work.tx, [request]))(request);
    await this.notify(work, request, drivers, 'request_matched');
    const event = { type: 'request.created', requestId: request.id } as const;
    this.events.toRequestWatchers(work, [request.passengerId, ...drivers], event);
  }

  /** To everyone who may have one on screen. It carries nothing, so each reads what they may. */
  async requestChanged(work: Work, ...requests: TripRequest[]): Promise<void> {
    if (requests.length === 0) return;
    const offers = await work.tx.offer.findMany({
      where: { requestId: { in: requests.map(({ id }) => id) } },
      select: { requestId: true, driverId: true },
    });
    const driversOf = await driversOnRoutes(work.tx, requests);
    const bidders = new Map(requests.map(({ id }): [string, string[]] => [id, []]));
    for (const { requestId, driverId } of offers) bidders.get(requestId)?.push(driverId);
    for (const request of requests) {
      const requestId = request.id;
      const people = [
        request.passengerId,
        ...(bidders.get(requestId) ?? []),
        ...driversOf(request),
      ];
      this.events.toRequestWatchers(work, people, { type: 'request.updated', requestId });
    }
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
