import { DAY_MS, distanceKm, HOUR_MS } from '@sekka/contract';
import type { Work } from '../database/database.js';
import { isVehicleBusy } from '../fleet/commitments.js';
import type { TripRequest } from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';

type Ride = Pick<TripRequest, 'originCity' | 'destCity' | 'departAt'>;

const FASTEST_KM_PER_HOUR = 100;

/** A request names no arrival, but no ride is quicker than the straight line at speed. */
function earliestArrival({ originCity, destCity, departAt }: Ride, regions: RegionService): Date {
  const km = distanceKm(regions.city('originCity', originCity), regions.city('destCity', destCity));
  return new Date(departAt.getTime() + (km / FASTEST_KM_PER_HOUR) * HOUR_MS);
}

/** Whether a locked vehicle has a trip or another booked offer during the ride. */
export async function isBusyFor(
  work: Work,
  vehicleId: string,
  ride: Ride,
  regions: RegionService,
): Promise<boolean> {
  const { departAt } = ride;
  const journey = { vehicleId, departAt, arriveAt: earliestArrival(ride, regions) };
  if (await isVehicleBusy(work, journey, undefined)) return true;
  const dayBefore = new Date(departAt.getTime() - DAY_MS);
  const earlier = await work.tx.booking.findMany({
    where: {
      offer: { vehicleId },
      status: 'confirmed',
      departAt: { gt: dayBefore, lte: departAt },
    },
  });
  return earlier.some((booking) => earliestArrival(booking, regions) > departAt);
}
