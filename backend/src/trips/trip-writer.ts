import { Injectable } from '@nestjs/common';
import type { TripStatus } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import { columnList } from '../database/columns.js';
import type { Work } from '../database/database.js';
import { PREPARED } from '../database/postgres.js';
import { Prisma, type Trip } from '../generated/client.js';
import { Events } from '../realtime/events.js';
import { RegionService } from '../region/region.service.js';
import {
  addSearchRows,
  freeSeats,
  type HeldSeats,
  rebuildSearchRows,
  retireTrips,
  saveSeats,
  type TripState,
} from './search-rows.js';
import { completeTimes } from './timetable.js';

/** What a driver sets. Cities are ids; a stop's time is null where it is to be estimated. */
export interface TripTerms {
  vehicleId: string;
  originCity: string;
  destCity: string;
  stops: string[];
  stopTimes: (Date | null)[];
  departAt: Date;
  arriveAt: Date;
  seatsOffered: number;
  seatPrice: string;
  wholePrice: string | null;
  instantBook: boolean;
  meetingPoint: string | null;
}

export interface NewTrip extends TripTerms {
  id?: string;
  driverId: string;
  status: 'draft' | 'published';
  /** For a trip that is stored together with its bookings. */
  seatsBooked?: number;
}

type Schedule = Pick<Trip, 'stopTimes' | 'stopEstimated' | 'travelDay'>;

const TRIP_COLUMNS = columnList(Prisma.TripScalarFieldEnum);
const LOCK_TRIP = `${PREPARED}
  SELECT ${TRIP_COLUMNS} FROM trips WHERE id = $1::uuid FOR NO KEY UPDATE`;

/**
 * Every change to a trip goes through here, which keeps the search rows true in the same
 * transaction and tells the trip's watchers. Callers check the rules.
 */
@Injectable()
export class TripWriter {
  constructor(
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly events: Events,
  ) {}

  async create(work: Work, trips: NewTrip[]): Promise<Trip[]> {
    const createdAt = this.clock.now();
    // A change to the driver or vehicle cannot see these trips yet, so it must wait or be awaited.
    await work.tx.$executeRaw`
      SELECT FROM users u JOIN vehicles v ON v."ownerId" = u.id
      WHERE v.id = ANY(${trips.map(({ vehicleId }) => vehicleId)}::uuid[]) FOR SHARE`;
    const created = await work.tx.trip.createManyAndReturn({
      data: trips.map((trip) => ({ ...trip, ...this.schedule(trip), createdAt })),
    });
    await addSearchRows(work, idsOf(created));
    return created;
  }

  /** The trip, held against every other writer until the transaction ends. */
  async lock({ tx }: Work, id: string): Promise<Trip | null> {
    const [trip] = await tx.$queryRawUnsafe<Trip[]>(LOCK_TRIP, id);
    return trip ?? null;
  }

  async lockAll({ tx }: Work, ids: string[]): Promise<void> {
    await tx.$executeRaw`
      SELECT FROM trips WHERE id = ANY(${ids}::uuid[]) ORDER BY id FOR NO KEY UPDATE`;
  }

  changeTerms(work: Work, id: string, terms: TripTerms): Promise<Trip[]> {
    return this.change(work, [id], {
      ...terms,
      ...this.schedule(terms),
      version: { increment: 1 },
    });
  }

  setStatus(work: Work, ids: string[], status: TripStatus): Promise<Trip[]> {
    return this.change(work, ids, { status });
  }

  /** `setStatus` for the sweep's batches of locked trips, which reads back only what is announced. */
  async retire(
    work: Work,
    trips: { id: string }[],
    status: 'departed' | 'completed',
  ): Promise<void> {
    if (trips.length === 0) return;
    for (const trip of await retireTrips(work, idsOf(trips), status)) this.announce(work, trip);
  }

  /** Takes seats of a locked trip, or gives them back, filling or reopening it. */
  async moveSeats(work: Work, trip: Trip, taken: number): Promise<Trip[]> {
    const seatsBooked = trip.seatsBooked + taken;
    const onSale = trip.status === 'published' || trip.status === 'full';
    const status = seatsBooked === trip.seatsOffered ? 'full' : 'published';
    const moved: Trip = { ...trip, seatsBooked, status: onSale ? status : trip.status };
    await saveSeats(work, moved);
    this.announce(work, moved);
    return [moved];
  }

  /** Gives seats back to any number of locked trips, reopening the full ones. */
  async releaseSeats(work: Work, held: HeldSeats[]): Promise<void> {
    if (held.length === 0) return;
    for (const trip of await freeSeats(work, held)) this.announce(work, trip);
  }

  /** After a change to a vehicle, which is one of the terms of its coming trips. */
  async vehicleChanged(work: Work, vehicleId: string): Promise<void> {
    const ids = await this.lockComing(work, { vehicleId });
    await this.change(work, ids, { version: { increment: 1 } });
  }

  /** After a change to a driver's verification or licence, which decide what can be found. */
  async driverChanged(work: Work, driverId: string): Promise<void> {
    await rebuildSearchRows(work, await this.lockComing(work, { driverId }));
  }

  private async lockComing(work: Work, where: Prisma.TripWhereInput): Promise<string[]> {
    // Drafts too, as one may be being published at this moment.
    const status = { in: ['draft', 'published', 'full'] satisfies TripStatus[] };
    const ids = idsOf(
      await work.tx.trip.findMany({ where: { ...where, status }, select: { id: true } }),
    );
    await this.lockAll(work, ids);
    return ids;
  }

  private async change(
    work: Work,
    ids: string[],
    data: Prisma.TripUncheckedUpdateManyInput,
  ): Promise<Trip[]> {
    const changed = await work.tx.trip.updateManyAndReturn({ where: { id: { in: ids } }, data });
    await rebuildSearchRows(work, ids);
    for (const trip of changed) this.announce(work, trip);
    return changed;
  }

  private announce(work: Work, trip: TripState): void {
    if (trip.status === 'draft') return;
    this.events.toTripWatchers(work, trip.id, {
      type: 'trip.updated',
      tripId: trip.id,
      trip: {
        status: trip.status,
        version: trip.version,
        seatsOffered: trip.seatsOffered,
        seatsLeft: trip.seatsOffered - trip.seatsBooked,
        seatPrice: trip.seatPrice.toFixed(2),
        wholePrice: trip.wholePrice?.toFixed(2) ?? null,
      },
    });
  }

  private schedule(terms: TripTerms): Schedule {
    const route = [terms.originCity, ...terms.stops, terms.destCity];
    const given = terms.stops.map((_, index) => terms.stopTimes[index] ?? null);
    const times = completeTimes(
      route.map((city) => this.regions.city('stops', city)),
      [terms.departAt, ...given, terms.arriveAt],
    );
    return {
      stopTimes: times.slice(1, -1),
      stopEstimated: given.map((time) => time === null),
      travelDay: new Date(this.regions.dayOf(terms.departAt)),
    };
  }
}

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
