import {
  AMENITIES,
  type CityIndex,
  DAY_MINUTES,
  type DroppableFilter,
  type SearchInput,
  searchQuery,
  VEHICLE_TYPES,
} from '@sekka/contract';
import type { SearchParams } from '../../../navigation/routes';
import { deviceZone } from '../../../platform/deviceZone';

export type SearchField = keyof SearchParams;
/** Sets the given fields of the search, and removes those given as undefined. */
export type ChangeSearch = (change: SearchParams) => void;
/** The problem with each field of a link that cannot be used. */
export type LinkFaults = Partial<Record<SearchField, string>>;

const FILTER_FIELDS: Record<DroppableFilter, SearchField[]> = {
  type: ['type'],
  amenities: ['amenities'],
  window: ['departFrom', 'departTo'],
  maxPrice: ['maxPrice'],
  instant: ['instant'],
  all: ['type', 'amenities', 'departFrom', 'departTo', 'maxPrice', 'instant'],
};

const linkQuery = searchQuery.omit({ tz: true, limit: true, cursor: true });

export function without(fields: string[]): SearchParams {
  return Object.fromEntries(fields.map((field) => [field, undefined]));
}

export function withoutFilter(filter: DroppableFilter): SearchParams {
  return without(FILTER_FIELDS[filter]);
}

export function clockText(minutes: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function chosenOf<Value extends string>(all: readonly Value[], list = ''): Value[] {
  return all.filter((value) => list.split(',').includes(value));
}

function listOf(all: readonly string[], chosen: string[] = []): string | undefined {
  return all.filter((value) => chosen.includes(value)).join() || undefined;
}

export function toggled(
  all: readonly string[],
  list: string | undefined,
  value: string,
): string | undefined {
  const chosen = chosenOf(all, list);
  return listOf(
    all,
    chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value],
  );
}

export function windowParams(from: number, to: number): SearchParams {
  if (from === 0 && to === DAY_MINUTES) return withoutFilter('window');
  return { departFrom: clockText(from), departTo: clockText(to) };
}

function present(params: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => !!value));
}

/**
 * A link's values in one spelling, so that equal searches share a cache entry. Values that cannot
 * be used are left out and named in `faults`.
 */
export function readLink(
  params: SearchParams | undefined,
  cities: CityIndex,
): { search: SearchParams; faults: LinkFaults } {
  const given = present(params ?? {});
  const faults: LinkFaults = {};
  for (const { path, message } of linkQuery.safeParse(given).error?.issues ?? [])
    faults[path[0] as SearchField] = message;
  const query = linkQuery.parse({ ...given, ...without(Object.keys(faults)) });

  const cityAt = (end: 'origin' | 'dest'): string | undefined => {
    const name = query[end];
    if (name === undefined) return undefined;
    const resolution = cities.resolve(name);
    if ('city' in resolution) return resolution.city.id;
    faults[end] = resolution.problem;
    return undefined;
  };
  const [origin, dest] = [cityAt('origin'), cityAt('dest')];
  if (!given.origin && !given.dest) faults.origin = 'city_required';
  if (origin && origin === dest) faults.dest = 'same_city';

  const { departFrom = 0, departTo = DAY_MINUTES } = query;
  if (departFrom === departTo || departFrom - departTo === DAY_MINUTES)
    faults.departTo = 'empty_window';

  const search = present({
    origin,
    dest: faults.dest ? undefined : dest,
    date: query.date,
    seats: query.seats > 1 && String(query.seats),
    private: query.private && 'true',
    type: listOf(VEHICLE_TYPES, query.type),
    amenities: listOf(AMENITIES, query.amenities),
    ...(faults.departTo === 'empty_window' ? {} : windowParams(departFrom, departTo)),
    maxPrice: query.maxPrice,
    instant: query.instant && 'true',
    sort: query.sort !== 'departure' && query.sort,
  });
  return { search, faults };
}

/** Dates and hours are the device's, so its zone goes with every call. */
export function toQuery(search: SearchParams): SearchInput {
  return { ...search, tz: deviceZone } as SearchInput;
}

export function countFilters(search: SearchParams): number {
  const singles = [search.departFrom, search.maxPrice, search.instant].filter(Boolean);
  const listed = [
    ...chosenOf(VEHICLE_TYPES, search.type),
    ...chosenOf(AMENITIES, search.amenities),
  ];
  return singles.length + listed.length;
}

export interface SearchProps {
  search: SearchParams;
  onChange: ChangeSearch;
}
