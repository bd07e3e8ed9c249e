import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '@sekka/contract';

/** From this instant (epoch milliseconds) on, a zone's clock is `offset` minutes ahead of UTC. */
export interface ClockStep {
  from: number;
  offset: number;
}

// Intl is too slow to ask on each call. Only real zones get in, which bounds both maps.
const zoneNames = new Map<string, string>();
const stepsByZone = new Map<string, Map<number, ClockStep[]>>();

/** The IANA name of a zone in its usual letter case, or null when there is no such zone. */
export function canonicalZone(name: string): string | null {
  // Newer runtimes would also take a bare offset, such as +02:17.
  if (!/^[a-z][\w/+-]*$/i.test(name)) return null;
  const key = name.toLowerCase();
  try {
    const zone =
      zoneNames.get(key) ??
      new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    zoneNames.set(key, zone);
    return zone;
  } catch (error) {
    if ((error as Error).name === 'RangeError') return null;
    throw error;
  }
}

function findSteps(zone: string, year: number): ClockStep[] {
  const stepAt = (from: number): ClockStep => ({ from, offset: tzOffset(zone, new Date(from)) });
  let last = stepAt(Date.UTC(year, 0));
  const steps = [last];
  for (let day = last.from; day < Date.UTC(year + 1, 0); day += DAY_MS) {
    let [before, after] = [day, stepAt(day + DAY_MS)];
    if (after.offset === last.offset) continue;
    while (after.from - before > 1) {
      const middle = stepAt(Math.floor((before + after.from) / 2));
      if (middle.offset === last.offset) before = middle.from;
      else after = middle;
    }
    steps.push((last = after));
  }
  return steps;
}

function stepsInYear(zone: string, year: number): ClockStep[] {
  let years = stepsByZone.get(zone);
  if (!years) stepsByZone.set(zone, (years = new Map()));
  let steps = years.get(year);
  if (!steps) years.set(year, (steps = findSteps(zone, year)));
  return steps;
}

/** A zone's offsets in order, over the whole years in which two instants fall. */
export function clockSteps(zone: string, from: number, to: number): ClockStep[] {
  const steps: ClockStep[] = [];
  const lastYear = new Date(to).getUTCFullYear();
  for (let year = new Date(from).getUTCFullYear(); year <= lastYear; year += 1) {
    steps.push(...stepsInYear(zone, year));
  }
  return steps;
}

/** Minutes that a zone's clock is ahead of UTC at an instant. */
export function offsetAt(zone: string, at: Date): number {
  const ms = at.getTime();
  return stepsInYear(zone, at.getUTCFullYear()).findLast(({ from }) => from <= ms)?.offset ?? NaN;
}

/** `YYYY-MM-DD` in UTC, which is how a `date` column is read. */
export function utcDay(at: Date): string {
  return at.toISOString().slice(0, 10);
}

/** The calendar day, `YYYY-MM-DD`, on which an instant falls in a zone. */
export function dayIn(zone: string, at: Date): string {
  return utcDay(new Date(at.getTime() + offsetAt(zone, at) * MINUTE_MS));
}

/** Days since 1970, in which the calendar is plain arithmetic whatever the clocks do. */
export function dayNumber(day: string): number {
  return Date.parse(day) / DAY_MS;
}

export function dayOfNumber(number: number): string {
  return utcDay(new Date(number * DAY_MS));
}

/** The first instant of a numbered day in a zone, also where midnight is skipped or repeated. */
export function startOfDay(zone: string, number: number): number {
  const midnight = number * DAY_MS;
  const steps = clockSteps(zone, midnight - DAY_MS, midnight + DAY_MS);
  const starts = steps.map(({ from, offset }, index) => {
    const start = Math.max(from, midnight - offset * MINUTE_MS);
    return start < (steps[index + 1]?.from ?? Infinity) ? start : Infinity;
  });
  return Math.min(...starts);
}

/** The instant at which a zone's clocks show `minutes` past midnight on a day. */
export function instantIn(zone: string, day: string, minutes: number): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, date, 0, minutes, zone).getTime());
}
