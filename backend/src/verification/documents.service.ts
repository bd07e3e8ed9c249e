import { Injectable } from '@nestjs/common';
import {
  type BodyOf,
  type documentsApi,
  hasExpired,
  type IdentityDocument,
  type Page,
  type PageQuery,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Database } from '../database/database.js';
import { Images } from '../files/images.js';
import { readUpload, type Upload } from '../files/upload-check.js';
import { RegionService } from '../region/region.service.js';
import { presentDocument } from './document.view.js';
import { Dossiers } from './dossiers.js';

@Injectable()
export class DocumentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly images: Images,
    private readonly dossiers: Dossiers,
  ) {}

  async list(userId: string, query: PageQuery): Promise<Page<IdentityDocument>> {
    const { after, window, page } = pageByTime('createdAt', 'desc', query);
    const rows = await this.db.client.document.findMany({ where: { userId, ...after }, ...window });
    return page(rows, presentDocument);
  }

  /** A replacement has a new id, so no reviewer can approve a picture that they have not seen. */
  async submit(
    userId: string,
    { kind, expiresOn }: BodyOf<typeof documentsApi.submit>,
    file: Upload,
  ): Promise<IdentityDocument> {
    const createdAt = this.clock.now();
    if (expiresOn && hasExpired(expiresOn, this.regions.dayOf(createdAt))) {
      throw ApiError.atFields({ expiresOn: 'licence_expired' });
    }
    const data = { userId, kind, createdAt, expiresOn: expiresOn ? new Date(expiresOn) : null };
    const about = { ownerId: userId, purpose: 'document' } as const;
    return this.images.receive(await readUpload(file), about, (work, fileKey) =>
      this.dossiers.change(work, userId, async () => {
        await this.dossiers.discard(work, { userId, kind, status: { not: 'approved' } });
        return presentDocument(await work.tx.document.create({ data: { ...data, fileKey } }));
      }),
    );
  }
}
