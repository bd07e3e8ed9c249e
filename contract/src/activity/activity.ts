import { z } from 'zod';
import { booking } from '../bookings/index.js';
import { type Endpoint, pageOf, pageQuery } from '../core/index.js';
import { offerSummary, requestSummary } from '../requests/index.js';

export const activityTab = z.enum(['upcoming', 'requests', 'offers', 'history']);
export type ActivityTab = z.infer<typeof activityTab>;

export const activityItem = z.discriminatedUnion('kind', [
  booking.extend({ kind: z.literal('booking') }),
  requestSummary.extend({ kind: z.literal('request') }),
  offerSummary.extend({ kind: z.literal('offer') }),
]);
export type ActivityItem = z.infer<typeof activityItem>;

export const activityApi = {
  list: {
    method: 'GET',
    path: '/activity',
    summary: 'Your coming bookings, your requests, your offers received and sent, or your history',
    access: 'member',
    query: pageQuery.extend({ tab: activityTab.default('upcoming') }),
    reply: pageOf(activityItem),
  },
} as const satisfies Record<string, Endpoint>;
