import { DAY_MINUTES, DAY_MS, type DroppableFilter, MINUTE_MS, type Tally } from '@sekka/contract';
import { fromCents } from '../trips/search-rows.js';

/** Which ends a search names. Each has its own index. */
export const SHAPES = ['between', 'from', 'into'] as const;
export type Shape = (typeof SHAPES)[number];

export type Filter = Exclude<DroppableFilter, 'all'>;

const FILTER_TESTS: Record<Filter, string> = {
  type: '($types::"VehicleType"[] IS NULL OR "vehicleType" = ANY($types))',
  amenities: 'amenities & $amenities::smallint = $amenities::smallint',
  window: `($windowMinutes::int = ${DAY_MINUTES} OR
    (minute - $windowStart::int + ${DAY_MINUTES}) % ${DAY_MINUTES} < $windowMinutes::int)`,
  maxPrice: 'price <= $maxCents::int',
  instant: '("instantBook" OR NOT $instant::boolean)',
};

export const FILTERS = Object.keys(FILTER_TESTS) as Filter[];

/** The condition that a leg passes every filter, or every one but `except`. */
export function passes(except?: Filter): string {
  return FILTERS.filter((filter) => filter !== except)
    .map((filter) => `"${filter}Ok"`)
    .join(' AND ');
}

export function bookableBy(seats: string): string {
  return `"departMs" > $now::bigint AND "seatsLeft" >= ${seats}`;
}

// The zone arrives as its steps, so the database needs no zone rules of its own. Most searches span
// no clock change, and give the one offset that spares the look-up.
const LOCAL_MS = `("boardMs" + coalesce($steadyOffset::bigint,
  ($stepOffsets::bigint[])[width_bucket("boardMs", $stepStarts::bigint[])]))`;

/** SQL to use in place of the search's own values. */
export interface Variation {
  origin?: string;
  dest?: string;
  since?: string;
  until?: string;
  whole?: string;
}

/**
 * The legs that the party could book on a route in a span of time, each with its price, its day
 * and minute on the searcher's clock, and whether it passes each filter. Every search reads this.
 */
export function legs(shape: Shape, variation: Variation = {}): string {
  const {
    origin = '$origin::text',
    dest = '$dest::text',
    since = '$since::bigint',
    until = '$until::bigint',
    whole = '$private::boolean',
  } = variation;
  const tests = FILTERS.map((filter) => `${FILTER_TESTS[filter]} AS "${filter}Ok"`);
  return `(
    SELECT *, ${tests.join(', ')} FROM (
      SELECT *, CASE WHEN ${whole} THEN "wholeCents" ELSE "seatCents" END AS price,
        ${LOCAL_MS} / ${DAY_MS} AS day, (${LOCAL_MS} / ${MINUTE_MS})::int % ${DAY_MINUTES} AS minute
      FROM trip_legs
      WHERE ${shape === 'into' ? '"fromStart"' : `"fromCity" = ${origin}`}
        AND ${shape === 'from' ? '"toEnd"' : `"toCity" = ${dest}`}
        AND "boardMs" >= ${since} AND "boardMs" < ${until} AND ${bookableBy('$seats::int')}
    ) priced WHERE price > 0
  ) leg`;
}

export const TALLY = 'count(*) AS count, min(price) AS cents';

export interface TallyRow {
  count: number;
  cents: number | null;
}

export function moneyOrNull(cents: number | null): string | null {
  return cents === null ? null : fromCents(cents);
}

export function presentTally({ count, cents }: TallyRow): Tally {
  return { count, minPrice: moneyOrNull(cents) };
}

/** `subject` with its count and lowest price, or nothing where it has no trips. */
export function ifAny<const Subject>(
  subject: Subject,
  row: TallyRow | null | undefined,
): (Subject & { count: number; minPrice: string })[] {
  return row?.cents ? [{ ...subject, count: row.count, minPrice: fromCents(row.cents) }] : [];
}

/** A subquery's rows as one JSON array. */
export function rowsOf(select: string): string {
  return `(SELECT coalesce(json_agg(each), '[]') FROM (${select}) each)`;
}

/** A subquery's only row as JSON, or null. */
export function rowOf(select: string): string {
  return `(SELECT to_json(one) FROM (${select}) one)`;
}
