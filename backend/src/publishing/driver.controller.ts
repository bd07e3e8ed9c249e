import { Body, Controller, Query } from '@nestjs/common';
import {
  type BodyOf,
  type DashboardCounts,
  driverApi,
  type Page,
  type PageQuery,
  type QueryOf,
  type SavedRoute,
} from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { IdParam, Route } from '../common/route.js';
import { DriverTripsService } from './driver-trips.service.js';
import { SavedRoutesService } from './saved-routes.service.js';

@Controller()
export class DriverController {
  constructor(
    private readonly trips: DriverTripsService,
    private readonly routes: SavedRoutesService,
  ) {}

  @Route(driverApi.dashboard)
  dashboard(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: driverApi.dashboard.query }) { tz }: QueryOf<typeof driverApi.dashboard>,
  ): Promise<DashboardCounts> {
    return this.trips.dashboard(user.id, tz);
  }

  @Route(driverApi.routes)
  listRoutes(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: driverApi.routes.query }) query: PageQuery,
  ): Promise<Page<SavedRoute>> {
    return this.routes.list(user.id, query);
  }

  @Route(driverApi.saveRoute)
  saveRoute(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: driverApi.saveRoute.body }) body: BodyOf<typeof driverApi.saveRoute>,
  ): Promise<SavedRoute> {
    return this.routes.save(user.id, body);
  }

  @Route(driverApi.removeRoute)
  removeRoute(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<void> {
    return this.routes.remove(user.id, id);
  }
}
