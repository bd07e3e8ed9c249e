import { z } from 'zod';
import { money, pageOf } from '../core/index.js';
import { AMENITIES, tripCard, VEHICLE_TYPES } from '../trips/index.js';

/** How many trips, and the lowest of the prices that `maxPrice` filters on. */
export const tally = z.object({ count: z.number(), minPrice: money.nullable() });
export type Tally = z.infer<typeof tally>;

/** Each facet is counted with every filter applied but its own. */
export const facets = z.object({
  types: z.record(z.enum(VEHICLE_TYPES), tally),
  bands: z.record(z.enum(['night', 'morning', 'afternoon', 'evening']), z.number()),
  /** Trips that would remain with this amenity added to those already asked for. */
  amenities: z.record(z.enum(AMENITIES), z.number()),
  instant: z.number(),
  /** A histogram in equal steps. A bar holds prices above the bar before it, up to `upTo`. */
  prices: z
    .object({
      min: money,
      max: money,
      bars: z.array(z.object({ upTo: money, count: z.number() })),
    })
    .nullable(),
});
export type Facets = z.infer<typeof facets>;

/** Over all results, not only the page. `shortestMinutes` counts no estimated leg. */
export const extremes = z.object({
  minPrice: money.nullable(),
  maxPrice: money.nullable(),
  shortestMinutes: z.number().nullable(),
});
export type Extremes = z.infer<typeof extremes>;

export const DROPPABLE_FILTERS = [
  'type',
  'amenities',
  'window',
  'maxPrice',
  'instant',
  'all',
] as const;
export type DroppableFilter = (typeof DROPPABLE_FILTERS)[number];

const found = { count: z.number(), minPrice: money };

export const nearbyAlternative = z.object({
  kind: z.literal('city'),
  end: z.enum(['origin', 'dest']),
  city: z.string(),
  km: z.number(),
  ...found,
});
export type NearbyAlternative = z.infer<typeof nearbyAlternative>;

/** One change to a search that gives it trips. */
export const alternative = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('filter'), drop: z.enum(DROPPABLE_FILTERS), ...found }),
  z.object({ kind: z.literal('date'), date: z.iso.date(), ...found }),
  nearbyAlternative,
  z.object({ kind: z.literal('bookingType'), private: z.boolean(), ...found }),
]);
export type Alternative = z.infer<typeof alternative>;

export const searchResults = pageOf(tripCard).extend({
  total: z.number(),
  facets,
  extremes,
  /** Only when `total` is 0. */
  alternatives: z.array(alternative).optional(),
});
export type SearchResults = z.infer<typeof searchResults>;

export const calendarDay = tally.extend({ date: z.iso.date() });
export type CalendarDay = z.infer<typeof calendarDay>;

export const popularRoute = z.object({ origin: z.string(), dest: z.string(), ...found });
export type PopularRoute = z.infer<typeof popularRoute>;
