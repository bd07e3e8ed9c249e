import { Injectable } from '@nestjs/common';
import { type Alternative, compareMoney, HOUR_MS, type NearbyAlternative } from '@sekka/contract';
import { RegionService } from '../region/region.service.js';
import { dayOfNumber } from '../region/zone.js';
import type { Criteria } from './criteria.js';
import {
  type Filter,
  FILTERS,
  ifAny,
  legs,
  passes,
  presentTally,
  rowOf,
  type Shape,
  SHAPES,
  TALLY,
  type TallyRow,
  type Variation,
} from './legs.sql.js';
import { MAX_NEARBY, movesSql, movesValues, movesWithTrips, Neighbours } from './neighbours.js';
import { SearchReader } from './search-reader.js';
import { recordOf, statement } from './statement.js';

const LONGEST_DAY_MS = 26 * HOUR_MS;

type DayRow = (TallyRow & { day: number }) | null;

interface AlternativesRow {
  without: Record<Filter | 'all', TallyRow>;
  earlier: DayRow;
  later: DayRow;
  moves: TallyRow[];
  otherType: TallyRow;
}

function tallySql(shape: Shape, variation?: Variation): string {
  return rowOf(`SELECT ${TALLY} FROM ${legs(shape, variation)} WHERE ${passes()}`);
}

function withoutSql(shape: Shape): string {
  const tally = (where: string): string =>
    `json_build_object('count', count(*) FILTER (WHERE ${where}),
      'cents', min(price) FILTER (WHERE ${where}))`;
  const tallies = FILTERS.map((filter) => `${tally(passes(filter))} AS "${filter}"`);
  return rowOf(`SELECT ${tallies.join(', ')}, ${tally('true')} AS "all" FROM ${legs(shape)}`);
}

/** The tally of the day of the first result met when going through `span` in one direction. */
function nearestDaySql(shape: Shape, span: Variation, direction: 'ASC' | 'DESC'): string {
  const around = legs(shape, {
    since: `nearest."boardMs" - ${direction === 'ASC' ? 0 : LONGEST_DAY_MS}`,
    until: `nearest."boardMs" + ${direction === 'ASC' ? LONGEST_DAY_MS : 1}`,
  });
  return rowOf(`
    SELECT nearest.day, tally.* FROM (
      SELECT "boardMs", day FROM ${legs(shape, span)} WHERE ${passes()}
      ORDER BY "boardMs" ${direction} LIMIT 1
    ) nearest,
    LATERAL (SELECT ${TALLY} FROM ${around} WHERE ${passes()} AND day = nearest.day) tally`);
}

const BEFORE = { since: '$now::bigint', until: '$since::bigint' };
const AFTER = { since: '$until::bigint', until: String(Number.MAX_SAFE_INTEGER) };

const ALTERNATIVES = recordOf(SHAPES, (shape) =>
  statement<AlternativesRow>(`
    SELECT ${withoutSql(shape)} AS "without",
      ${nearestDaySql(shape, BEFORE, 'DESC')} AS earlier,
      ${nearestDaySql(shape, AFTER, 'ASC')} AS later,
      ${movesSql(shape)} AS moves,
      ${tallySql(shape, { whole: 'NOT $private::boolean' })} AS "otherType"`),
);

const NEARBY = recordOf(SHAPES, (shape) =>
  statement<{ own: TallyRow; moves: TallyRow[] }>(
    `SELECT ${tallySql(shape)} AS own, ${movesSql(shape)} AS moves`,
  ),
);

/** Other searches worth offering, each counted as that search itself would be. */
@Injectable()
export class AlternativesService {
  private readonly neighbours: Neighbours;

  constructor(
    private readonly reader: SearchReader,
    regions: RegionService,
  ) {
    this.neighbours = new Neighbours(regions.region.cities);
  }

  /** Single changes that give trips to a search that has none. */
  async forEmpty({ ends, shape, values }: Criteria): Promise<Alternative[]> {
    const moves = this.neighbours.moves(ends);
    const row = await ALTERNATIVES[shape](this.reader, {
      ...values,
      ...movesValues(ends, moves),
      // The nearest dates may lie beyond a clock change.
      steadyOffset: null,
    });
    const drop = (drop: Filter | 'all'): Alternative[] =>
      ifAny({ kind: 'filter', drop }, row.without[drop]);
    const singleDrops = FILTERS.flatMap(drop);
    return [
      ...(singleDrops.length > 0 ? singleDrops : drop('all')),
      ...[row.earlier, row.later].flatMap((near) =>
        near ? ifAny({ kind: 'date', date: dayOfNumber(near.day) }, near) : [],
      ),
      ...movesWithTrips(moves, row.moves).slice(0, MAX_NEARBY),
      ...ifAny({ kind: 'bookingType', private: !values.private }, row.otherType),
    ];
  }

  /** Nearby cities with more trips than the search has, or a cheaper one. */
  async nearby({ ends, shape, values }: Criteria): Promise<NearbyAlternative[]> {
    const moves = this.neighbours.moves(ends);
    if (moves.length === 0) return [];
    const row = await NEARBY[shape](this.reader, { ...values, ...movesValues(ends, moves) });
    const own = presentTally(row.own);
    const isBetter = ({ count, minPrice }: NearbyAlternative): boolean =>
      own.minPrice === null || count > own.count || compareMoney(minPrice, own.minPrice) < 0;
    return movesWithTrips(moves, row.moves).filter(isBetter).slice(0, MAX_NEARBY);
  }
}
