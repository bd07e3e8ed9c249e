import type { User as Account } from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import type { Work } from '../database/database.js';
import { PREPARED } from '../database/postgres.js';
import type { User } from '../generated/client.js';
import type { DriverFacts } from '../users/user.view.js';
import type { BookedVehicle } from './booking-row.js';

export interface SaleParties {
  /** The trip's, at the moment when the vehicle was read. */
  version: number;
  passenger: Pick<User, 'idStatus'> & { deletedAt: string | null };
  driver: DriverFacts & Pick<Account, 'licenceExpiresOn'>;
  vehicle: BookedVehicle;
}

const HOLD_PARTIES = `${PREPARED}
  SELECT t.version, to_json(p) AS passenger, to_json(d) AS driver, to_json(v) AS vehicle
  FROM trips t
  JOIN users d ON d.id = t."driverId"
  JOIN vehicles v ON v.id = t."vehicleId"
  JOIN users p ON p.id = $2::uuid
  WHERE t.id = $1::uuid AND t.status <> 'draft'
  FOR KEY SHARE OF p, d`;

/** `holdAccount` for both sides of a sale, which reads the vehicle in the same round trip. */
export async function holdParties(
  { tx }: Work,
  tripId: string,
  passengerId: string,
): Promise<SaleParties> {
  const [row] = await tx.$queryRawUnsafe<SaleParties[]>(HOLD_PARTIES, tripId, passengerId);
  const parties = found(row);
  if (parties.passenger.deletedAt !== null) throw new ApiError('unauthenticated');
  return parties;
}
