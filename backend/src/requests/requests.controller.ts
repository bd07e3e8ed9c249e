import { Body, Controller, Query } from '@nestjs/common';
import {
  type BodyOf,
  type Page,
  type PageQuery,
  type RequestDetail,
  requestsApi,
  type RequestSummary,
} from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { IdParam, Route } from '../common/route.js';
import { RequestReader } from './request-reader.js';
import { RequestsService } from './requests.service.js';

@Controller()
export class RequestsController {
  constructor(
    private readonly requests: RequestsService,
    private readonly reader: RequestReader,
  ) {}

  @Route(requestsApi.create)
  async create(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: requestsApi.create.body }) body: BodyOf<typeof requestsApi.create>,
  ): Promise<RequestDetail> {
    const { id } = await this.requests.post(user.id, body);
    return this.reader.get(user, id);
  }

  @Route(requestsApi.get)
  get(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<RequestDetail> {
    return this.reader.get(user, id);
  }

  @Route(requestsApi.setBudget)
  async setBudget(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Body({ schema: requestsApi.setBudget.body }) body: BodyOf<typeof requestsApi.setBudget>,
  ): Promise<RequestDetail> {
    await this.requests.setBudget(user.id, id, body.budget);
    return this.reader.get(user, id);
  }

  @Route(requestsApi.cancel)
  async cancel(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<RequestDetail> {
    await this.requests.cancel(user.id, id);
    return this.reader.get(user, id);
  }

  @Route(requestsApi.matching)
  matching(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: requestsApi.matching.query }) query: PageQuery,
  ): Promise<Page<RequestSummary>> {
    return this.reader.listMatching(user, query);
  }
}
