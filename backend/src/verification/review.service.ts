import { Injectable } from '@nestjs/common';
import {
  hasExpired,
  type IdentityDocument,
  type Page,
  type PageQuery,
  type WaitingDocument,
} from '@sekka/contract';
import { ApiError, found } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { pageByTime } from '../common/paging.js';
import { Database, type Work } from '../database/database.js';
import { PushChannel } from '../notifications/push-channel.js';
import { RegionService } from '../region/region.service.js';
import { presentDocument } from './document.view.js';
import { Dossiers } from './dossiers.js';

type Verdict = { reviewedBy: string } & (
  { status: 'approved'; reason?: never } | { status: 'rejected'; reason: string }
);

@Injectable()
export class ReviewService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly regions: RegionService,
    private readonly dossiers: Dossiers,
    private readonly push: PushChannel,
  ) {}

  async queue(reviewerId: string, query: PageQuery): Promise<Page<WaitingDocument>> {
    const { after, window, page } = pageByTime('createdAt', 'asc', query);
    const rows = await this.db.client.document.findMany({
      where: { status: 'pending', userId: { not: reviewerId }, ...after },
      include: { user: { select: { name: true } } },
      ...window,
    });
    return page(rows, (row) => ({ ...presentDocument(row), userName: row.user.name }));
  }

  decide(id: string, verdict: Verdict): Promise<IdentityDocument> {
    return this.db.transact(async (work) => {
      const { userId } = found(await work.tx.document.findUnique({ where: { id } }));
      if (userId === verdict.reviewedBy) throw new ApiError('own_document');
      return this.dossiers.change(work, userId, () => this.record(work, id, verdict));
    });
  }

  private async record(work: Work, id: string, verdict: Verdict): Promise<IdentityDocument> {
    // Read again: it may have been decided or replaced while this call waited for its turn.
    const document = presentDocument(found(await work.tx.document.findUnique({ where: { id } })));
    const { userId, kind, expiresOn } = document;
    if (document.status !== 'pending') throw new ApiError('already_decided');
    if (verdict.status === 'approved') {
      if (expiresOn && hasExpired(expiresOn, this.regions.dayOf(this.clock.now()))) {
        throw new ApiError('licence_expired');
      }
      await this.dossiers.discard(work, { userId, kind, status: 'approved' });
    }
    await work.tx.document.update({ where: { id }, data: verdict });
    await this.push.deliver(work, [
      {
        userId,
        kind: `document_${verdict.status}`,
        refType: 'document',
        refId: id,
        params: { document: kind, reason: verdict.reason },
      },
    ]);
    return { ...document, ...verdict };
  }
}
