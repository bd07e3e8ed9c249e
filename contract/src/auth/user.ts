import { z } from 'zod';
import { type Endpoint, id, LANGUAGES, LIMITS, text, timestamp } from '../core/index.js';

export const verificationStatus = z.enum(['none', 'pending', 'verified', 'rejected']);
export type VerificationStatus = z.infer<typeof verificationStatus>;

export const activeRole = z.enum(['passenger', 'driver']);
export type ActiveRole = z.infer<typeof activeRole>;

export const personName = text(LIMITS.name).min(1);

/** The signed-in person's own record. */
export const user = z.object({
  id: z.uuid(),
  phone: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  language: z.enum(LANGUAGES),
  roles: z.array(z.enum(['passenger', 'driver', 'reviewer'])),
  activeRole,
  idStatus: verificationStatus,
  driverStatus: verificationStatus,
  licenceExpiresOn: z.iso.date().nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

/** What strangers see of a driver: the first name only. */
export const publicDriver = z.object({
  id: z.uuid(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  verified: z.boolean(),
});
export type PublicDriver = z.infer<typeof publicDriver>;

export const meApi = {
  get: { method: 'GET', path: '/me', summary: 'Your account', access: 'member', reply: user },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, photo, language or active role',
    access: 'member',
    body: z
      .strictObject({
        name: personName,
        photoKey: id.nullable(),
        language: z.enum(LANGUAGES),
        activeRole,
      })
      .partial(),
    reply: user,
  },
  remove: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account, cancelling all that is still to come',
    access: 'member',
  },
} as const satisfies Record<string, Endpoint>;
