import { Controller, Query } from '@nestjs/common';
import { type QueryOf, type ReplyOf, searchApi } from '@sekka/contract';
import { IdParam, Route } from '../common/route.js';
import { PopularService } from './popular.service.js';
import { SearchService } from './search.service.js';

type Api = typeof searchApi;

@Controller()
export class SearchController {
  constructor(
    private readonly searches: SearchService,
    private readonly popularity: PopularService,
  ) {}

  @Route(searchApi.search)
  search(
    @Query({ schema: searchApi.search.query }) query: QueryOf<Api['search']>,
  ): Promise<ReplyOf<Api['search']>> {
    return this.searches.search(query);
  }

  @Route(searchApi.page)
  page(
    @Query({ schema: searchApi.page.query }) query: QueryOf<Api['page']>,
  ): Promise<ReplyOf<Api['page']>> {
    return this.searches.page(query);
  }

  @Route(searchApi.calendar)
  async calendar(
    @Query({ schema: searchApi.calendar.query }) query: QueryOf<Api['calendar']>,
  ): Promise<ReplyOf<Api['calendar']>> {
    return { days: await this.searches.calendar(query) };
  }

  @Route(searchApi.nearby)
  async nearby(
    @Query({ schema: searchApi.nearby.query }) query: QueryOf<Api['nearby']>,
  ): Promise<ReplyOf<Api['nearby']>> {
    return { items: await this.searches.nearby(query) };
  }

  @Route(searchApi.popular)
  async popular(
    @Query({ schema: searchApi.popular.query }) query: QueryOf<Api['popular']>,
  ): Promise<ReplyOf<Api['popular']>> {
    return { items: await this.popularity.routes(query) };
  }

  // Last, or its `:id` would swallow the fixed paths above.
  @Route(searchApi.trip)
  trip(
    @IdParam() id: string,
    @Query({ schema: searchApi.trip.query }) query: QueryOf<Api['trip']>,
  ): Promise<ReplyOf<Api['trip']>> {
    return this.searches.trip(id, query);
  }
}
