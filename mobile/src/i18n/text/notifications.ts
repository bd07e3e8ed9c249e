import { defineText } from '../defineText';

export const useNotificationText = defineText(
  {
    title: 'Notifications',
    bell: 'Notifications, unread: %{unread}',
    unreadCount: 'Unread: %{unread}',
    unread: 'Unread',
    markAll: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyHint: 'News of your bookings, offers and documents will appear here.',
  },
  {
    title: 'الإشعارات',
    bell: 'الإشعارات، غير المقروءة: %{unread}',
    unreadCount: 'غير المقروءة: %{unread}',
    unread: 'غير مقروء',
    markAll: 'تحديد الكل كمقروء',
    emptyTitle: 'لا توجد إشعارات بعد',
    emptyHint: 'ستظهر هنا أخبار حجوزاتك وعروضك ومستنداتك.',
  },
);
