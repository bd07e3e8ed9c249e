import { Injectable } from '@nestjs/common';
import type { DashboardCounts, OwnTrip, Page, publishingApi, QueryOf } from '@sekka/contract';
import { found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Database } from '../database/database.js';
import type { Trip } from '../generated/client.js';
import { RegionService } from '../region/region.service.js';
import { dayIn, dayNumber, startOfDay } from '../region/zone.js';
import { countMatchingRequests } from '../requests/matching.js';
import { readZone } from '../search/criteria.js';
import { presentOwnTrip } from './own-trip.view.js';

/** What drivers read of their own work. */
@Injectable()
export class DriverTripsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
  ) {}

  async list(driverId: string, query: QueryOf<typeof publishingApi.list>): Promise<Page<OwnTrip>> {
    const { start } = this.today(query.tz);
    const periods = { fromToday: { gte: start }, earlier: { lt: start }, any: undefined };
    const direction = query.period === 'fromToday' ? 'asc' : 'desc';
    const { after, window, page } = pageByTime('departAt', direction, query);
    const trips = await this.db.client.trip.findMany({
      where: { driverId, departAt: periods[query.period ?? 'any'], AND: after },
      ...window,
    });
    return page(trips, await this.presenterOf(trips));
  }

  async get(driverId: string, id: string): Promise<OwnTrip> {
    return this.present(found(await this.db.client.trip.findUnique({ where: { id, driverId } })));
  }

  async present(trip: Trip): Promise<OwnTrip> {
    return (await this.presenterOf([trip]))(trip);
  }

  async dashboard(driverId: string, tz: string | undefined): Promise<DashboardCounts> {
    const { client } = this.db;
    const now = this.clock.now();
    const { start, end } = this.today(tz);
    const [todayTrips, [{ pendingBookings }], requests] = await Promise.all([
      client.trip.count({
        where: {
          driverId,
          departAt: { gte: start, lt: end },
          status: { notIn: ['draft', 'cancelled'] },
        },
      }),
      // In SQL, since Prisma's way of sending a status rules out the index of pending bookings.
      client.$queryRaw<[{ pendingBookings: number }]>`
        SELECT count(*)::int AS "pendingBookings" FROM bookings
        WHERE "driverId" = ${driverId}::uuid AND status = 'pending'
          AND "dueAt" > ${now} AND "boardAt" > ${now}`,
      countMatchingRequests(client, driverId, now),
    ]);
    return { todayTrips, pendingBookings, ...requests };
  }

  private async presenterOf(trips: Trip[]): Promise<(trip: Trip) => OwnTrip> {
    const { client } = this.db;
    const now = this.clock.now();
    const booked = trips.filter(({ seatsBooked }) => seatsBooked > 0).map(({ id }) => id);
    const [vehicles, pending] = await Promise.all([
      client.vehicle.findMany({ where: { id: { in: trips.map(({ vehicleId }) => vehicleId) } } }),
      booked.length === 0
        ? []
        : client.booking.groupBy({
            by: ['tripId'],
            where: { tripId: { in: booked }, status: 'pending', dueAt: { gt: now } },
            _count: true,
          }),
    ]);
    return (trip) => {
      const vehicle = found(vehicles.find(({ id }) => id === trip.vehicleId));
      const pendingBookings = pending.find(({ tripId }) => tripId === trip.id)?._count ?? 0;
      return presentOwnTrip({ ...trip, vehicle, pendingBookings }, now, this.regions);
    };
  }

  private today(tz: string | undefined): { start: Date; end: Date } {
    const zone = readZone({ tz }, this.regions);
    const day = dayNumber(dayIn(zone, this.clock.now()));
    return { start: new Date(startOfDay(zone, day)), end: new Date(startOfDay(zone, day + 1)) };
  }
}
