import { defineText } from '../defineText';

export const useProfileText = defineText(
  {
    title: 'Profile',
    language: 'Language',
    role: 'Use Sekka as',
    passenger: 'Passenger',
    driver: 'Driver',
    signOut: 'Sign out',
    signOutBody: 'You will need a new code to sign in again.',
  },
  {
    title: 'حسابي',
    language: 'اللغة',
    role: 'أستخدم سكة بصفتي',
    passenger: 'راكب',
    driver: 'سائق',
    signOut: 'تسجيل الخروج',
    signOutBody: 'ستحتاج إلى رمز جديد لتسجيل الدخول مرة أخرى.',
  },
);
