import { Body, Controller, Query, UseGuards } from '@nestjs/common';
import { type BodyOf, type OwnTrip, type Page, publishingApi, type QueryOf } from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { IdParam, Route } from '../common/route.js';
import { DriverTripsService } from './driver-trips.service.js';
import { PublisherGuard } from './publisher.guard.js';
import { PublishingService } from './publishing.service.js';

@Controller()
export class PublishingController {
  constructor(
    private readonly publishing: PublishingService,
    private readonly trips: DriverTripsService,
  ) {}

  @Route(publishingApi.list)
  list(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: publishingApi.list.query }) query: QueryOf<typeof publishingApi.list>,
  ): Promise<Page<OwnTrip>> {
    return this.trips.list(user.id, query);
  }

  @Route(publishingApi.get)
  get(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<OwnTrip> {
    return this.trips.get(user.id, id);
  }

  @Route(publishingApi.create)
  @UseGuards(PublisherGuard)
  async create(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: publishingApi.create.body }) body: BodyOf<typeof publishingApi.create>,
  ): Promise<OwnTrip> {
    return this.trips.present(await this.publishing.create(user.id, body));
  }

  @Route(publishingApi.update)
  @UseGuards(PublisherGuard)
  async update(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Body({ schema: publishingApi.update.body }) body: BodyOf<typeof publishingApi.update>,
  ): Promise<OwnTrip> {
    return this.trips.present(await this.publishing.change(user.id, id, body));
  }

  @Route(publishingApi.cancel)
  async cancel(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<OwnTrip> {
    return this.trips.present(await this.publishing.cancel(user.id, id));
  }
}
