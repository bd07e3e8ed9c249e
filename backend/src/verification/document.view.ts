import type { IdentityDocument } from '@sekka/contract';
import type { Document } from '../generated/client.js';

/** As its owner sees it, who is not told which reviewer decided. */
export function presentDocument(row: Document): IdentityDocument {
  return {
    id: row.id,
    userId: row.userId,
    kind: row.kind,
    fileKey: row.fileKey,
    expiresOn: row.expiresOn?.toISOString().slice(0, 10) ?? null,
    status: row.status,
    reason: row.reason,
    reviewedBy: null,
    createdAt: row.createdAt.toISOString(),
  };
}
