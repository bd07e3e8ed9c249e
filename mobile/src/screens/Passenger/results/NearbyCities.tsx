import { type NearbyAlternative, searchApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { Section } from '../../../components/Section';
import { useResultsText } from '../../../i18n/text/results';
import type { SearchParams } from '../../../navigation/routes';
import { AlternativeRow } from './AlternativeRow';
import { type ChangeSearch, toQuery } from './searchParams';

const MOST_SHOWN = 2;

/** Nearby cities with more or cheaper trips. A call of its own, so the results never wait for it. */
export function useNearby(
  { sort, ...search }: SearchParams,
  enabled: boolean,
): NearbyAlternative[] {
  const { data } = useApiQuery(searchApi.nearby, { query: toQuery(search) }, { enabled });
  return data?.items.slice(0, MOST_SHOWN) ?? [];
}

export function NearbyCities({
  cities,
  onChange,
}: {
  cities: NearbyAlternative[];
  onChange: ChangeSearch;
}): ReactNode {
  const t = useResultsText();
  if (cities.length === 0) return null;
  return (
    <Section title={t('nearby')}>
      {cities.map((city) => (
        <AlternativeRow key={city.end + city.city} alternative={city} onChange={onChange} />
      ))}
    </Section>
  );
}
