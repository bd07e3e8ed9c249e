import {
  type CityIndex,
  HOUR_MS,
  multiplyMoney,
  type RequestMode,
  type requestsApi,
  VEHICLE_TYPES,
  type VehicleType,
} from '@sekka/contract';
import { startOfHour } from 'date-fns/startOfHour';
import type { z } from 'zod';
import { dayOf, formatAmount, toDate } from '../../../i18n/format';
import type { SearchParams } from '../../../navigation/routes';
import { chosenOf, readLink } from '../results/searchParams';

const USUAL_DEPARTURE = '09:00';
const USUAL_AUCTION_HOURS = '6';

export interface RequestValues {
  originCity: string;
  destCity: string;
  departAt: string;
  passengers: number;
  vehicleType: VehicleType | null;
  private: boolean;
  budget: string;
  notes: string;
  mode: RequestMode;
  auctionHours: string;
}

/** A search names a day, not a time. Today's leaves drivers an hour or two to answer. */
function departureOn(day: string, time: string, now: Date): string {
  const wanted = toDate(`${day}T${time}`).getTime();
  if (day !== dayOf(now)) return new Date(wanted).toISOString();
  const soonest = Math.min(+startOfHour(now) + 2 * HOUR_MS, +toDate(`${day}T23:59`));
  return new Date(Math.max(wanted, soonest)).toISOString();
}

/** The form as it opens, from the search that found nothing. */
export function valuesFromSearch(
  params: SearchParams | undefined,
  cities: CityIndex,
  now: Date,
): RequestValues {
  const { search } = readLink(params, cities);
  const { date, departFrom, maxPrice } = search;
  const passengers = Number(search.seats ?? 1);
  const whole = search.private === 'true';
  const [type, another] = chosenOf(VEHICLE_TYPES, search.type);
  return {
    originCity: search.origin ?? '',
    destCity: search.dest ?? '',
    departAt: date ? departureOn(date, departFrom ?? USUAL_DEPARTURE, now) : '',
    passengers,
    vehicleType: type && !another ? type : null,
    private: whole,
    // The search's limit is for one seat, or for the whole vehicle.
    budget: maxPrice ? formatAmount(multiplyMoney(maxPrice, whole ? 1 : passengers)) : '',
    notes: '',
    mode: 'quote',
    auctionHours: USUAL_AUCTION_HOURS,
  };
}

export function toRequestBody(values: RequestValues): z.input<typeof requestsApi.create.body> {
  return {
    ...values,
    budget: values.budget.trim() || null,
    auctionHours: values.mode === 'auction' ? values.auctionHours : null,
  };
}
