import type { Language } from '@sekka/contract';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import { useLanguage } from './language';

/** An instant, or a `YYYY-MM-DD` day. Both are read in the device's zone. */
export type When = Date | string;

const WORDING = {
  en: { locale: enUS, day: 'EEE d MMM', weekday: 'EEE', hours: 'h', minutes: 'min', comma: ',' },
  ar: { locale: ar, day: 'EEEE d MMMM', weekday: 'EEEE', hours: 'س', minutes: 'د', comma: '،' },
};

const ARABIC_CURRENCIES: Record<string, string> = {
  EGP: 'ج.م',
  SAR: 'ر.س',
  AED: 'د.إ',
  JOD: 'د.أ',
};

export function toDate(when: When): Date {
  return typeof when === 'string' ? parseISO(when) : when;
}

/** `YYYY-MM-DD` in the device's zone. */
export function dayOf(when: When): string {
  return format(toDate(when), 'yyyy-MM-dd');
}

/** "1,250.50", and "180" for a whole amount. Works on the digits, never through a float. */
export function formatAmount(amount: string): string {
  return amount.replace(/\.00$/, '').replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

export interface Formats {
  time(when: When): string;
  /** "Thu 14 Jan" */
  day(when: When): string;
  dayAndTime(when: When): string;
  fullDate(when: When): string;
  weekday(when: When): string;
  /** Any other date-fns pattern, in the current language. */
  pattern(when: When, pattern: string): string;
  ago(when: When): string;
  duration(minutes: number): string;
  money(amount: string, currency: string): string;
  list(items: string[]): string;
}

export function formatsFor(language: Language): Formats {
  const { locale, ...words } = WORDING[language];
  const pattern = (when: When, shape: string): string => format(toDate(when), shape, { locale });
  return {
    pattern,
    time: (when) => pattern(when, 'HH:mm'),
    day: (when) => pattern(when, words.day),
    dayAndTime: (when) => pattern(when, `${words.day}${words.comma} HH:mm`),
    fullDate: (when) => pattern(when, 'd MMMM yyyy'),
    weekday: (when) => pattern(when, words.weekday),
    // date-fns leaves Arabic duals in the nominative, which is wrong after "منذ".
    ago: (when) =>
      formatDistanceStrict(toDate(when), Math.max(Date.now(), +toDate(when) + 1000), {
        locale,
        addSuffix: true,
      }).replace(/ان$/, 'ين'),
    duration: (total) => {
      const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
      if (hours === 0) return `${minutes} ${words.minutes}`;
      if (minutes === 0) return `${hours} ${words.hours}`;
      return language === 'ar'
        ? `${hours} ${words.hours} ${minutes} ${words.minutes}`
        : `${hours} ${words.hours} ${String(minutes).padStart(2, '0')}`;
    },
    money: (amount, currency) =>
      language === 'ar'
        ? `${formatAmount(amount)}\u00a0${ARABIC_CURRENCIES[currency] ?? currency}`
        : `${currency}\u00a0${formatAmount(amount)}`,
    list: (items) => items.join(`${words.comma} `),
  };
}

const FORMATS = { en: formatsFor('en'), ar: formatsFor('ar') };

export function useFormat(): Formats {
  return FORMATS[useLanguage()];
}
