import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRegion } from '../../../hooks/useRegion';
import { useSearchText } from '../../../i18n/text/search';
import type { Navigation, SearchParams } from '../../../navigation/routes';
import { keepForm, rememberSearch, useRecentSearches } from '../../../storage/recentSearches';
import { HomeFrame } from '../../Shared/home/HomeFrame';
import { PopularRoutes } from './PopularRoutes';
import { RecentSearches } from './RecentSearches';
import { RouteCard } from './RouteCard';
import { tidySearch } from './searchValues';
import { useToday } from './useToday';

export function SearchScreen(): ReactNode {
  const t = useSearchText();
  const navigation = useNavigation<Navigation>();
  const { cities } = useRegion();
  const today = useToday();
  const kept = useRecentSearches(({ form }) => form);
  const form = tidySearch(kept ?? { date: today }, cities, today);

  const show = (wanted: SearchParams): void => {
    const search = tidySearch(wanted, cities, today);
    rememberSearch(search);
    navigation.navigate('Results', search);
  };
  return (
    <HomeFrame title={t('title')}>
      <RouteCard value={form} onChange={keepForm} onSubmit={show} />
      <RecentSearches onPick={show} />
      <PopularRoutes
        origin={form.origin}
        // It promises the week's seats, so the form's day and booking type do not go with it.
        onPick={({ origin, dest }) => show({ origin, dest, seats: form.seats })}
      />
    </HomeFrame>
  );
}
