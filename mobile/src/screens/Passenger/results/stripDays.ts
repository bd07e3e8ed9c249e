import { DAY_MS } from '@sekka/contract';
import { daysAfter } from '../search/days';

const STRIP_DAYS = 28;
const MOVES_BY = 21;
const DAYS_BEFORE_CHOSEN = 3;

/** Four weeks from today. For a later choice it moves on in steps, so that most taps leave it still. */
export function stripDays(today: string, chosen = today): string[] {
  const ahead = (Date.parse(chosen) - Date.parse(today)) / DAY_MS;
  const skipped = Math.floor(Math.max(0, ahead - DAYS_BEFORE_CHOSEN) / MOVES_BY) * MOVES_BY;
  return Array.from({ length: STRIP_DAYS }, (_, index) => daysAfter(today, skipped + index));
}
