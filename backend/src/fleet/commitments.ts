import type { Work } from '../database/database.js';

/** The most seats that a coming trip, an active offer or its booking needs; 0 when there is none. */
export async function seatsPromised({ tx }: Work, vehicleId: string, now: Date): Promise<number> {
  const trips = await tx.trip.aggregate({
    where: {
      vehicleId,
      status: { in: ['published', 'full'] },
      // Implied by the departure, but it is the arrival that the index holds.
      arriveAt: { gt: now },
      departAt: { gt: now },
    },
    _max: { seatsOffered: true },
  });
  const [offers] = await tx.$queryRaw<{ party: number | null }[]>`
    SELECT max(r.passengers) AS party
    FROM offers o
    JOIN trip_requests r ON r.id = o."requestId"
    LEFT JOIN bookings b ON b."offerId" = o.id
    WHERE o."vehicleId" = ${vehicleId}::uuid
      AND (o.status = 'active' AND r.status = 'open' AND r."expiresAt" > ${now}
        OR b.status = 'confirmed' AND b."departAt" > ${now})`;
  return Math.max(trips._max.seatsOffered ?? 0, offers?.party ?? 0);
}
