import { defineText } from '../defineText';

export const useCityText = defineText(
  {
    choose: 'Choose a city',
    searchLabel: 'City',
    searchHint: 'Type in English or Arabic',
    matches: 'Matches',
    recent: 'Recent',
    popular: 'Popular',
    all: 'All cities',
    anywhereHint: 'See trips for every city',
    noMatch: 'No city matches “%{typed}”',
    noMatchHint: 'Try the first few letters, or the nearest large town.',
    showAll: 'Show all cities',
    unavailable: 'Already on this route',
  },
  {
    choose: 'اختر مدينة',
    searchLabel: 'المدينة',
    searchHint: 'اكتب بالعربية أو الإنجليزية',
    matches: 'النتائج',
    recent: 'اخترتها مؤخرًا',
    popular: 'الأكثر طلبًا',
    all: 'كل المدن',
    anywhereHint: 'اعرض رحلات كل المدن',
    noMatch: 'لا توجد مدينة باسم «%{typed}»',
    noMatchHint: 'جرّب الحروف الأولى من الاسم، أو أقرب مدينة كبيرة.',
    showAll: 'اعرض كل المدن',
    unavailable: 'موجودة في هذا المسار',
  },
);
