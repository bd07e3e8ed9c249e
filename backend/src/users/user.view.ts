import type { PublicDriver, User } from '@sekka/contract';
import type { User as UserRow } from '../generated/client.js';
import { utcDay } from '../region/zone.js';

type Rated = Pick<UserRow, 'ratingSum' | 'ratingCount'>;
export type DriverFacts = Rated &
  Pick<UserRow, 'id' | 'name' | 'photoKey' | 'idStatus' | 'driverStatus'>;

function photoUrl(key: string | null): string | null {
  return key === null ? null : `/api/files/${key}`;
}

function ratingAvg({ ratingSum, ratingCount }: Rated): number | null {
  return ratingCount === 0 ? null : Math.round((ratingSum / ratingCount) * 10) / 10;
}

/** "Abd" and "Abu" are only the first half of a name. */
export function firstName(name: string): string {
  return /^(?:(?:عبد|[أا]بو|abd(?:\s+[ae]l)?|abd[eu]l|abo?u)\s+)?\S*/i.exec(name)?.[0] ?? '';
}

export function licenceDay(user: UserRow): string | null {
  return user.licenceExpiresOn && utcDay(user.licenceExpiresOn);
}

export function presentUser(user: UserRow, isReviewer: boolean): User {
  const roles: User['roles'] = ['passenger'];
  if (user.isDriver) roles.push('driver');
  if (isReviewer) roles.push('reviewer');
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    photoUrl: photoUrl(user.photoKey),
    language: user.language,
    roles,
    activeRole: user.activeRole,
    idStatus: user.idStatus,
    driverStatus: user.driverStatus,
    licenceExpiresOn: licenceDay(user),
    ratingAvg: ratingAvg(user),
    ratingCount: user.ratingCount,
    createdAt: user.createdAt.toISOString(),
  };
}

export function presentDriver(driver: DriverFacts): PublicDriver {
  return {
    id: driver.id,
    name: firstName(driver.name),
    photoUrl: photoUrl(driver.photoKey),
    ratingAvg: ratingAvg(driver),
    ratingCount: driver.ratingCount,
    verified: driver.idStatus === 'verified' && driver.driverStatus === 'verified',
  };
}
