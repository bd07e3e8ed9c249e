import { Injectable } from '@nestjs/common';
import type { OfferSummary, Page, PageQuery, RequestDetail, RequestSummary } from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime, type TimePaging } from '../common/paging.js';
import { Database } from '../database/database.js';
import type { TripRequest, User } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { requestStatusAt } from './deadlines.js';
import { isVerifiedDriver, matchingRequestIds } from './matching.js';
import {
  OFFER_PARTS,
  presentOffer,
  presentOfferSummary,
  presentRequest,
  type Setting,
} from './request.view.js';

@Injectable()
export class RequestReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
  ) {}

  setting(): Setting {
    return { now: this.clock.now(), currency: this.regions.region.currency };
  }

  /** For its passenger, a driver who made an offer on it, and any verified driver while it is open. */
  async get(viewer: User, id: string): Promise<RequestDetail> {
    const { offers, ...request } = found(
      await this.db.client.tripRequest.findUnique({
        where: { id },
        include: {
          offers: {
            where: { OR: [{ passengerId: viewer.id }, { driverId: viewer.id }] },
            orderBy: [{ price: 'asc' }, { updatedAt: 'asc' }, { id: 'asc' }],
            include: { ...OFFER_PARTS, booking: { select: { id: true } } },
          },
        },
      }),
    );
    const isOpenToViewer =
      isVerifiedDriver(viewer) && requestStatusAt(request, this.clock.now()) === 'open';
    if (request.passengerId !== viewer.id && offers.length === 0 && !isOpenToViewer) {
      throw new ApiError('not_found');
    }
    const summarise = await this.summariser([request], viewer.id);
    const setting = this.setting();
    return {
      ...summarise(request),
      offers: offers.map((offer) => presentOffer(offer, request, setting)),
      bookingId: offers.find((offer) => offer.booking)?.booking?.id ?? null,
      serverTime: setting.now.toISOString(),
    };
  }

  /** A person's own requests, newest first. */
  listOwn(userId: string, query: PageQuery): Promise<Page<RequestSummary>> {
    const paging = pageByTime('createdAt', 'desc', query);
    return this.list(userId, { passengerId: userId, ...paging.after }, paging);
  }

  async listMatching(driver: User, query: PageQuery): Promise<Page<RequestSummary>> {
    if (!isVerifiedDriver(driver)) throw new ApiError('verification_required');
    const ids = await matchingRequestIds(this.db.client, driver.id, this.clock.now(), query);
    return this.list(driver.id, { id: { in: ids } }, pageByTime('departAt', 'asc', query));
  }

  /** The offers that a person has received and sent, newest first. */
  async listOffers(userId: string, query: PageQuery): Promise<Page<OfferSummary>> {
    const { offer } = this.db.client;
    const paging = pageByTime('createdAt', 'desc', query);
    // A page from each side's index, which one query with OR would not stop at.
    const sides = await Promise.all(
      [{ passengerId: userId }, { driverId: userId }].map((side) =>
        offer.findMany({
          where: { ...side, ...paging.after },
          select: { id: true },
          ...paging.window,
        }),
      ),
    );
    const rows = await offer.findMany({
      where: { id: { in: sides.flat().map(({ id }) => id) } },
      include: { ...OFFER_PARTS, request: true },
      ...paging.window,
    });
    const setting = this.setting();
    return paging.page(rows, (row) => presentOfferSummary(row, userId, setting));
  }

  private async list(
    viewerId: string,
    where: object,
    paging: TimePaging<'createdAt' | 'departAt'>,
  ): Promise<Page<RequestSummary>> {
    const rows = await this.db.client.tripRequest.findMany({ where, ...paging.window });
    return paging.page(rows, await this.summariser(rows, viewerId));
  }

  /** Reads the bidding on all of these requests at once. */
  private async summariser(
    requests: TripRequest[],
    viewerId: string,
  ): Promise<(request: TripRequest) => RequestSummary> {
    const { offer } = this.db.client;
    const active = { requestId: { in: requests.map(({ id }) => id) }, status: 'active' } as const;
    const [totals, own] = await Promise.all([
      offer.groupBy({ by: 'requestId', where: active, _count: true, _min: { price: true } }),
      offer.findMany({ where: { ...active, driverId: viewerId } }),
    ]);
    const setting = this.setting();
    return (request) => {
      const isOnIt = (row: { requestId: string }): boolean => row.requestId === request.id;
      const total = totals.find(isOnIt);
      const bidding = {
        count: total?._count ?? 0,
        lowest: total?._min.price,
        own: own.find(isOnIt)?.price,
      };
      return presentRequest(request, bidding, viewerId, setting);
    };
  }
}
