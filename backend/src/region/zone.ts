import { TZDate, tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@sekka/contract';

/** The IANA name of a zone in its usual letter case, or null when there is no such zone. */
export function canonicalZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch (error) {
    if ((error as Error).name === 'RangeError') return null;
    throw error;
  }
}

/** Minutes that a zone's clock is ahead of UTC at an instant. */
export function offsetAt(zone: string, at: Date): number {
  return tzOffset(zone, at);
}

/** The calendar day, `YYYY-MM-DD`, on which an instant falls in a zone. */
export function dayIn(zone: string, at: Date): string {
  return new Date(at.getTime() + offsetAt(zone, at) * MINUTE_MS).toISOString().slice(0, 10);
}

/** The instant at which a zone's clocks show `minutes` past midnight on a day. */
export function instantIn(zone: string, day: string, minutes: number): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, date, 0, minutes, zone).getTime());
}
