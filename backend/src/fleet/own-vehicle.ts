import type { OwnVehicle } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import type { Work } from '../database/database.js';
import type { Vehicle } from '../generated/client.js';
import { presentPublicVehicle } from '../trips/trip.view.js';

/** An active vehicle of that owner, held against every other writer until the transaction ends. */
export async function tryLockVehicle(
  { tx }: Work,
  ownerId: string,
  id: string,
): Promise<Vehicle | undefined> {
  const [vehicle] = await tx.$queryRaw<Vehicle[]>`
    SELECT * FROM vehicles
    WHERE id = ${id}::uuid AND "ownerId" = ${ownerId}::uuid AND active FOR NO KEY UPDATE`;
  return vehicle;
}

/** The same for a vehicle that a form names: any other is refused at `vehicleId`. */
export async function lockOwnVehicle(work: Work, ownerId: string, id: string): Promise<Vehicle> {
  const vehicle = await tryLockVehicle(work, ownerId, id);
  if (!vehicle) throw ApiError.atFields({ vehicleId: 'unknown_vehicle' });
  return vehicle;
}

export function presentOwnVehicle(vehicle: Vehicle): OwnVehicle {
  const { id, ownerId, plate, active } = vehicle;
  return { id, ownerId, plate, active, ...presentPublicVehicle(vehicle) };
}
