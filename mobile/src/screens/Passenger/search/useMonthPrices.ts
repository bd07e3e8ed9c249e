import { type CalendarDay, compareMoney, searchApi } from '@sekka/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../api/queries';
import type { SearchParams } from '../../../navigation/routes';
import { deviceZone } from '../../../platform/deviceZone';

export interface MonthPrices {
  /** Null while the search has no city to price. */
  query: UseQueryResult<unknown> | null;
  /** A day is missing until its price is known. */
  byDay: Map<string, CalendarDay>;
  hasTrips: boolean;
  /** The lowest price, unless every day has it. */
  cheapest: string | undefined;
}

/** `days` are consecutive. */
export function useMonthPrices(search: SearchParams, days: string[]): MonthPrices {
  const filters = { ...search, date: undefined, sort: undefined, tz: deviceZone };
  const enabled = Boolean(search.origin ?? search.dest);
  const query = useApiQuery(
    searchApi.calendar,
    { query: { ...filters, from: days[0], days: days.length } },
    { enabled },
  );
  const known = query.data?.days ?? [];
  const prices = known.flatMap(({ minPrice }) => minPrice ?? []).sort(compareMoney);
  return {
    query: enabled ? query : null,
    byDay: new Map(known.map((day) => [day.date, day])),
    hasTrips: prices.length > 0,
    cheapest: prices[0] === prices[prices.length - 1] ? undefined : prices[0],
  };
}
