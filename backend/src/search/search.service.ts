import { Injectable } from '@nestjs/common';
import {
  type CalendarDay,
  hasRoomFor,
  type NearbyAlternative,
  type Page,
  type QueryOf,
  type searchApi,
  type SearchQuery,
  type SearchResults,
  SORTS,
  type TripCard,
  type TripDetail,
} from '@sekka/contract';
import { found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { RegionService } from '../region/region.service.js';
import { dayIn, dayNumber, dayOfNumber, startOfDay } from '../region/zone.js';
import { presentCalls, presentCard, statusAt, type TripFacts } from '../trips/trip.view.js';
import { AlternativesService } from './alternatives.service.js';
import { type Criteria, oneDay, readCriteria, readEnds, readZone } from './criteria.js';
import { type FacetRow, facetsSql, presentFacets } from './facets.js';
import { legs, passes, presentTally, rowsOf, SHAPES, TALLY, type TallyRow } from './legs.sql.js';
import { nextCursor, type PageRow, pageSql, pageValues, tripSql } from './page.js';
import { SearchReader } from './search-reader.js';
import { listOf, recordOf, statement } from './statement.js';

// One statement, so that the page and its facets describe the same moment.
const SEARCH = recordOf(SHAPES, (shape) =>
  recordOf(SORTS, (sort) =>
    statement<FacetRow & { page: PageRow[] }>(
      `SELECT facets.*, ${pageSql(shape, sort)} AS page FROM (${facetsSql(shape)}) facets`,
    ),
  ),
);

const PAGE = recordOf(SHAPES, (shape) =>
  recordOf(SORTS, (sort) =>
    statement<{ page: PageRow[] }>(`SELECT ${pageSql(shape, sort)} AS page`),
  ),
);

// One range of the index for each day, which spares working out and grouping by every leg's day.
const CALENDAR = recordOf(SHAPES, (shape) => {
  const ofDay = legs(shape, { since: 'greatest($since::bigint, starts)', until: 'ends' });
  const days = `
    SELECT tally.*
    FROM unnest($dayStarts::bigint[], $dayEnds::bigint[]) WITH ORDINALITY days (starts, ends, place),
      LATERAL (SELECT ${TALLY} FROM ${ofDay} WHERE ${passes()}) tally
    ORDER BY place`;
  return statement<{ days: TallyRow[] }>(`SELECT ${rowsOf(days)} AS days`);
});

// Only a trip whose driver may drive it has search rows.
const DETAIL = statement<{ trip: TripFacts | null; listed: boolean }>(`
  SELECT ${tripSql('$id::uuid')} AS trip,
    EXISTS (SELECT FROM trip_legs WHERE "tripId" = $id::uuid) AS listed`);

@Injectable()
export class SearchService {
  constructor(
    private readonly reader: SearchReader,
    private readonly regions: RegionService,
    private readonly clock: Clock,
    private readonly alternatives: AlternativesService,
  ) {}

  async search(query: SearchQuery): Promise<SearchResults> {
    const criteria = readCriteria(query, oneDay(query.date), this.regions, this.clock.now());
    const values = { ...criteria.values, ...pageValues(query) };
    const row = await SEARCH[criteria.shape][query.sort](this.reader, values);
    return {
      ...this.presentPage(row.page, criteria, query),
      ...presentFacets(row),
      alternatives: row.total === 0 ? await this.alternatives.forEmpty(criteria) : undefined,
    };
  }

  async page(query: SearchQuery): Promise<Page<TripCard>> {
    const criteria = readCriteria(query, oneDay(query.date), this.regions, this.clock.now());
    const values = { ...criteria.values, ...pageValues(query) };
    const { page } = await PAGE[criteria.shape][query.sort](this.reader, values);
    return this.presentPage(page, criteria, query);
  }

  async calendar(query: QueryOf<typeof searchApi.calendar>): Promise<CalendarDay[]> {
    const now = this.clock.now();
    const zone = readZone(query, this.regions);
    const first = dayNumber(query.from ?? dayIn(zone, now));
    const { shape, values } = readCriteria(query, { first, count: query.days }, this.regions, now);
    const edges = Array.from({ length: query.days + 1 }, (_, day) => startOfDay(zone, first + day));
    const { days } = await CALENDAR[shape](this.reader, {
      ...values,
      dayStarts: listOf(edges.slice(0, -1)),
      dayEnds: listOf(edges.slice(1)),
    });
    return days.map((tally, day) => ({ date: dayOfNumber(first + day), ...presentTally(tally) }));
  }

  nearby(query: QueryOf<typeof searchApi.nearby>): Promise<NearbyAlternative[]> {
    const criteria = readCriteria(query, oneDay(query.date), this.regions, this.clock.now());
    return this.alternatives.nearby(criteria);
  }

  async trip(id: string, query: QueryOf<typeof searchApi.trip>): Promise<TripDetail> {
    const ride = { ...query, ...readEnds(query, this.regions) };
    const row = await DETAIL(this.reader, { id });
    const trip = found(row.trip?.status === 'draft' ? null : row.trip);
    const card = presentCard(trip, ride, this.regions);
    const status = statusAt(trip, this.clock.now());
    return {
      ...card,
      status,
      calls: presentCalls(trip, this.regions),
      seatsBooked: trip.seatsBooked,
      bookable: row.listed && status === 'published' && hasRoomFor(card, ride),
    };
  }

  private presentPage(rows: PageRow[], { ends }: Criteria, query: SearchQuery): Page<TripCard> {
    const ride = { ...ends, seats: query.seats, private: query.private };
    return {
      items: rows.slice(0, query.limit).map(({ trip }) => presentCard(trip, ride, this.regions)),
      nextCursor: nextCursor(rows, query),
    };
  }
}
