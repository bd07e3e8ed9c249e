import { Injectable } from '@nestjs/common';
import { DAY_MS, type PopularRoute } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import { RegionService } from '../region/region.service.js';
import { readEnds } from './criteria.js';
import { bookableBy, ifAny, rowsOf, type TallyRow } from './legs.sql.js';
import { SearchReader } from './search-reader.js';
import { type Statement, statement } from './statement.js';

const WEEK_MS = 7 * DAY_MS;
const SAMPLED_TRIPS = 3000;
const CANDIDATES = 12;
const ROUTES = 8;

const THIS_WEEK = `"boardMs" >= $now::bigint AND "boardMs" < $now::bigint + ${WEEK_MS}
  AND ${bookableBy('1')}`;

interface PopularRow {
  routes: (TallyRow & { origin: string; dest: string })[];
}

/**
 * Counting a whole week of every route would grow with the timetable. So the next departures
 * nominate the routes, and only those are counted and priced, exactly and with their stops.
 */
function popular(start: string): Statement<PopularRow> {
  const routes = `
    SELECT origin, dest, tally.* FROM (
      SELECT "fromCity" AS origin, "toCity" AS dest FROM (
        SELECT "fromCity", "toCity" FROM trip_legs WHERE ${start} AND "toEnd" AND ${THIS_WEEK}
        ORDER BY "boardMs" LIMIT ${SAMPLED_TRIPS}
      ) soonest
      GROUP BY origin, dest ORDER BY count(*) DESC, origin, dest LIMIT ${CANDIDATES}
    ) candidate,
    LATERAL (
      SELECT count(*) AS count, min("seatCents") AS cents FROM trip_legs
      WHERE "fromCity" = origin AND "toCity" = dest AND ${THIS_WEEK}
    ) tally
    ORDER BY count DESC, origin, dest LIMIT ${ROUTES}`;
  return statement(`SELECT ${rowsOf(routes)} AS routes`);
}

const FROM_ANYWHERE = popular('"fromStart"');
const FROM_CITY = popular('"fromCity" = $origin::text');

@Injectable()
export class PopularService {
  constructor(
    private readonly reader: SearchReader,
    private readonly regions: RegionService,
    private readonly clock: Clock,
  ) {}

  async routes(query: { origin?: string | undefined }): Promise<PopularRoute[]> {
    const { origin = null } = readEnds(query, this.regions);
    const values = { origin, now: this.clock.now().getTime() };
    const { routes } = await (origin === null ? FROM_ANYWHERE : FROM_CITY)(this.reader, values);
    return routes.flatMap((route) => ifAny({ origin: route.origin, dest: route.dest }, route));
  }
}
