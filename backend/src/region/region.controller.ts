import type { Server } from 'node:http';
import { Controller, Inject, Query } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type QueryOf, regionApi, type ReplyOf } from '@sekka/contract';
import { Route } from '../common/route.js';
import { Database } from '../database/database.js';
import { isDemoDatabase } from '../demo/demo-mark.js';
import { listeningUrl } from '../http/address.js';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { RegionService } from './region.service.js';

@Controller()
export class RegionController {
  constructor(
    private readonly regions: RegionService,
    private readonly db: Database,
    private readonly host: HttpAdapterHost,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  @Route(regionApi.region)
  async region(): Promise<ReplyOf<typeof regionApi.region>> {
    const url =
      this.settings.PUBLIC_URL ?? listeningUrl(this.host.httpAdapter.getHttpServer() as Server);
    const demo = await isDemoDatabase(this.db.client);
    return { ...this.regions.region, demo, publicUrl: url.replace(/\/+$/, '') };
  }

  @Route(regionApi.cities)
  cities(
    @Query({ schema: regionApi.cities.query }) { q }: QueryOf<typeof regionApi.cities>,
  ): ReplyOf<typeof regionApi.cities> {
    return { items: this.regions.cities.suggest(q).map(({ id, names }) => ({ id, names })) };
  }
}
