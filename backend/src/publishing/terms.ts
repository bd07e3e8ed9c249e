import {
  type BodyOf,
  DAY_MS,
  departureProblem,
  MAX_TRIP_DAYS,
  type ProblemTag,
  type publishingApi,
} from '@sekka/contract';
import { ApiError } from '../common/api-error.js';
import type { Trip, Vehicle } from '../generated/client.js';
import type { RegionService } from '../region/region.service.js';
import type { TripTerms } from '../trips/trip-writer.js';

export type TermChanges = Omit<BodyOf<typeof publishingApi.update>, 'draft'>;

type Refusals = Record<string, ProblemTag>;

/** What a new trip has where its driver says nothing. */
export const USUAL_TERMS = {
  stops: [],
  stopTimes: [],
  wholePrice: null,
  instantBook: false,
  meetingPoint: null,
} satisfies Partial<TripTerms>;

export function termsOf(trip: Trip): TripTerms {
  return {
    vehicleId: trip.vehicleId,
    originCity: trip.originCity,
    destCity: trip.destCity,
    stops: trip.stops,
    stopTimes: trip.stopTimes.map((time, stop) => (trip.stopEstimated[stop] ? null : time)),
    departAt: trip.departAt,
    arriveAt: trip.arriveAt,
    seatsOffered: trip.seatsOffered,
    seatPrice: trip.seatPrice.toFixed(2),
    wholePrice: trip.wholePrice?.toFixed(2) ?? null,
    instantBook: trip.instantBook,
    meetingPoint: trip.meetingPoint,
  };
}

/** The changes laid over a trip's terms, with every city as its id. A stop that stays keeps its time. */
export function mergeTerms(
  current: TripTerms,
  changes: TermChanges,
  regions: RegionService,
): TripTerms {
  const merged = { ...current, ...changes };
  const stops = merged.stops.map((typed, stop) => regions.city(`stops.${stop}`, typed).id);
  const stopTimes =
    changes.stopTimes ??
    stops.map((city) => current.stopTimes[current.stops.indexOf(city)] ?? null);
  return { ...merged, ...regions.route(merged), stops, stopTimes };
}

function stopRefusals(terms: TripTerms): Refusals {
  const refusals: Refusals = {};
  const visited = new Set([terms.originCity, terms.destCity]);
  let lastTime = terms.departAt;
  terms.stops.forEach((city, stop) => {
    if (visited.has(city)) refusals[`stops.${stop}`] = 'repeated_city';
    visited.add(city);
    const time = terms.stopTimes[stop];
    if (!time) return;
    if (time > lastTime && time < terms.arriveAt) lastTime = time;
    else refusals[`stopTimes.${stop}`] = 'stop_time_order';
  });
  if (terms.stopTimes.length !== terms.stops.length) refusals.stopTimes = 'stop_times_count';
  return refusals;
}

/** Refuses every field at fault at once, so that the driver mends them in one go. */
export function requireSoundTerms(terms: TripTerms, vehicle: Vehicle, now: Date): void {
  const refusals: Refusals = {};
  const departure = departureProblem(terms.departAt, now);
  if (departure) refusals.departAt = departure;
  const lengthMs = terms.arriveAt.getTime() - terms.departAt.getTime();
  if (lengthMs <= 0) refusals.arriveAt = 'arrival_before_departure';
  if (lengthMs > MAX_TRIP_DAYS * DAY_MS) refusals.arriveAt = 'trip_too_long';
  if (terms.seatsOffered > vehicle.seats) refusals.seatsOffered = `too_many_seats:${vehicle.seats}`;
  Object.assign(refusals, stopRefusals(terms));
  if (Object.keys(refusals).length > 0) throw ApiError.atFields(refusals);
}
