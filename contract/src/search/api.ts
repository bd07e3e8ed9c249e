import { z } from 'zod';
import { type Endpoint, pageOf } from '../core/index.js';
import { cityInput } from '../region/index.js';
import { tripCard, tripDetail } from '../trips/index.js';
import { calendarQuery, datedQuery, rideQuery, searchQuery } from './query.js';
import { calendarDay, nearbyAlternative, popularRoute, searchResults } from './results.js';

export const searchApi = {
  search: {
    method: 'GET',
    path: '/trips',
    summary: 'Search bookable trips, with facets',
    access: 'anyone',
    query: searchQuery,
    reply: searchResults,
  },
  page: {
    method: 'GET',
    path: '/trips/page',
    summary: 'A page of the same search, without counting the rest',
    access: 'anyone',
    query: searchQuery,
    reply: pageOf(tripCard),
  },
  calendar: {
    method: 'GET',
    path: '/trips/calendar',
    summary: "Each day's count and lowest price under the same filters",
    access: 'anyone',
    query: calendarQuery,
    reply: z.object({ days: z.array(calendarDay) }),
  },
  nearby: {
    method: 'GET',
    path: '/trips/nearby',
    summary: 'Nearby cities with more or cheaper trips for the same search',
    access: 'anyone',
    query: datedQuery,
    reply: z.object({ items: z.array(nearbyAlternative) }),
  },
  popular: {
    method: 'GET',
    path: '/trips/popular',
    summary: 'The routes with most trips in the next seven days, from one city or any',
    access: 'anyone',
    query: z.object({ origin: cityInput.optional() }),
    reply: z.object({ items: z.array(popularRoute) }),
  },
  trip: {
    method: 'GET',
    path: '/trips/:id',
    summary: "One trip, with each stop's time",
    access: 'anyone',
    query: rideQuery,
    reply: tripDetail,
  },
} as const satisfies Record<string, Endpoint>;
