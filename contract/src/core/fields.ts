import { z } from 'zod';
import { latinDigits } from './digits.js';

export const LIMITS = {
  name: 80,
  note: 500,
  stops: 20,
  seats: 60,
  vehicles: 500,
  daysAhead: 366,
  page: 100,
  jsonBytes: 100 * 1024,
} as const;

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = DAY_MS / MINUTE_MS;

// Control characters and half surrogate pairs, which PostgreSQL cannot store.
const UNSTORABLE = /(?![\n\r\t])[\p{Cc}\p{Cs}]/u;

/** Trimmed text that may be empty; add `.min(1)` where it is required. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'bad_characters');
}

/** A whole number, sent as one or typed in any digits. */
export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().max(20)])
    .transform((value, context) => {
      const digits = latinDigits(String(value));
      if (/^-?\d+$/.test(digits)) return Number(digits);
      context.addIssue(digits === '' ? 'required' : 'not_whole_number');
      return z.NEVER;
    })
    .pipe(z.number().min(min).max(max));
}

/** The version of a trip or an offer that the caller has seen. Any other gets `terms_changed`. */
export const expectedVersion = wholeNumber(0, Number.MAX_SAFE_INTEGER).optional();

/** A query flag: `false` means the same as leaving it out. */
export const flag = z.union([z.boolean(), z.stringbool({ truthy: ['true'], falsy: ['false'] })]);

export const id = z.uuid().toLowerCase();

function inSupportedYears(iso: string): boolean {
  const year = Number(iso.slice(0, 4));
  return year >= 2000 && year <= 2100;
}

/** A calendar day, `YYYY-MM-DD`. */
export const day = z
  .string()
  .transform(latinDigits)
  .pipe(z.iso.date('bad_date').refine(inSupportedYears, 'bad_date'));

/** An instant coming in: ISO 8601 with a zone. */
export const instant = z
  .string()
  .min(1)
  .pipe(z.iso.datetime({ offset: true, error: 'bad_date' }).refine(inSupportedYears, 'bad_date'))
  .transform((iso) => new Date(iso));

/** An instant going out, in UTC. */
export const timestamp = z.iso.datetime();

export const pageQuery = z.object({
  limit: wholeNumber(1, LIMITS.page).default(20),
  cursor: z.string().max(300).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Why a departure cannot be set, if it cannot. */
export function departureProblem(
  departAt: Date,
  now: Date,
): 'departure_past' | 'departure_too_far' | null {
  const ahead = departAt.getTime() - now.getTime();
  if (ahead <= 0) return 'departure_past';
  return ahead > LIMITS.daysAhead * DAY_MS ? 'departure_too_far' : null;
}
