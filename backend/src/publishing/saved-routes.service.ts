import { Injectable } from '@nestjs/common';
import {
  type BodyOf,
  type driverApi,
  MAX_SAVED_ROUTES,
  type Page,
  type PageQuery,
  type SavedRoute,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Database } from '../database/database.js';
import { takeTurn } from '../fleet/repeats.js';
import type { DriverRoute } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { holdAccount } from '../users/standing.js';

@Injectable()
export class SavedRoutesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
  ) {}

  async list(driverId: string, query: PageQuery): Promise<Page<SavedRoute>> {
    const { after, window, page } = pageByTime('createdAt', 'desc', query);
    const where = { driverId, ...after };
    return page(await this.db.client.driverRoute.findMany({ where, ...window }), presentRoute);
  }

  /** A route matches either direction, so its reverse is the same route. */
  save(driverId: string, typed: BodyOf<typeof driverApi.saveRoute>): Promise<SavedRoute> {
    const ends = this.regions.route(typed);
    const reverse = { originCity: ends.destCity, destCity: ends.originCity };
    return this.db.transact(async (work) => {
      const routes = work.tx.driverRoute;
      await holdAccount(work, driverId);
      await takeTurn(work, `routes of ${driverId}`);
      const saved = await routes.findFirst({ where: { driverId, OR: [ends, reverse] } });
      if (saved) return presentRoute(saved);
      if ((await routes.count({ where: { driverId } })) >= MAX_SAVED_ROUTES) {
        throw new ApiError(`too_many_routes:${MAX_SAVED_ROUTES}`);
      }
      const createdAt = this.clock.now();
      return presentRoute(await routes.create({ data: { ...ends, driverId, createdAt } }));
    });
  }

  async remove(driverId: string, id: string): Promise<void> {
    const { count } = await this.db.client.driverRoute.deleteMany({ where: { id, driverId } });
    if (count === 0) throw new ApiError('not_found');
  }
}

function presentRoute({ id, driverId, originCity, destCity }: DriverRoute): SavedRoute {
  return { id, driverId, originCity, destCity };
}
