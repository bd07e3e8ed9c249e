import { IMAGE_LIMITS } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { type PreparedImage, prepareImage } from './prepare-image.js';

/** What `@UploadedFile()` gives: nothing, for a form without a file. */
export type Upload = { buffer: Buffer } | undefined;

const JPEG_AND_PNG = ['ffd8ff', '89504e470d0a1a0a'];

function damaged(): never {
  throw ApiError.atFields({ file: 'damaged_image' });
}

/** Judges an upload by its first bytes, so that no other format ever reaches a decoder. */
export async function readUpload(file: Upload): Promise<PreparedImage> {
  if (!file) throw ApiError.atFields({ file: 'required' });
  const opening = file.buffer.toString('hex', 0, 8);
  if (!JPEG_AND_PNG.some((signature) => opening.startsWith(signature))) {
    throw ApiError.atFields({ file: 'not_an_image' });
  }
  const { default: sharp } = await import('sharp');
  // Only the header is read here.
  const { width, height } = await sharp(file.buffer, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(damaged);
  if (width * height > IMAGE_LIMITS.pixels) {
    const message = `A photo can have at most ${IMAGE_LIMITS.pixels / 1e6} megapixels`;
    throw new ApiError('too_large', { message });
  }
  return prepareImage(file.buffer).catch(damaged);
}
