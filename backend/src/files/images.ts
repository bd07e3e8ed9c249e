import { Injectable } from '@nestjs/common';
import { DAY_MS, id, IMAGE_SIZES, type ImageSize } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database, type Work } from '../database/database.js';
import type { StoredFile } from '../generated/client.js';
import { holdAccount } from '../users/standing.js';
import { FileStorage } from './file-storage.js';
import { type PreparedImage, prepareImage } from './prepare-image.js';

const UNUSED_KEPT_MS = DAY_MS;
export const ERASE_BATCH = 100;

type About = Pick<StoredFile, 'ownerId' | 'purpose'>;

@Injectable()
export class Images {
  constructor(
    private readonly db: Database,
    private readonly storage: FileStorage,
    private readonly clock: Clock,
  ) {}

  /** For the server's own drawings. What a person sends goes through `readUpload`. */
  prepare(source: Buffer): Promise<PreparedImage> {
    return prepareImage(source);
  }

  /** Stores one of the server's own drawings as part of a larger change, and gives its key. */
  async store(work: Work, image: PreparedImage, about: About): Promise<string> {
    const key = await this.record(work, about);
    await this.write(key, image);
    return key;
  }

  /**
   * Stores an upload, with `use` in the same transaction as its bytes. The record is committed
   * first, so that after a failure or a crash the sweep still knows of the bytes.
   */
  async receive<Result>(
    image: PreparedImage,
    about: About,
    use: (work: Work, key: string) => Promise<Result>,
  ): Promise<Result> {
    const key = await this.db.transact((work) => this.record(work, about));
    return this.db.transact(async (work) => {
      await holdAccount(work, about.ownerId);
      await this.write(key, image);
      return use(work, key);
    });
  }

  read(key: string, size: ImageSize): Promise<Buffer | null> {
    return this.storage.read(nameOf(key, size));
  }

  /** 422 at `field` unless every key is a photo of this person's. Holds them against the sweep. */
  async requirePhotos({ tx }: Work, ownerId: string, keys: string[], field: string): Promise<void> {
    // A key is kept as text beside a vehicle, so only its exact spelling will do.
    const wellFormed = keys.filter((key) => id.safeParse(key).data === key);
    const held = await tx.$queryRaw<unknown[]>`
      SELECT key FROM files
      WHERE key = ANY(${wellFormed}::uuid[]) AND "ownerId" = ${ownerId}::uuid AND purpose = 'photo'
      FOR KEY SHARE`;
    if (held.length < new Set(keys).size) throw ApiError.atFields({ [field]: 'unknown_photo' });
  }

  /** For files that a record no longer names: the next sweep erases those that nothing else uses. */
  async release({ tx }: Work, keys: string[]): Promise<void> {
    await tx.storedFile.updateMany({
      where: { key: { in: keys } },
      data: { sweepAt: this.clock.now() },
    });
  }

  /** Safe to repeat. The person's documents must have been removed first. */
  async eraseOwnedBy(ownerId: string): Promise<void> {
    const eraseBatch = async (work: Work): Promise<boolean> => {
      const rows = await work.tx.$queryRaw<{ key: string }[]>`
        SELECT key FROM files WHERE "ownerId" = ${ownerId}::uuid
        ORDER BY key LIMIT ${ERASE_BATCH} FOR UPDATE`;
      await this.erase(
        work,
        rows.map(({ key }) => key),
      );
      return rows.length > 0;
    };
    while (await this.db.transact(eraseBatch));
  }

  /** The bytes go before the commit, so a failure leaves a record by which to try again. */
  async erase({ tx }: Work, keys: string[]): Promise<void> {
    await tx.storedFile.deleteMany({ where: { key: { in: keys } } });
    const names = keys.flatMap((key) => IMAGE_SIZES.map((size) => nameOf(key, size)));
    await Promise.all(names.map((name) => this.storage.remove(name)));
  }

  private async record({ tx }: Work, about: About): Promise<string> {
    const createdAt = this.clock.now();
    const sweepAt = new Date(createdAt.getTime() + UNUSED_KEPT_MS);
    const { key } = await tx.storedFile.create({ data: { ...about, createdAt, sweepAt } });
    return key;
  }

  private async write(key: string, image: PreparedImage): Promise<void> {
    await Promise.all(
      IMAGE_SIZES.map((size) => this.storage.write(nameOf(key, size), image[size])),
    );
  }
}

function nameOf(key: string, size: ImageSize): string {
  return `${key}.${size}.jpg`;
}
