import { MINUTE_MS } from '@sekka/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, useFormat } from '../../../i18n/format';
import { useSearchText } from '../../../i18n/text/search';
import { useTravelText } from '../../../i18n/text/travel';
import { daysAfter } from './days';

function watchClock(notify: () => void): () => void {
  const timer = setInterval(notify, MINUTE_MS);
  const waking = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The device's day, which moves on while the app stays open. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, () => dayOf(new Date()));
}

/** Names a search's date: "Any date", "Today", "Tomorrow" or "Thu 14 Jan". */
export function useDateName(): (date: string | undefined) => string {
  const t = useSearchText();
  const travel = useTravelText();
  const format = useFormat();
  const today = useToday();
  return (date) => {
    if (date === undefined) return travel('anyDate');
    if (date === today) return t('today');
    return date === daysAfter(today, 1) ? t('tomorrow') : format.day(date);
  };
}
