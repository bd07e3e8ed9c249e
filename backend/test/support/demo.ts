import { fileURLToPath } from 'node:url';

/** A region of three cities, whose sample marketplace is quick to make. */
export const SMALL_DEMO = {
  DEMO: '1',
  REGION_FILE: fileURLToPath(new URL('jordan.json', import.meta.url)),
};

/** Trips whose sold seats differ from their bookings, or whose vehicle is on another trip. */
export function inconsistentTrips(server) {
  return server.db.$queryRaw`
    SELECT id FROM trips t
    WHERE "seatsBooked" <> (
        SELECT coalesce(sum("seatsHeld"), 0) FROM bookings
        WHERE "tripId" = t.id AND status IN ('pending', 'confirmed', 'completed'))
      OR EXISTS (
        SELECT FROM trips o WHERE o."vehicleId" = t."vehicleId" AND o.id <> t.id
          AND o."departAt" < t."arriveAt" AND o."arriveAt" > t."departAt")`;
}
