import { Injectable } from '@nestjs/common';
import { isUpToDriver } from '@sekka/contract';
import { Sessions } from '../auth/sessions.js';
import { BookingWriter } from '../bookings/booking-writer.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import { Images } from '../files/images.js';
import type { Prisma } from '../generated/client.js';
import { TripCancellation } from '../publishing/trip-cancellation.js';
import { RequestClosing } from '../requests/request-closing.js';
import { Sweeper } from '../sweep/sweeper.js';
import { TripWriter } from '../trips/trip-writer.js';
import { statusAt } from '../trips/trip.view.js';
import { eraseTraces } from './erasure.js';

const TRIPS_AT_ONCE = 200;

const NOBODY = {
  phone: null,
  name: '',
  photoKey: null,
  language: 'en',
  isDriver: false,
  activeRole: 'passenger',
  idStatus: 'none',
  driverStatus: 'none',
  licenceExpiresOn: null,
} as const satisfies Prisma.UserUpdateInput;

/** Waits out every write that holds the account, or that is adding a row which names it. */
async function seize({ tx }: Work, userId: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM users WHERE id = ${userId}::uuid FOR UPDATE`;
}

@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sessions: Sessions,
    private readonly requests: RequestClosing,
    private readonly trips: TripWriter,
    private readonly cancellation: TripCancellation,
    private readonly bookings: BookingWriter,
    private readonly images: Images,
    sweeper: Sweeper,
  ) {
    sweeper.add('finish deletions', async () => {
      await this.finishAll();
      return false;
    });
  }

  /** Once the account is emptied its tokens are void and it can add nothing, whatever follows. */
  async remove(userId: string): Promise<void> {
    await this.db.transact(async (work) => {
      await seize(work, userId);
      await work.tx.user.updateMany({
        where: { id: userId, deletedAt: null },
        data: { ...NOBODY, deletedAt: this.clock.now(), erasing: true },
      });
      // Under the same lock, or a reviewer's decision could verify the emptied account.
      await work.tx.document.deleteMany({ where: { userId } });
    });
    await this.finish(userId);
  }

  /**
   * Each step can be repeated, and is a transaction of its own, so none holds locks out of order.
   * Until its offers and trips are closed others can still book them, so those go before bookings.
   */
  private async finish(userId: string): Promise<void> {
    await this.db.transact((work) => this.sessions.end(work, { userId }));
    await this.db.transact((work) => this.requests.closeAllOf(work, userId));
    await this.cancelTrips(userId);
    await this.db.transact((work) => this.bookings.cancelAllOf(work, userId));
    await eraseTraces(this.db, userId);
    await this.images.eraseOwnedBy(userId);
    await this.db.transact(async (work) => {
      await seize(work, userId);
      await work.tx.notification.deleteMany({ where: { userId } });
      await work.tx.user.update({ where: { id: userId }, data: { erasing: false } });
    });
  }

  /** In batches, since a large operator's would outlast one transaction's time limit. */
  private async cancelTrips(driverId: string): Promise<void> {
    const unfinished = await this.db.client.trip.findMany({
      where: { driverId, status: { in: ['draft', 'published', 'full'] } },
      orderBy: { departAt: 'asc' },
      select: { id: true },
    });
    for (let first = 0; first < unfinished.length; first += TRIPS_AT_ONCE) {
      const ids = unfinished.slice(first, first + TRIPS_AT_ONCE).map(({ id }) => id);
      await this.db.transact(async (work) => {
        await this.trips.lockAll(work, ids);
        const trips = await work.tx.trip.findMany({ where: { id: { in: ids } } });
        const now = this.clock.now();
        await this.cancellation.cancel(
          work,
          trips.filter((trip) => isUpToDriver(statusAt(trip, now))),
        );
      });
    }
  }

  /** What a crash or an outage left half done. One that fails holds up no other. */
  private async finishAll(): Promise<void> {
    const left = await this.db.client.user.findMany({ where: { erasing: true } });
    const failures: unknown[] = [];
    for (const { id } of left) await this.finish(id).catch((error) => failures.push(error));
    if (failures.length > 0) throw new AggregateError(failures, 'A deletion did not finish');
  }
}
