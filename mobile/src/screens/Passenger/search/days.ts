import { DAY_MS } from '@sekka/contract';

// Days are `YYYY-MM-DD` and months `YYYY-MM`. They are counted in UTC, where no clock changes.

const SATURDAY = 6;
const WEEK = 7;

export function daysAfter(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function monthsAfter(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

/** Whole weeks from Saturday, so the first and last may hold days of the neighbouring months. */
export function weeksOf(month: string): string[][] {
  const first = `${month}-01`;
  const weeks: string[][] = [];
  let start = daysAfter(first, -((new Date(first).getUTCDay() - SATURDAY + WEEK) % WEEK));
  for (; monthOf(start) <= month; start = daysAfter(start, WEEK)) {
    weeks.push(Array.from({ length: WEEK }, (_, index) => daysAfter(start, index)));
  }
  return weeks;
}
