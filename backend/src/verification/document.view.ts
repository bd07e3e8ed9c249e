import type { IdentityDocument } from '@sekka/contract';
import type { Document } from '../generated/client.js';
import { utcDay } from '../region/zone.js';

/** As its owner sees it, who is not told which reviewer decided. */
export function presentDocument(row: Document): IdentityDocument {
  return {
    id: row.id,
    userId: row.userId,
    kind: row.kind,
    fileKey: row.fileKey,
    expiresOn: row.expiresOn && utcDay(row.expiresOn),
    status: row.status,
    reason: row.reason,
    reviewedBy: null,
    createdAt: row.createdAt.toISOString(),
  };
}
