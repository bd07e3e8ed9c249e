import { DAY_MS, distanceKm, HOUR_MS } from '@sekka/contract';
import type { Work } from '../database/database.js';
import type { RegionService } from '../region/region.service.js';

interface Journey {
  originCity: string;
  destCity: string;
  departAt: Date;
  /** A request, and so a booked offer, names none. */
  arriveAt?: Date;
}

const FASTEST_KM_PER_HOUR = 100;

/** Where no arrival is named, no ride is quicker than the straight line at speed. */
function endOf(
  { originCity, destCity, departAt, arriveAt }: Journey,
  regions: RegionService,
): Date {
  if (arriveAt) return arriveAt;
  const km = distanceKm(regions.city('originCity', originCity), regions.city('destCity', destCity));
  return new Date(departAt.getTime() + (km / FASTEST_KM_PER_HOUR) * HOUR_MS);
}

/** Whether a locked vehicle is on another trip, or on a booked offer, during the journey. */
export async function isVehicleBusy(
  { tx }: Work,
  regions: RegionService,
  vehicleId: string,
  journey: Journey,
  ownTripId?: string,
): Promise<boolean> {
  const start = journey.departAt;
  const end = endOf(journey, regions);
  const trip = await tx.trip.findFirst({
    where: {
      vehicleId,
      id: { not: ownTripId },
      status: { in: ['published', 'full', 'departed'] },
      arriveAt: { gt: start },
      departAt: { lt: end },
    },
    select: { id: true },
  });
  if (trip) return true;
  const rides = await tx.booking.findMany({
    where: {
      offer: { vehicleId },
      status: 'confirmed',
      departAt: { gt: new Date(start.getTime() - DAY_MS), lt: end },
    },
    select: { originCity: true, destCity: true, departAt: true },
  });
  return rides.some((ride) => endOf(ride, regions) > start);
}
