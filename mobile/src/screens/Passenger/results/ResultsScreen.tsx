import { type ReactNode, useMemo } from 'react';
import { useRegion } from '../../../hooks/useRegion';
import type { ScreenProps } from '../../../navigation/routes';
import { BadLink } from './BadLink';
import { SearchResultsView } from './SearchResultsView';
import { readLink } from './searchParams';

/** The route's parameters are the whole search, so every state of it is a link. */
export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>): ReactNode {
  const { cities } = useRegion();
  const { search, faults } = useMemo(() => readLink(route.params, cities), [route.params, cities]);
  if (Object.keys(faults).length > 0)
    return <BadLink search={search} faults={faults} onSearch={navigation.replaceParams} />;
  return <SearchResultsView search={search} onChange={navigation.setParams} />;
}
