import type { Database } from '../database/database.js';

/** The rows of one table that still hold something of a person's, who is `$1`. */
interface Trace {
  table: string;
  where: string;
  /** What replaces it. Without this the rows are deleted. */
  set?: string;
}

const UNUSED_VEHICLE = `NOT EXISTS (SELECT FROM trips WHERE "vehicleId" = vehicles.id)
  AND NOT EXISTS (SELECT FROM offers WHERE "vehicleId" = vehicles.id)`;

const TRACES: Trace[] = [
  { table: 'driver_routes', where: '"driverId" = $1' },
  { table: 'vehicles', where: `"ownerId" = $1 AND ${UNUSED_VEHICLE}` },
  {
    table: 'vehicles',
    where: `"ownerId" = $1
      AND (active OR make || model || plate <> '' OR "photoKeys" || amenities <> '{}')`,
    set: `active = false, make = '', model = '', plate = '', "photoKeys" = '{}', amenities = '{}'`,
  },
  { table: 'trip_requests', where: `"passengerId" = $1 AND notes <> ''`, set: `notes = ''` },
  { table: 'offers', where: `"driverId" = $1 AND message <> ''`, set: `message = ''` },
  {
    table: 'trips',
    where: '"driverId" = $1 AND "meetingPoint" IS NOT NULL',
    set: '"meetingPoint" = NULL',
  },
  {
    // The hash was taken over the names, so a guess could be checked against it.
    table: 'bookings',
    where: `"passengerId" = $1 AND ("passengerNames" <> '{}' OR "idempotencyKey" IS NOT NULL)`,
    set: `"passengerNames" = '{}', "idempotencyKey" = NULL, "requestHash" = NULL`,
  },
  {
    table: 'bookings',
    where: `"driverId" = $1
      AND ("meetingPoint" IS NOT NULL OR vehicle->'plate' IS NOT NULL
        OR vehicle->'photoKeys' <> '[]')`,
    set: `"meetingPoint" = NULL, vehicle = (vehicle - 'plate') || '{"photoKeys": []}'`,
  },
];

const BATCH = 2000;

function statement({ table, where, set }: Trace, pick: string): string {
  const change = set ? `UPDATE ${table} SET ${set}` : `DELETE FROM ${table}`;
  return `WITH picked AS MATERIALIZED (SELECT id FROM ${table} WHERE ${where} ${pick})
    ${change} WHERE id IN (SELECT id FROM picked)`;
}

/**
 * Takes the free rows in batches, then waits for the busy ones singly. It never waits while it
 * holds a row, so it cannot deadlock with anything.
 */
export async function eraseTraces({ client }: Database, userId: string): Promise<void> {
  for (const trace of TRACES) {
    const lock = trace.set ? 'FOR NO KEY UPDATE' : 'FOR UPDATE';
    for (const pick of [`LIMIT ${BATCH} ${lock} SKIP LOCKED`, `LIMIT 1 ${lock}`]) {
      while ((await client.$executeRawUnsafe(statement(trace, pick), userId)) > 0);
    }
  }
}
