import { id, instant, type PageQuery } from '@sekka/contract';
import { z } from 'zod';
import { decodeCursor } from '../common/paging.js';
import { Prisma, type TripRequest, type User } from '../generated/client.js';

type Client = Prisma.TransactionClient;

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const departureAndId = z.tuple([instant, id]);

/** Only they may read other people's requests. */
export function isVerifiedDriver(user: User): boolean {
  return user.idStatus === 'verified' && user.driverStatus === 'verified';
}

/** A saved route matches a request in either direction. */
const WAYS = Prisma.sql`
  SELECT DISTINCT s."driverId", way.origin, way.dest
  FROM driver_routes s
  JOIN users u ON u.id = s."driverId" AND u."idStatus" = 'verified' AND u."driverStatus" = 'verified'
  CROSS JOIN LATERAL (
    VALUES (s."originCity", s."destCity"), (s."destCity", s."originCity")
  ) way (origin, dest)`;

/** Request `r` lies on way `w`, is someone else's, and takes offers. */
function answerable(now: Date): Prisma.Sql {
  return Prisma.sql`r."originCity" = w.origin AND r."destCity" = w.dest AND r.status = 'open'
    AND r."passengerId" <> w."driverId"
    AND coalesce(r."endsAt", r."departAt") > ${now}::timestamptz`;
}

export async function countMatchingRequests(
  client: Client,
  driverId: string,
  now: Date,
): Promise<{ matchingRequests: number; liveAuctions: number }> {
  const [counts] = await client.$queryRaw<[{ matchingRequests: number; liveAuctions: number }]>`
    SELECT count(*)::int AS "matchingRequests", count(r."endsAt")::int AS "liveAuctions"
    FROM (${WAYS} WHERE s."driverId" = ${driverId}::uuid) w
    JOIN trip_requests r ON ${answerable(now)}`;
  return counts;
}

/** One page and one more, by departure. Each way is read from its index no further than that. */
export async function matchingRequestIds(
  client: Client,
  driverId: string,
  now: Date,
  { cursor, limit }: PageQuery,
): Promise<string[]> {
  const [afterTime, afterId] =
    cursor === undefined ? [now, NIL_ID] : decodeCursor(cursor, departureAndId);
  const rows = await client.$queryRaw<{ id: string }[]>`
    SELECT page.id FROM (${WAYS} WHERE s."driverId" = ${driverId}::uuid) w
    CROSS JOIN LATERAL (
      SELECT r.id, r."departAt" FROM trip_requests r
      WHERE ${answerable(now)}
        AND (r."departAt", r.id) > (${afterTime}::timestamptz, ${afterId}::uuid)
      ORDER BY r."departAt", r.id LIMIT ${limit + 1}
    ) page
    ORDER BY page."departAt", page.id LIMIT ${limit + 1}`;
  return rows.map((row) => row.id);
}

/** For each request, the verified drivers who have saved its route, other than its passenger. */
export async function driversOnRoutes(
  client: Client,
  requests: TripRequest[],
): Promise<(request: TripRequest) => string[]> {
  const origins = requests.map(({ originCity }) => originCity);
  const dests = requests.map(({ destCity }) => destCity);
  const ways = await client.$queryRaw<{ origin: string; dest: string; drivers: string[] }[]>`
    SELECT origin, dest, json_agg("driverId") AS drivers FROM (
      ${WAYS} WHERE (s."originCity", s."destCity")
        IN (SELECT * FROM unnest(${[...origins, ...dests]}::text[], ${[...dests, ...origins]}::text[]))
    ) w GROUP BY origin, dest`;
  return ({ originCity, destCity, passengerId }) => {
    const way = ways.find(({ origin, dest }) => origin === originCity && dest === destCity);
    return way?.drivers.filter((driverId) => driverId !== passengerId) ?? [];
  };
}
