import { id, type SearchQuery, type Sort } from '@sekka/contract';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../common/paging.js';
import type { TripFacts } from '../trips/trip.view.js';
import { legs, passes, rowOf, rowsOf, type Shape } from './legs.sql.js';
import type { Values } from './statement.js';

/** What each sort orders by, before boarding time and id. */
const RANKS: Record<Sort, string> = { departure: '0', price: 'price', duration: '"rideMs"' };

export interface PageRow {
  rank: number;
  boardMs: number;
  trip: TripFacts;
}

const VEHICLE = `
  SELECT type, make, model, year, seats, amenities, "photoKeys"
  FROM vehicles WHERE id = t."vehicleId"`;

const DRIVER = `
  SELECT id, name, "photoKey", "idStatus", "driverStatus", "ratingSum", "ratingCount"
  FROM users WHERE id = t."driverId"`;

/** One trip's `TripFacts` as JSON. */
export function tripSql(tripId: string): string {
  return rowOf(`
    SELECT id, "originCity", "destCity", stops, "stopTimes", "stopEstimated", "departAt",
      "arriveAt", status, version, "seatsOffered", "seatsBooked", "instantBook", "meetingPoint",
      "seatPrice"::text, "wholePrice"::text, ${rowOf(VEHICLE)} AS vehicle, ${rowOf(DRIVER)} AS driver
    FROM trips t WHERE id = ${tripId}`);
}

/** The page after the cursor, and one row more to show whether another follows. */
export function pageSql(shape: Shape, sort: Sort): string {
  // By departure the index is already in order, so the scan starts at the cursor and stops early.
  const since = sort === 'departure' ? 'greatest($since::bigint, $afterBoard::bigint)' : undefined;
  return rowsOf(`
    SELECT rank, "boardMs", ${tripSql('page."tripId"')} AS trip
    FROM (
      SELECT ${RANKS[sort]} AS rank, "boardMs", "tripId" FROM ${legs(shape, { since })}
      WHERE ${passes()} AND (${RANKS[sort]}, "boardMs", "tripId")
        > ($afterRank::bigint, $afterBoard::bigint, $afterId::uuid)
      ORDER BY rank, "boardMs", "tripId" LIMIT $limit::int + 1
    ) page ORDER BY rank, "boardMs", "tripId"`);
}

const digits = z.string().regex(/^\d{1,15}$/);
const cursorKey = z.tuple([z.string(), digits, digits, id]);
const BEFORE_ALL = ['', '0', '0', '00000000-0000-0000-0000-000000000000'] as const;

export function pageValues({ cursor, sort, limit }: SearchQuery): Values {
  const [, afterRank, afterBoard, afterId] =
    cursor === undefined
      ? BEFORE_ALL
      : decodeCursor(
          cursor,
          cursorKey.refine(([madeFor]) => madeFor === sort),
        );
  return { afterRank, afterBoard, afterId, limit };
}

export function nextCursor(rows: PageRow[], { sort, limit }: SearchQuery): string | null {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return last ? encodeCursor([sort, String(last.rank), String(last.boardMs), last.trip.id]) : null;
}
