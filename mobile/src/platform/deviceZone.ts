import { getCalendars } from 'expo-localization';

/** The device's IANA zone, which the server reads dates and hours in. */
export const deviceZone = getCalendars()[0]?.timeZone ?? undefined;
