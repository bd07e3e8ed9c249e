import { Injectable } from '@nestjs/common';
import {
  type BodyOf,
  compareMoney,
  highestNextBid,
  MIN_PRICE,
  type Offer,
  type requestsApi,
} from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import { lockOwnVehicle } from '../fleet/own-vehicle.js';
import type { Offer as OfferRow, TripRequest } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { holdAccount, requireMayDrive } from '../users/standing.js';
import { requireTakesOffers } from './deadlines.js';
import { isVerifiedDriver } from './matching.js';
import { RequestClosing } from './request-closing.js';
import { lockRequest } from './request-lock.js';
import { RequestNews } from './request-news.js';
import { RequestReader } from './request-reader.js';
import { OFFER_PARTS, presentOffer } from './request.view.js';

type OfferTerms = BodyOf<typeof requestsApi.makeOffer>;

function requireBelow(lowest: OfferRow, price: string): void {
  const maxPrice = highestNextBid(lowest.price.toFixed(2));
  if (compareMoney(price, maxPrice) <= 0) return;
  if (compareMoney(maxPrice, String(MIN_PRICE)) < 0) {
    throw ApiError.atFields({ price: 'bid_floor_reached' });
  }
  throw ApiError.atFields({ price: `bid_too_high:${maxPrice.replace(/\.00$/, '')}` }, { maxPrice });
}

/** What a driver does with an offer. */
@Injectable()
export class OffersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly reader: RequestReader,
    private readonly news: RequestNews,
    private readonly closing: RequestClosing,
  ) {}

  make(
    driverId: string,
    requestId: string,
    terms: OfferTerms,
  ): Promise<{ offer: Offer; isNew: boolean }> {
    return this.db.transact(async (work) => {
      const driver = await holdAccount(work, driverId);
      if (!isVerifiedDriver(driver)) throw new ApiError('verification_required');
      const vehicle = await lockOwnVehicle(work, driverId, terms.vehicleId);
      const request = await lockRequest(work, requestId);
      if (request.passengerId === driverId) throw new ApiError('own_request');
      requireTakesOffers(request, this.clock.now());
      requireMayDrive(driver, this.regions.dayOf(request.departAt));
      if (vehicle.seats < request.passengers) {
        throw ApiError.atFields({ vehicleId: 'vehicle_too_small' });
      }
      const beaten = await this.lowestBid(work, request);
      if (beaten) requireBelow(beaten, terms.price);
      const made = await this.store(work, request, driverId, terms);
      if (request.mode === 'auction') await this.news.requestChanged(work, request);
      if (beaten && beaten.driverId !== driverId) {
        await this.news.notify(work, request, [beaten.driverId], 'outbid', terms.price);
      }
      return made;
    });
  }

  withdraw(driverId: string, id: string): Promise<Offer> {
    return this.db.transact(async (work) => {
      const { requestId } = found(await work.tx.offer.findUnique({ where: { id, driverId } }));
      const request = await lockRequest(work, requestId);
      const offer = await work.tx.offer.findUniqueOrThrow({ where: { id }, include: OFFER_PARTS });
      if (offer.status === 'withdrawn') return presentOffer(offer, request, this.reader.setting());
      requireTakesOffers(request, this.clock.now());
      const [withdrawn] = await this.closing.withdraw(work, [request], driverId);
      return found(withdrawn);
    });
  }

  private async lowestBid({ tx }: Work, request: TripRequest): Promise<OfferRow | null> {
    if (request.mode !== 'auction') return null;
    const where = { requestId: request.id, status: 'active' } as const;
    return tx.offer.findFirst({ where, orderBy: { price: 'asc' } });
  }

  private async store(
    work: Work,
    request: TripRequest,
    driverId: string,
    { vehicleId, price, message }: OfferTerms,
  ): Promise<{ offer: Offer; isNew: boolean }> {
    const key = { requestId: request.id, driverId };
    const where = { requestId_driverId: key };
    const terms = { vehicleId, price, message: message ?? '' };
    const before = await work.tx.offer.findUnique({ where, include: OFFER_PARTS });
    const isNew = before?.status !== 'active';
    const isRepeat =
      !isNew &&
      before.vehicleId === vehicleId &&
      before.price.equals(price) &&
      before.message === terms.message;
    if (isRepeat) return { offer: presentOffer(before, request, this.reader.setting()), isNew };

    const now = this.clock.now();
    const row = await work.tx.offer.upsert({
      where,
      create: {
        ...key,
        ...terms,
        passengerId: request.passengerId,
        createdAt: now,
        updatedAt: now,
      },
      update: { ...terms, status: 'active', version: { increment: 1 }, updatedAt: now },
      include: OFFER_PARTS,
    });
    const kind = isNew ? 'offer_received' : 'offer_revised';
    const offer = this.news.offerChanged(
      work,
      request,
      row,
      isNew ? 'offer.created' : 'offer.updated',
    );
    await this.news.notify(work, request, [request.passengerId], kind, price);
    return { offer, isNew };
  }
}
