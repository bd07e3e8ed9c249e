import { z } from 'zod';
import {
  day,
  flag,
  latinDigits,
  LIMITS,
  pageQuery,
  price,
  problem,
  wholeNumber,
} from '../core/index.js';
import { cityInput } from '../region/index.js';
import { AMENITIES, VEHICLE_TYPES } from '../trips/index.js';

export const searchProblems = {
  city_required: problem(
    422,
    'Choose where from, where to, or both',
    'اختر مدينة المغادرة أو الوصول أو كلتيهما',
  ),
  empty_window: problem(
    422,
    'The window must end at a different time than it starts',
    'يجب أن يختلف وقت النهاية عن وقت البداية',
  ),
  not_on_route: problem(
    422,
    'The trip does not pass these cities in this order',
    'الرحلة لا تمر بهذه المدن بهذا الترتيب',
  ),
};

export const SORTS = ['departure', 'price', 'duration'] as const;
export type Sort = (typeof SORTS)[number];

export const DEPARTURE_BANDS = {
  night: { departFrom: '00:00', departTo: '06:00' },
  morning: { departFrom: '06:00', departTo: '12:00' },
  afternoon: { departFrom: '12:00', departTo: '18:00' },
  evening: { departFrom: '18:00', departTo: '24:00' },
} as const;
export type DepartureBand = keyof typeof DEPARTURE_BANDS;

export const MAX_CALENDAR_DAYS = 62;
export const NEARBY_KM = 60;

function commaList<const Value extends string>(
  values: readonly [Value, ...Value[]],
): z.ZodType<Value[], string> {
  return z
    .string()
    .max(100)
    .transform((list) => [...new Set(list.split(',').map((each) => each.trim().toLowerCase()))])
    .pipe(z.array(z.enum(values)));
}

/** `HH:mm`, as minutes after midnight. `24:00` is the end of the day. */
export const clockTime = z
  .string()
  .transform(latinDigits)
  .pipe(z.string().regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, 'bad_time'))
  .transform((time) => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2)));

/** Where a party rides. It also picks the leg and the total on one trip. */
export const rideQuery = z.object({
  origin: cityInput.optional(),
  dest: cityInput.optional(),
  seats: wholeNumber(1, LIMITS.seats).default(1),
  private: flag.default(false),
});

export const filterQuery = rideQuery.extend({
  tz: z.string().max(64).optional(),
  type: commaList(VEHICLE_TYPES).optional(),
  amenities: commaList(AMENITIES).optional(),
  departFrom: clockTime.optional(),
  departTo: clockTime.optional(),
  maxPrice: price.optional(),
  instant: flag.default(false),
});

export const datedQuery = filterQuery.extend({ date: day.optional() });

export const searchQuery = datedQuery.extend({
  sort: z.enum(SORTS).default('departure'),
  ...pageQuery.shape,
});
export type SearchQuery = z.output<typeof searchQuery>;
export type SearchInput = z.input<typeof searchQuery>;

export const calendarQuery = filterQuery.extend({
  from: day.optional(),
  days: wholeNumber(1, MAX_CALENDAR_DAYS).default(14),
});
