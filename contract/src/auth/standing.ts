import type { User } from './user.js';

type Standing = Pick<User, 'idStatus' | 'driverStatus' | 'licenceExpiresOn'>;

/** Booking and accepting an offer need it. */
export function mayBook(user: Pick<Standing, 'idStatus'>): boolean {
  return user.idStatus === 'verified';
}

/** Publishing and offering need both verifications, and a licence valid on the day of travel. */
export function mayDrive(user: Standing, travelDay: string): boolean {
  return (
    mayBook(user) && user.driverStatus === 'verified' && (user.licenceExpiresOn ?? '') >= travelDay
  );
}
