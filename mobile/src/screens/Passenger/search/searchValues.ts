import { type CityIndex, day, LIMITS, rideQuery } from '@sekka/contract';
import type { SearchParams } from '../../../navigation/routes';
import { daysAfter } from './days';

export function lastTravelDay(today: string): string {
  return daysAfter(today, LIMITS.daysAhead);
}

/** A date that has passed, or that nobody can travel on, becomes today. */
export function usableDate(date: string | undefined, today: string): string | undefined {
  if (!date) return undefined;
  const read = day.safeParse(date).data;
  return read && read >= today && read <= lastTravelDay(today) ? read : today;
}

/** Makes a stored or linked search fit for the form: known city ids, a usable date, no defaults. */
export function tidySearch(search: SearchParams, cities: CityIndex, today: string): SearchParams {
  const cityId = (name: string | undefined): string | undefined => {
    const resolution = name ? cities.resolve(name) : undefined;
    return resolution && 'city' in resolution ? resolution.city.id : undefined;
  };
  const [origin, dest] = [cityId(search.origin), cityId(search.dest)];
  const seats = rideQuery.shape.seats.safeParse(search.seats).data ?? 1;
  const tidied: SearchParams = {
    ...search,
    origin,
    dest: dest === origin ? undefined : dest,
    date: usableDate(search.date, today),
    seats: seats === 1 ? undefined : String(seats),
    private: rideQuery.shape.private.safeParse(search.private).data ? 'true' : undefined,
  };
  return Object.fromEntries(Object.entries(tidied).filter(([, value]) => value !== undefined));
}

export function swapEnds(search: SearchParams): SearchParams {
  return { ...search, origin: search.dest, dest: search.origin };
}

/** Choosing the other end's city turns the route round. */
export function withCity(search: SearchParams, end: 'origin' | 'dest', id: string): SearchParams {
  const turned = swapEnds(search);
  return turned[end] === id ? turned : { ...search, [end]: id };
}

/** A limit on a seat's price says nothing about a whole vehicle's, so it goes with the change. */
export function withWholeVehicle(search: SearchParams, whole: boolean): SearchParams {
  if (whole === (search.private === 'true')) return search;
  return { ...search, private: whole ? 'true' : undefined, maxPrice: undefined };
}
