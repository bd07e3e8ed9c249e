import { AMENITIES, type Amenity } from '@sekka/contract';
import type { Work } from '../database/database.js';
import { PREPARED } from '../database/postgres.js';
import type { Trip } from '../generated/client.js';

export function amenityBit(amenity: Amenity): number {
  return 1 << AMENITIES.indexOf(amenity);
}

/** An amount with two decimals, as the whole hundredths that search rows hold. */
export function toCents(amount: string): number {
  return Number(amount.replace('.', ''));
}

export function fromCents(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const epochMs = (time: string): string => `(date_part('epoch', ${time}) * 1000)::bigint`;

const AMENITY_BITS = AMENITIES.map(
  (amenity) => `('${amenity}' = ANY(v.amenities))::int * ${amenityBit(amenity)}`,
).join(' + ');

const SEATS_LEFT = 't."seatsOffered" - t."seatsBooked"';
const WHOLE_CENTS =
  'CASE WHEN t."seatsBooked" = 0 THEN coalesce(t."wholePrice" * 100, 0) ELSE 0 END';

// A full trip keeps its rows, so that moving seats never has to rebuild them.
const ADD_ROWS = `
  INSERT INTO trip_legs ("tripId", "fromCity", "toCity", "boardMs", "rideMs", "departMs",
    estimated, "fromStart", "toEnd", "seatsLeft", "seatCents", "wholeCents", "vehicleType",
    amenities, "instantBook")
  SELECT id, cities[a], cities[b], ${epochMs('times[a]')}, ${epochMs('times[b] - times[a]')},
    ${epochMs('times[1]')}, estimated[a] OR estimated[b], a = 1, b = cardinality(cities),
    "seatsLeft", "seatCents", "wholeCents", type, amenities, "instantBook"
  FROM (
    SELECT t.id, t."originCity" || t.stops || t."destCity" AS cities,
      t."departAt" || t."stopTimes" || t."arriveAt" AS times,
      false || t."stopEstimated" || false AS estimated,
      ${SEATS_LEFT} AS "seatsLeft", (t."seatPrice" * 100)::int AS "seatCents",
      (${WHOLE_CENTS})::int AS "wholeCents", v.type, ${AMENITY_BITS} AS amenities, t."instantBook"
    FROM trips t
    JOIN vehicles v ON v.id = t."vehicleId"
    JOIN users u ON u.id = t."driverId"
    WHERE t.id = ANY($1::uuid[]) AND t.status IN ('published', 'full')
      AND u."idStatus" = 'verified' AND u."driverStatus" = 'verified'
      AND u."licenceExpiresOn" >= t."travelDay"
    OFFSET 0
  ) trip
  CROSS JOIN generate_series(1, cardinality(cities) - 1) a
  CROSS JOIN generate_series(a + 1, cardinality(cities)) b`;

const SAVE_SEATS = `${PREPARED}
  WITH t AS (
    UPDATE trips SET "seatsBooked" = $2::int, status = $3::"TripStatus" WHERE id = $1::uuid
    RETURNING "seatsOffered", "seatsBooked", "wholePrice"
  )
  UPDATE trip_legs SET "seatsLeft" = ${SEATS_LEFT}, "wholeCents" = ${WHOLE_CENTS}
  FROM t WHERE "tripId" = $1::uuid`;

const STATE_COLUMNS =
  'id, status, version, "seatsOffered", "seatsBooked", "seatPrice", "wholePrice"';

const RETIRE = `
  WITH legs AS (DELETE FROM trip_legs WHERE "tripId" = ANY($1::uuid[]))
  UPDATE trips SET status = $2::"TripStatus" WHERE id = ANY($1::uuid[]) RETURNING ${STATE_COLUMNS}`;

const FREE_SEATS = `
  WITH t AS (
    UPDATE trips SET "seatsBooked" = "seatsBooked" - freed.seats,
      status = CASE status WHEN 'full' THEN 'published' ELSE status END
    FROM (
      SELECT "tripId", sum(seats) AS seats
      FROM unnest($1::uuid[], $2::int[]) held ("tripId", seats) GROUP BY "tripId"
    ) freed
    WHERE id = freed."tripId"
    RETURNING ${STATE_COLUMNS}
  ), legs AS (
    UPDATE trip_legs SET "seatsLeft" = ${SEATS_LEFT}, "wholeCents" = ${WHOLE_CENTS}
    FROM t WHERE "tripId" = t.id AND "tripId" = ANY($1::uuid[])
  )
  SELECT * FROM t`;

/** What a trip's watchers are told. */
export type TripState = Pick<
  Trip,
  'id' | 'status' | 'version' | 'seatsOffered' | 'seatsBooked' | 'seatPrice' | 'wholePrice'
>;

export interface HeldSeats {
  tripId: string;
  seats: number;
}

/** Writes the search rows of trips that have none. A trip that is not on sale gets none. */
export async function addSearchRows({ tx }: Pick<Work, 'tx'>, tripIds: string[]): Promise<void> {
  await tx.$executeRawUnsafe(ADD_ROWS, tripIds);
}

export async function rebuildSearchRows(work: Work, tripIds: string[]): Promise<void> {
  await work.tx.$executeRaw`DELETE FROM trip_legs WHERE "tripId" = ANY(${tripIds}::uuid[])`;
  await addSearchRows(work, tripIds);
}

/** Stores a trip's booked seats and status, and its search rows with them, in one round trip. */
export async function saveSeats({ tx }: Work, trip: Trip): Promise<void> {
  await tx.$executeRawUnsafe(SAVE_SEATS, trip.id, trip.seatsBooked, trip.status);
}

export function freeSeats({ tx }: Work, held: HeldSeats[]): Promise<TripState[]> {
  const tripIds = held.map(({ tripId }) => tripId);
  return tx.$queryRawUnsafe(
    FREE_SEATS,
    tripIds,
    held.map(({ seats }) => seats),
  );
}

export function retireTrips({ tx }: Work, ids: string[], status: string): Promise<TripState[]> {
  return tx.$queryRawUnsafe(RETIRE, ids, status);
}
