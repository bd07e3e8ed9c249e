import {
  AMENITIES,
  clockTime,
  DEPARTURE_BANDS,
  type DepartureBand,
  type Facets,
  MINUTE_MS,
  type SearchResults,
  VEHICLE_TYPES,
} from '@sekka/contract';
import { amenityBit, fromCents } from '../trips/search-rows.js';
import { legs, moneyOrNull, passes, presentTally, rowsOf, type Shape } from './legs.sql.js';
import { recordOf } from './statement.js';

const MAX_BARS = 12;
const BANDS = Object.keys(DEPARTURE_BANDS) as DepartureBand[];

export interface FacetRow {
  total: number;
  cheapest: number | null;
  dearest: number | null;
  shortestMs: number | null;
  typeCounts: number[];
  typeCents: (number | null)[];
  bands: number[];
  amenities: number[];
  instant: number;
  /** The histogram's range, bar width and filled bars, which `maxPrice` does not narrow. */
  low: number | null;
  high: number | null;
  step: number;
  bars: { bar: number; count: number }[];
}

const count = (where: string): string => `count(*) FILTER (WHERE ${where})`;

function each<Item>(items: readonly Item[], aggregate: (item: Item) => string): string {
  return `ARRAY[${items.map(aggregate).join(', ')}]`;
}

function inBand(band: DepartureBand): string {
  const { departFrom, departTo } = DEPARTURE_BANDS[band];
  return `minute >= ${clockTime.parse(departFrom)} AND minute < ${clockTime.parse(departTo)}`;
}

/** Totals, extremes and every facet, in one pass over the route's index. */
export function facetsSql(shape: Shape): string {
  const ofType = (type: string): string => `"forTypes" AND "vehicleType" = '${type}'`;
  // OFFSET 0 has each leg judged once, not again for every aggregate.
  const judged = `
    SELECT price, minute, "rideMs", estimated, "vehicleType", amenities, "instantBook",
      "typeOk", "amenitiesOk", "windowOk", "maxPriceOk", "instantOk"
    FROM ${legs(shape)} WHERE "amenitiesOk" OFFSET 0`;
  const sorted = `
    SELECT *, ${passes()} AS result, ${passes('type')} AS "forTypes",
      ${passes('window')} AS "forBands", ${passes('maxPrice')} AS "forPrices"
    FROM (${judged}) judged`;
  const sums = `
    SELECT ${count('result')} AS total,
      min(price) FILTER (WHERE result) AS cheapest, max(price) FILTER (WHERE result) AS dearest,
      min("rideMs") FILTER (WHERE result AND NOT estimated) AS "shortestMs",
      ${each(VEHICLE_TYPES, (type) => count(ofType(type)))} AS "typeCounts",
      ${each(VEHICLE_TYPES, (type) => `min(price) FILTER (WHERE ${ofType(type)})`)} AS "typeCents",
      ${each(BANDS, (band) => count(`"forBands" AND ${inBand(band)}`))} AS bands,
      ${each(AMENITIES, (one) => count(`result AND amenities & ${amenityBit(one)} > 0`))} AS amenities,
      ${count('result AND "instantBook"')} AS instant,
      min(price) FILTER (WHERE "forPrices") AS low, max(price) FILTER (WHERE "forPrices") AS high,
      array_agg(price) FILTER (WHERE "forPrices") AS prices
    FROM (${sorted} OFFSET 0) sorted`;
  const bars = `
    SELECT greatest(price - low - 1, 0) / step AS bar, count(*) AS count
    FROM (SELECT unnest(prices) AS price) listed GROUP BY 1`;
  return `
    SELECT total, cheapest, dearest, "shortestMs", "typeCounts", "typeCents", bands, amenities,
      instant, low, high, step, ${rowsOf(bars)} AS bars
    FROM (${sums}) sums,
      LATERAL (SELECT ((high - low - 1) / ${MAX_BARS * 100} + 1) * 100 AS step OFFSET 0) width`;
}

function presentPrices({ low, high, step, bars }: FacetRow): Facets['prices'] {
  if (low === null || high === null) return null;
  const length = Math.max(1, Math.ceil((high - low) / step));
  return {
    min: fromCents(low),
    max: fromCents(high),
    bars: Array.from({ length }, (_, index) => ({
      upTo: fromCents(Math.min(high, low + (index + 1) * step)),
      count: bars.find(({ bar }) => bar === index)?.count ?? 0,
    })),
  };
}

export function presentFacets(row: FacetRow): Pick<SearchResults, 'total' | 'facets' | 'extremes'> {
  return {
    total: row.total,
    facets: {
      types: recordOf(VEHICLE_TYPES, (_, index) =>
        presentTally({ count: row.typeCounts[index] ?? 0, cents: row.typeCents[index] ?? null }),
      ),
      bands: recordOf(BANDS, (_, index) => row.bands[index] ?? 0),
      amenities: recordOf(AMENITIES, (_, index) => row.amenities[index] ?? 0),
      instant: row.instant,
      prices: presentPrices(row),
    },
    extremes: {
      minPrice: moneyOrNull(row.cheapest),
      maxPrice: moneyOrNull(row.dearest),
      shortestMinutes: row.shortestMs === null ? null : Math.round(row.shortestMs / MINUTE_MS),
    },
  };
}
