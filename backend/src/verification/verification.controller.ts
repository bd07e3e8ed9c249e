import { Body, Controller, Query, UploadedFile } from '@nestjs/common';
import {
  type BodyOf,
  documentsApi,
  type IdentityDocument,
  type Page,
  type PageQuery,
  reviewApi,
  type WaitingDocument,
} from '@sekka/contract';
import { type Caller, CurrentCaller } from '../auth/caller.js';
import { IdParam, Route } from '../common/route.js';
import { TakesImage } from '../files/takes-image.js';
import type { Upload } from '../files/upload-check.js';
import { DocumentsService } from './documents.service.js';
import { ReviewService } from './review.service.js';

@Controller()
export class VerificationController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly review: ReviewService,
  ) {}

  @Route(documentsApi.list)
  list(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: documentsApi.list.query }) query: PageQuery,
  ): Promise<Page<IdentityDocument>> {
    return this.documents.list(user.id, query);
  }

  @Route(documentsApi.submit)
  @TakesImage('kind', 'expiresOn')
  submit(
    @CurrentCaller() { user }: Caller,
    @Body({ schema: documentsApi.submit.body }) body: BodyOf<typeof documentsApi.submit>,
    @UploadedFile() file: Upload,
  ): Promise<IdentityDocument> {
    return this.documents.submit(user.id, body, file);
  }

  @Route(reviewApi.queue)
  queue(
    @CurrentCaller() { user }: Caller,
    @Query({ schema: reviewApi.queue.query }) query: PageQuery,
  ): Promise<Page<WaitingDocument>> {
    return this.review.queue(user.id, query);
  }

  @Route(reviewApi.approve)
  approve(@CurrentCaller() { user }: Caller, @IdParam() id: string): Promise<IdentityDocument> {
    return this.review.decide(id, { reviewedBy: user.id, status: 'approved' });
  }

  @Route(reviewApi.reject)
  reject(
    @CurrentCaller() { user }: Caller,
    @IdParam() id: string,
    @Body({ schema: reviewApi.reject.body }) { reason }: BodyOf<typeof reviewApi.reject>,
  ): Promise<IdentityDocument> {
    return this.review.decide(id, { reviewedBy: user.id, status: 'rejected', reason });
  }
}
