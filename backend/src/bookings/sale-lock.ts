import type { User as Account } from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import { columnList } from '../database/columns.js';
import type { Work } from '../database/database.js';
import { PREPARED } from '../database/postgres.js';
import { Prisma, type Trip } from '../generated/client.js';
import type { DriverFacts } from '../users/user.view.js';
import type { BookedVehicle } from './booking-row.js';

export interface LockedSale extends Trip {
  passenger: Pick<Account, 'idStatus'> & { deleted: boolean };
  driver: DriverFacts & Pick<Account, 'licenceExpiresOn'>;
  vehicle: BookedVehicle;
}

const TRIP_COLUMNS = columnList(Prisma.TripScalarFieldEnum, 't.');

// After a wait PostgreSQL reads only the locked rows again, so `seen` is as old as the vehicle.
const LOCK_SALE = `${PREPARED}
  SELECT ${TRIP_COLUMNS}, to_json(d) AS driver, to_json(v) AS vehicle,
    json_build_object('idStatus', p."idStatus", 'deleted', p."deletedAt" IS NOT NULL) AS passenger,
    seen.version <> t.version AS "editedMeanwhile"
  FROM trips t, users p, trips seen
  JOIN users d ON d.id = seen."driverId"
  JOIN vehicles v ON v.id = seen."vehicleId"
  WHERE t.id = $1::uuid AND seen.id = $1::uuid AND p.id = $2::uuid AND t.status <> 'draft'
  FOR KEY SHARE OF p, d FOR NO KEY UPDATE OF t`;

/** `holdAccount` for both sides, the trip's lock and its vehicle, in one round trip. */
export async function lockSale(
  work: Work,
  tripId: string,
  passengerId: string,
): Promise<LockedSale> {
  type Row = LockedSale & { editedMeanwhile: boolean };
  const [row] = await work.tx.$queryRawUnsafe<Row[]>(LOCK_SALE, tripId, passengerId);
  const trip = found(row);
  if (trip.passenger.deleted) throw new ApiError('unauthenticated');
  return trip.editedMeanwhile ? lockSale(work, tripId, passengerId) : trip;
}
