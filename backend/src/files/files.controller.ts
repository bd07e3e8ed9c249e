import { Controller, Query, Res, StreamableFile, UploadedFile } from '@nestjs/common';
import { filesApi, type QueryOf, type ReplyOf } from '@sekka/contract';
import type { Response } from 'express';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { ApiError, found } from '../common/api-error.js';
import { IdParam, Route } from '../common/route.js';
import { Database } from '../database/database.js';
import { Images } from './images.js';
import { TakesImage } from './takes-image.js';
import { readUpload, type Upload } from './upload-check.js';

// A key's picture never changes, but a deleted account's must leave the caches, so only a day.
const PHOTO_CACHING = 'public, max-age=86400, immutable';

@Controller()
export class FilesController {
  constructor(
    private readonly db: Database,
    private readonly images: Images,
  ) {}

  @Route(filesApi.upload)
  @TakesImage()
  async upload(
    @CurrentCaller() { user }: Caller,
    @UploadedFile() file: Upload,
  ): Promise<ReplyOf<typeof filesApi.upload>> {
    const about = { ownerId: user.id, purpose: 'photo' } as const;
    return this.images.receive(await readUpload(file), about, async (_, fileKey) => ({ fileKey }));
  }

  @Route(filesApi.read)
  async read(
    @IdParam('key') key: string,
    @Query({ schema: filesApi.read.query }) { size }: QueryOf<typeof filesApi.read>,
    @CurrentCaller() caller: Caller | null,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    response.setHeader('Cache-Control', 'no-store');
    const file = found(await this.db.client.storedFile.findUnique({ where: { key } }));
    const isPublic = file.purpose === 'photo';
    if (!isPublic && caller?.user.id !== file.ownerId && !caller?.isReviewer) {
      throw new ApiError('not_found');
    }
    const bytes = found(await this.images.read(key, size));
    if (isPublic) response.setHeader('Cache-Control', PHOTO_CACHING);
    return new StreamableFile(bytes, { type: 'image/jpeg' });
  }
}
