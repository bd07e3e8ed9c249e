import type { Work } from '../database/database.js';

/** Rewrites the search rows of these trips. A trip that cannot be booked is left with none. */
export async function rebuildSearchRows({ tx }: Work, tripIds: string[]): Promise<void> {
  await tx.$executeRaw`DELETE FROM trip_legs WHERE "tripId" = ANY(${tripIds}::uuid[])`;
  await tx.$executeRaw`
    INSERT INTO trip_legs ("tripId", "fromCity", "toCity", "boardAt", "alightAt", "departAt",
      estimated, "fromStart", "toEnd", "seatsLeft", "seatPrice", "wholePrice", "vehicleType",
      amenities, "instantBook")
    SELECT t.id, route.cities[a], route.cities[b], route.times[a], route.times[b], t."departAt",
      route.estimated[a] OR route.estimated[b], a = 1, b = cardinality(route.cities),
      t."seatsOffered" - t."seatsBooked", t."seatPrice",
      CASE WHEN t."seatsBooked" = 0 THEN t."wholePrice" END, v.type, v.amenities, t."instantBook"
    FROM trips t
    JOIN vehicles v ON v.id = t."vehicleId"
    JOIN users u ON u.id = t."driverId"
    CROSS JOIN LATERAL (
      SELECT t."originCity" || t.stops || t."destCity" AS cities,
        t."departAt" || t."stopTimes" || t."arriveAt" AS times,
        false || t."stopEstimated" || false AS estimated
    ) route
    CROSS JOIN generate_series(1, cardinality(route.cities) - 1) a
    CROSS JOIN generate_series(a + 1, cardinality(route.cities)) b
    WHERE t.id = ANY(${tripIds}::uuid[]) AND t.status = 'published'
      AND u."idStatus" = 'verified' AND u."driverStatus" = 'verified'
      AND u."licenceExpiresOn" >= t."travelDay"`;
}
