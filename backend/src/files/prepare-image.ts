import { type ImageSize, LONGEST_SIDE } from '@sekka/contract';

export type PreparedImage = Record<ImageSize, Buffer>;

/** Upright JPEGs with no metadata. This is the slow step, so it comes before a transaction. */
export async function prepareImage(source: Buffer): Promise<PreparedImage> {
  // Loaded on first use: a server that only searches never pays for its memory.
  const { default: sharp } = await import('sharp');
  const within = (side: number, picture: Buffer): Promise<Buffer> =>
    // Cameras write harmless oddities, which would count as failures at the default level.
    sharp(picture, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  const full = await within(LONGEST_SIDE.full, source);
  return { full, thumb: await within(LONGEST_SIDE.thumb, full) };
}
