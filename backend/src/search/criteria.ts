import {
  DAY_MINUTES,
  DAY_MS,
  type filterQuery,
  LIMITS,
  MAX_PRICE,
  MINUTE_MS,
} from '@sekka/contract';
import type { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import type { RegionService } from '../region/region.service.js';
import {
  canonicalZone,
  type ClockStep,
  clockSteps,
  dayNumber,
  startOfDay,
} from '../region/zone.js';
import { amenityBit, toCents } from '../trips/search-rows.js';
import type { Ends } from '../trips/trip.view.js';
import type { Shape } from './legs.sql.js';
import { listOf, type Values } from './statement.js';

export type FilterQuery = z.output<typeof filterQuery>;

/** Numbered days in the searcher's zone. */
export interface Days {
  first: number;
  count: number;
}

/** A checked search, as the statements take it. A filter that is not set lets everything pass. */
export interface Criteria {
  ends: Ends;
  shape: Shape;
  values: Values;
}

// Trips leave within a year; the second covers the stops of the last to leave.
const CLOCK_HORIZON_MS = 2 * LIMITS.daysAhead * DAY_MS;

export function readEnds(typed: Ends, regions: RegionService): Ends {
  const origin = typed.origin === undefined ? undefined : regions.city('origin', typed.origin).id;
  const dest = typed.dest === undefined ? undefined : regions.city('dest', typed.dest).id;
  if (origin !== undefined && origin === dest) throw ApiError.atFields({ dest: 'same_city' });
  return { origin, dest };
}

export function readZone({ tz }: Pick<FilterQuery, 'tz'>, regions: RegionService): string {
  const zone = tz === undefined ? regions.region.timeZone : canonicalZone(tz);
  if (zone === null) throw ApiError.atFields({ tz: 'bad_zone' });
  return zone;
}

export function oneDay(date: string | undefined): Days | null {
  return date === undefined ? null : { first: dayNumber(date), count: 1 };
}

function shapeOf({ origin, dest }: Ends): Shape {
  if (origin !== undefined) return dest === undefined ? 'from' : 'between';
  if (dest !== undefined) return 'into';
  throw ApiError.atFields({ origin: 'city_required' });
}

function windowMinutes({ departFrom = 0, departTo = DAY_MINUTES }: FilterQuery): number {
  const minutes = departTo - departFrom + (departFrom > departTo ? DAY_MINUTES : 0);
  if (minutes === 0) throw ApiError.atFields({ departTo: 'empty_window' });
  return minutes;
}

/** With no `days`, every coming trip counts. */
export function readCriteria(
  query: FilterQuery,
  days: Days | null,
  regions: RegionService,
  now: Date,
): Criteria {
  const ends = readEnds(query, regions);
  const zone = readZone(query, regions);
  const nowMs = now.getTime();
  const steps = clockSteps(zone, nowMs, nowMs + CLOCK_HORIZON_MS);
  const since = days ? Math.max(nowMs, startOfDay(zone, days.first)) : nowMs;
  const until = days ? startOfDay(zone, days.first + days.count) : Number.MAX_SAFE_INTEGER;
  const stepAt = (ms: number): ClockStep | undefined => steps.findLast(({ from }) => from <= ms);
  const step = stepAt(since);
  return {
    ends,
    shape: shapeOf(ends),
    values: {
      origin: ends.origin ?? null,
      dest: ends.dest ?? null,
      now: nowMs,
      since,
      until,
      steadyOffset: step && step === stepAt(until - 1) ? step.offset * MINUTE_MS : null,
      stepStarts: listOf(steps.map(({ from }) => from)),
      stepOffsets: listOf(steps.map(({ offset }) => offset * MINUTE_MS)),
      seats: query.seats,
      private: query.private,
      types: query.type ? listOf(query.type) : null,
      amenities: (query.amenities ?? []).reduce((bits, each) => bits | amenityBit(each), 0),
      windowStart: query.departFrom ?? 0,
      windowMinutes: windowMinutes(query),
      maxCents: query.maxPrice === undefined ? MAX_PRICE * 100 : toCents(query.maxPrice),
      instant: query.instant,
    },
  };
}
