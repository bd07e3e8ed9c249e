import { z } from 'zod';
import { type Endpoint, pageOf, pageQuery } from '../core/index.js';
import { cityInput } from '../region/index.js';
import { filterQuery } from '../search/index.js';

export const MAX_SAVED_ROUTES = 100;

export const savedRoute = z.object({
  id: z.uuid(),
  driverId: z.uuid(),
  originCity: z.string(),
  destCity: z.string(),
});
export type SavedRoute = z.infer<typeof savedRoute>;

export const dashboardCounts = z.object({
  todayTrips: z.number(),
  pendingBookings: z.number(),
  matchingRequests: z.number(),
  liveAuctions: z.number(),
});
export type DashboardCounts = z.infer<typeof dashboardCounts>;

export const driverApi = {
  dashboard: {
    method: 'GET',
    path: '/driver/dashboard',
    summary: "The driver's four counts. Today is the day in `tz`",
    access: 'member',
    query: filterQuery.pick({ tz: true }),
    reply: dashboardCounts,
  },
  routes: {
    method: 'GET',
    path: '/driver/routes',
    summary: "The caller's saved routes, newest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(savedRoute),
  },
  saveRoute: {
    method: 'POST',
    path: '/driver/routes',
    summary: 'Save a route. One already saved, in either direction, is given back',
    access: 'member',
    status: 201,
    body: z.strictObject({ originCity: cityInput, destCity: cityInput }),
    reply: savedRoute,
  },
  removeRoute: {
    method: 'DELETE',
    path: '/driver/routes/:id',
    summary: 'Forget a saved route',
    access: 'member',
  },
} as const satisfies Record<string, Endpoint>;
