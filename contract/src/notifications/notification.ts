import { z } from 'zod';
import { type Endpoint, id, LIMITS, pageOf, pageQuery, timestamp } from '../core/index.js';
import { notificationKind, notificationParams } from './wording.js';

export const notification = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  kind: notificationKind,
  refType: z.enum(['booking', 'request', 'document']),
  refId: z.uuid(),
  params: notificationParams,
  /** In the account's language. The app words `kind` and `params` itself. */
  title: z.string(),
  body: z.string(),
  readAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Notification = z.infer<typeof notification>;

export type NotificationEvent = { type: 'notification.created'; notification: Notification };

/** Counting stops here, so that a long-neglected list costs no more than a page. */
export const MOST_UNREAD = 100;

export const notificationsApi = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(notification).extend({ unread: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark these notifications as read, or all of them',
    access: 'member',
    body: z.object({ ids: z.array(id).max(LIMITS.page).optional() }),
  },
} as const satisfies Record<string, Endpoint>;
