import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Work } from '../database/database.js';
import { Sweeper } from '../sweep/sweeper.js';
import { ERASE_BATCH, Images } from './images.js';

/** Looks at each file once, when it falls due, so files that are in use cost later sweeps nothing. */
@Injectable()
export class UnusedFiles implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly images: Images,
    private readonly sweeper: Sweeper,
  ) {}

  onModuleInit(): void {
    this.sweeper.add('erase unused files', (now) =>
      this.db.transact((work) => this.sweep(work, now)),
    );
  }

  private async sweep(work: Work, now: Date): Promise<boolean> {
    // FOR UPDATE passes over a photo that `requirePhotos` holds.
    const due = await work.tx.$queryRaw<{ key: string }[]>`
      SELECT key FROM files WHERE "sweepAt" <= ${now}
      ORDER BY "sweepAt" LIMIT ${ERASE_BATCH} FOR UPDATE SKIP LOCKED`;
    if (due.length === 0) return false;
    const keys = due.map(({ key }) => key);
    // A statement of its own, which sees every use that was committed before the locks were won.
    const used = await work.tx.$queryRaw<{ key: string }[]>`
      UPDATE files f SET "sweepAt" = NULL
      WHERE key = ANY(${keys}::uuid[]) AND (
        EXISTS (SELECT FROM documents WHERE "fileKey" = f.key)
        OR EXISTS (SELECT FROM users WHERE id = f."ownerId" AND "photoKey" = f.key)
        OR EXISTS (
          SELECT FROM vehicles WHERE "ownerId" = f."ownerId" AND f.key::text = ANY("photoKeys"))
        OR EXISTS (
          SELECT FROM bookings
          WHERE "driverId" = f."ownerId" AND jsonb_exists(vehicle -> 'photoKeys', f.key::text)))
      RETURNING key`;
    const kept = new Set(used.map(({ key }) => key));
    await this.images.erase(
      work,
      keys.filter((key) => !kept.has(key)),
    );
    return due.length === ERASE_BATCH;
  }
}
