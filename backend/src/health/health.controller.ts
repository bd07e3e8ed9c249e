import { Controller } from '@nestjs/common';
import { healthApi, type ReplyOf } from '@sekka/contract';
import { Route } from '../common/route.js';
import { Database } from '../database/database.js';

@Controller()
export class HealthController {
  constructor(private readonly db: Database) {}

  @Route(healthApi.ready)
  async ready(): Promise<ReplyOf<typeof healthApi.ready>> {
    await this.db.client.$queryRaw`SELECT 1`;
    return { status: 'ok' };
  }

  @Route(healthApi.live)
  live(): ReplyOf<typeof healthApi.live> {
    return { status: 'ok' };
  }
}
