import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  type BodyOf,
  type fleetApi,
  LIMITS,
  type OwnVehicle,
  type Page,
  type PageQuery,
  type VehicleDetails,
} from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Database, type Work } from '../database/database.js';
import { Images } from '../files/images.js';
import type { Offer, Vehicle } from '../generated/client.js';
import { Events } from '../realtime/events.js';
import { TripWriter } from '../trips/trip-writer.js';
import { holdAccount } from '../users/standing.js';
import { seatsPromised } from './commitments.js';
import { presentOwnVehicle, tryLockVehicle } from './own-vehicle.js';
import { idOfForm, takeTurn } from './repeats.js';

@Injectable()
export class FleetService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly images: Images,
    private readonly trips: TripWriter,
  ) {}

  async list(ownerId: string, query: PageQuery): Promise<Page<OwnVehicle>> {
    const { after, window, page } = pageByTime('createdAt', 'desc', query);
    const where = { ownerId, active: true, ...after };
    return page(await this.db.client.vehicle.findMany({ where, ...window }), presentOwnVehicle);
  }

  async get(ownerId: string, id: string): Promise<Vehicle> {
    return found(await this.db.client.vehicle.findUnique({ where: { id, ownerId, active: true } }));
  }

  add(ownerId: string, { formKey, ...details }: BodyOf<typeof fleetApi.create>): Promise<Vehicle> {
    return this.db.transact(async (work) => {
      await holdAccount(work, ownerId);
      await takeTurn(work, `vehicles of ${ownerId}`);
      const id = idOfForm(ownerId, formKey);
      if (id && (await work.tx.vehicle.count({ where: { id } }))) {
        return this.revise(work, ownerId, id, details);
      }
      if ((await work.tx.vehicle.count({ where: { ownerId, active: true } })) >= LIMITS.vehicles) {
        throw new ApiError(`too_many_vehicles:${LIMITS.vehicles}`);
      }
      await this.check(work, ownerId, details, []);
      const createdAt = this.clock.now();
      return work.tx.vehicle.create({ data: { ...details, id, ownerId, createdAt } });
    });
  }

  change(ownerId: string, id: string, changes: Partial<VehicleDetails>): Promise<Vehicle> {
    return this.db.transact(async (work) => {
      await holdAccount(work, ownerId);
      return this.revise(work, ownerId, id, changes);
    });
  }

  /** The row stays, as past trips and offers show it. */
  remove(ownerId: string, id: string): Promise<void> {
    return this.db.transact(async (work) => {
      found(await tryLockVehicle(work, ownerId, id));
      if (await seatsPromised(work, id, this.clock.now())) throw new ApiError('vehicle_in_use');
      await work.tx.vehicle.update({ where: { id }, data: { active: false } });
    });
  }

  private async revise(
    work: Work,
    ownerId: string,
    id: string,
    changes: Partial<VehicleDetails>,
  ): Promise<Vehicle> {
    const vehicle = found(await tryLockVehicle(work, ownerId, id));
    if (isDeepStrictEqual({ ...vehicle }, { ...vehicle, ...changes })) return vehicle;
    await this.check(work, ownerId, changes, vehicle.photoKeys);
    if (changes.seats !== undefined && changes.seats < vehicle.seats) {
      const promised = await seatsPromised(work, id, this.clock.now());
      if (changes.seats < promised) {
        throw ApiError.atFields({ seats: `seats_promised:${promised}` });
      }
    }
    const revised = await work.tx.vehicle.update({ where: { id }, data: changes });
    const dropped = vehicle.photoKeys.filter((key) => !revised.photoKeys.includes(key));
    await this.images.release(work, dropped);
    await this.renewOffers(work, id);
    await this.trips.vehicleChanged(work, id);
    return revised;
  }

  /** The vehicle is a term of its offers, so nobody accepts one without seeing the change. */
  private async renewOffers(work: Work, vehicleId: string): Promise<void> {
    const offers = await work.tx.$queryRaw<Pick<Offer, 'requestId' | 'passengerId'>[]>`
      UPDATE offers SET version = version + 1, "updatedAt" = ${this.clock.now()}
      WHERE id IN (SELECT id FROM offers WHERE "vehicleId" = ${vehicleId}::uuid AND status = 'active'
        ORDER BY id FOR NO KEY UPDATE)
      RETURNING "requestId", "passengerId"`;
    for (const { requestId, passengerId } of offers) {
      this.events.toUser(work, passengerId, { type: 'request.updated', requestId });
    }
  }

  private async check(
    work: Work,
    ownerId: string,
    { year, photoKeys = [] }: Partial<VehicleDetails>,
    keptPhotos: string[],
  ): Promise<void> {
    // Next year's models go on sale this year.
    const newest = this.clock.now().getUTCFullYear() + 1;
    if (year !== undefined && year > newest) {
      throw ApiError.atFields({ year: `too_high:${newest}` });
    }
    const added = photoKeys.filter((key) => !keptPhotos.includes(key));
    await this.images.requirePhotos(work, ownerId, added, 'photoKeys');
  }
}
