import { Injectable } from '@nestjs/common';
import { IMAGE_SIZES, type ImageSize } from '@sekka/contract';
import { Clock } from '../common/clock.js';
import type { Work } from '../database/database.js';
import type { StoredFile } from '../generated/client.js';
import { FileStorage } from './file-storage.js';

const LONGEST_SIDE: Record<ImageSize, number> = { full: 2000, thumb: 480 };

export type PreparedImage = Record<ImageSize, Buffer>;

@Injectable()
export class Images {
  constructor(
    private readonly storage: FileStorage,
    private readonly clock: Clock,
  ) {}

  /** Upright JPEGs with no metadata. This is the slow step, so it comes before a transaction. */
  async prepare(source: Buffer): Promise<PreparedImage> {
    // Loaded on first use: a server that only searches never pays for its memory.
    const { default: sharp } = await import('sharp');
    const within = (side: number): Promise<Buffer> =>
      sharp(source, { autoOrient: true })
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 85 })
        .toBuffer();
    const [full, thumb] = await Promise.all([
      within(LONGEST_SIDE.full),
      within(LONGEST_SIDE.thumb),
    ]);
    return { full, thumb };
  }

  /** Gives the new key. The bytes are on disk before the commit, so no record lacks its file. */
  async store(
    { tx }: Work,
    image: PreparedImage,
    about: Pick<StoredFile, 'ownerId' | 'purpose'>,
  ): Promise<string> {
    const { key } = await tx.storedFile.create({ data: { ...about, createdAt: this.clock.now() } });
    await Promise.all(
      IMAGE_SIZES.map((size) => this.storage.write(nameOf(key, size), image[size])),
    );
    return key;
  }

  read(key: string, size: ImageSize): Promise<Buffer | null> {
    return this.storage.read(nameOf(key, size));
  }
}

function nameOf(key: string, size: ImageSize): string {
  return `${key}.${size}.jpg`;
}
