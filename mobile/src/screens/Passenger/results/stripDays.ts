import { type CalendarDay, compareMoney, DAY_MS } from '@sekka/contract';
import { daysAfter } from '../search/days';

const STRIP_DAYS = 28;
const MOVES_BY = 21;
const DAYS_AROUND = 3;

/** Four weeks from today. For a later choice it moves on in steps, so that most taps leave it still. */
export function stripDays(today: string, chosen = today): string[] {
  const ahead = (Date.parse(chosen) - Date.parse(today)) / DAY_MS;
  const skipped = Math.floor(Math.max(0, ahead - DAYS_AROUND) / MOVES_BY) * MOVES_BY;
  return Array.from({ length: STRIP_DAYS }, (_, index) => daysAfter(today, skipped + index));
}

/** The cheapest of the days in view around the chosen one. Where all cost the same, none is. */
export function cheapestDays(days: CalendarDay[], chosen: string | undefined): string[] {
  const near = days.filter(
    ({ date }) =>
      !chosen || Math.abs(Date.parse(date) - Date.parse(chosen)) <= DAYS_AROUND * DAY_MS,
  );
  const prices = near.flatMap(({ minPrice }) => minPrice ?? []).sort(compareMoney);
  if (prices[0] === prices[prices.length - 1]) return [];
  return near.filter(({ minPrice }) => minPrice === prices[0]).map(({ date }) => date);
}
