import { defineText } from '../defineText';

export const useMenuText = defineText(
  {
    menu: 'Menu',
    Search: 'Find a trip',
    Dashboard: 'Driver dashboard',
    Activity: 'My activity',
    Notifications: 'Notifications',
    Verification: 'Verification',
    ReviewQueue: 'Review queue',
    Profile: 'Profile',
  },
  {
    menu: 'القائمة',
    Search: 'ابحث عن رحلة',
    Dashboard: 'لوحة السائق',
    Activity: 'نشاطي',
    Notifications: 'الإشعارات',
    Verification: 'التوثيق',
    ReviewQueue: 'طلبات المراجعة',
    Profile: 'حسابي',
  },
);
