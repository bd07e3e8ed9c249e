import { z } from 'zod';
import {
  day,
  type Endpoint,
  LIMITS,
  pageOf,
  pageQuery,
  problem,
  text,
  timestamp,
} from '../core/index.js';

export const verificationProblems = {
  licence_expired: problem(422, 'This licence has expired', 'هذه الرخصة منتهية الصلاحية'),
  already_decided: problem(
    409,
    'This document has already been decided',
    'تمت مراجعة هذا المستند بالفعل',
  ),
  own_document: problem(
    403,
    'Another reviewer must decide your documents',
    'يجب أن يراجع مستنداتك مراجع آخر',
  ),
};

export const documentKind = z.enum(['id_front', 'id_back', 'licence']);
export type DocumentKind = z.infer<typeof documentKind>;

export const identityDocument = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  kind: documentKind,
  fileKey: z.uuid(),
  expiresOn: z.iso.date().nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  /** Shown only to reviewers. */
  reviewedBy: z.uuid().nullable(),
  createdAt: timestamp,
});
export type IdentityDocument = z.infer<typeof identityDocument>;

/** With the name on the account, which the reviewer holds against the picture. */
export const waitingDocument = identityDocument.extend({ userName: z.string() });
export type WaitingDocument = z.infer<typeof waitingDocument>;

/** A licence is good to the end of its last day. */
export function hasExpired(expiresOn: string, today: string): boolean {
  return expiresOn < today;
}

const submission = z
  .object({
    kind: documentKind,
    // A form sends an empty field where JSON would leave it out.
    expiresOn: z
      .string()
      .optional()
      .transform((typed) => typed?.trim() || undefined)
      .pipe(day.optional()),
  })
  .refine(({ kind, expiresOn }) => kind !== 'licence' || expiresOn !== undefined, {
    path: ['expiresOn'],
    error: 'required',
  })
  .refine(({ kind, expiresOn }) => kind === 'licence' || expiresOn === undefined, {
    path: ['expiresOn'],
    error: 'unknown_field',
  });

export const documentsApi = {
  list: {
    method: 'GET',
    path: '/documents',
    summary: 'Your documents, newest first: of each kind, the approved one and any sent since',
    access: 'member',
    query: pageQuery,
    reply: pageOf(identityDocument),
  },
  submit: {
    method: 'POST',
    path: '/documents',
    summary: 'Send a document for review, in place of one of its kind that is not approved',
    access: 'member',
    status: 201,
    body: submission,
    multipart: true,
    reply: identityDocument,
  },
} as const satisfies Record<string, Endpoint>;

export const reviewApi = {
  queue: {
    method: 'GET',
    path: '/review/queue',
    summary: "Other people's waiting documents, oldest first",
    access: 'reviewer',
    query: pageQuery,
    reply: pageOf(waitingDocument),
  },
  approve: {
    method: 'POST',
    path: '/review/documents/:id/approve',
    summary: 'Approve a waiting document',
    access: 'reviewer',
    reply: identityDocument,
  },
  reject: {
    method: 'POST',
    path: '/review/documents/:id/reject',
    summary: 'Reject a waiting document, with a reason that its owner will read',
    access: 'reviewer',
    body: z.object({ reason: text(LIMITS.note).min(1) }),
    reply: identityDocument,
  },
} as const satisfies Record<string, Endpoint>;
