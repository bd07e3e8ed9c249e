import { mayBook, mayDrive } from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import { columnList } from '../database/columns.js';
import type { Work } from '../database/database.js';
import { PREPARED } from '../database/postgres.js';
import { Prisma, type User } from '../generated/client.js';
import { licenceDay } from './user.view.js';

const USER_COLUMNS = columnList(Prisma.UserScalarFieldEnum);
const HOLD_USER = `${PREPARED}
  SELECT ${USER_COLUMNS} FROM users WHERE id = $1::uuid AND "deletedAt" IS NULL FOR KEY SHARE`;

/**
 * The caller's account, which cannot be deleted until the transaction ends. A write that adds
 * something of theirs starts here, so that a deletion either sees it or has already refused it.
 */
export async function holdAccount({ tx }: Work, userId: string): Promise<User> {
  const [user] = await tx.$queryRawUnsafe<User[]>(HOLD_USER, userId);
  if (!user) throw new ApiError('unauthenticated');
  return user;
}

/** The caller's session, which cannot end until the transaction does. It follows `holdAccount`. */
export async function holdSession({ tx }: Work, sessionId: string): Promise<void> {
  const held = await tx.$queryRaw<unknown[]>`
    SELECT id FROM sessions WHERE id = ${sessionId}::uuid FOR KEY SHARE`;
  if (held.length === 0) throw new ApiError('unauthenticated');
}

export function requireMayBook(user: User): void {
  if (!mayBook(user)) throw new ApiError('verification_required');
}

export function requireMayDrive(user: User, travelDay: string): void {
  if (!mayDrive({ ...user, licenceExpiresOn: licenceDay(user) }, travelDay)) {
    throw new ApiError('verification_required');
  }
}
