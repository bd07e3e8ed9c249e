import { Injectable } from '@nestjs/common';
import { departureProblem, MAX_OPEN_REQUESTS } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import type { TripRequest } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { holdAccount } from '../users/standing.js';
import { auctionEnd, expiryOf, type NewRequest, requireOpen } from './deadlines.js';
import { RequestClosing } from './request-closing.js';
import { lockRequest } from './request-lock.js';
import { RequestNews } from './request-news.js';

/** What a passenger does to a request. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly news: RequestNews,
    private readonly closing: RequestClosing,
  ) {}

  async post(passengerId: string, body: NewRequest): Promise<TripRequest> {
    const now = this.clock.now();
    const route = this.regions.route(body);
    const { departAt } = body;
    const problem = departureProblem(departAt, now);
    if (problem) throw ApiError.atFields({ departAt: problem });
    const endsAt = auctionEnd(body, now);
    return this.db.transact(async (work) => {
      await holdAccount(work, passengerId);
      await this.requireRoom(work, passengerId, now);
      const request = await work.tx.tripRequest.create({
        data: {
          ...route,
          passengerId,
          departAt,
          passengers: body.passengers,
          vehicleType: body.vehicleType,
          private: body.private,
          budget: body.budget,
          notes: body.notes ?? '',
          mode: body.mode,
          endsAt,
          expiresAt: expiryOf(departAt, endsAt),
          createdAt: now,
        },
      });
      await this.news.requestPosted(work, request);
      return request;
    });
  }

  setBudget(passengerId: string, id: string, budget: string | null): Promise<void> {
    return this.db.transact(async (work) => {
      const before = await this.lockOwn(work, passengerId, id);
      requireOpen(before, this.clock.now());
      if ((before.budget?.toFixed(2) ?? null) === budget) return;
      const request = await work.tx.tripRequest.update({ where: { id }, data: { budget } });
      if (budget !== null) {
        const offers = await work.tx.offer.findMany({ where: { requestId: id, status: 'active' } });
        const drivers = offers.map(({ driverId }) => driverId);
        await this.news.notify(work, request, drivers, 'budget_changed', budget);
      }
      await this.news.requestChanged(work, request);
    });
  }

  cancel(passengerId: string, id: string): Promise<void> {
    return this.db.transact(async (work) => {
      const request = await this.lockOwn(work, passengerId, id);
      if (request.status === 'cancelled') return;
      requireOpen(request, this.clock.now());
      await this.closing.close(work, request, 'cancelled');
    });
  }

  private async lockOwn(work: Work, passengerId: string, id: string): Promise<TripRequest> {
    const request = await lockRequest(work, id);
    if (request.passengerId !== passengerId) throw new ApiError('not_found');
    return request;
  }

  private async requireRoom({ tx }: Work, passengerId: string, now: Date): Promise<void> {
    // One post of theirs at a time, or parallel ones would all count the same.
    await tx.$executeRaw`SELECT FROM users WHERE id = ${passengerId}::uuid FOR NO KEY UPDATE`;
    const open = await tx.tripRequest.count({
      where: { passengerId, status: 'open', expiresAt: { gt: now } },
    });
    if (open >= MAX_OPEN_REQUESTS)
      throw new ApiError(`too_many_open_requests:${MAX_OPEN_REQUESTS}`);
  }
}
