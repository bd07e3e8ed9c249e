import { Body, Controller, Query } from '@nestjs/common';
import { type BodyOf, fleetApi, type OwnVehicle, type Page, type PageQuery } from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { IdParam, Route } from '../common/route.js';
import { FleetService } from './fleet.service.js';
import { presentOwnVehicle } from './own-vehicle.js';

@Controller()
export class FleetController {
  constructor(private readonly fleet: FleetService) {}

  @Route(fleetApi.list)
  list(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: fleetApi.list.query }) query: PageQuery,
  ): Promise<Page<OwnVehicle>> {
    return this.fleet.list(user.id, query);
  }

  @Route(fleetApi.get)
  async get(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<OwnVehicle> {
    return presentOwnVehicle(await this.fleet.get(user.id, id));
  }

  @Route(fleetApi.create)
  async create(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: fleetApi.create.body }) body: BodyOf<typeof fleetApi.create>,
  ): Promise<OwnVehicle> {
    return presentOwnVehicle(await this.fleet.add(user.id, body));
  }

  @Route(fleetApi.update)
  async update(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Body({ schema: fleetApi.update.body }) body: BodyOf<typeof fleetApi.update>,
  ): Promise<OwnVehicle> {
    return presentOwnVehicle(await this.fleet.change(user.id, id, body));
  }

  @Route(fleetApi.remove)
  remove(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<void> {
    return this.fleet.remove(user.id, id);
  }
}
