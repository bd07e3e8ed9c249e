import { type ReplyOf, searchApi } from '@sekka/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { SideFailure } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useResultsText } from '../../../i18n/text/results';
import type { SearchParams } from '../../../navigation/routes';
import { AlternativeRow } from './AlternativeRow';
import { type ChangeSearch, toQuery } from './searchParams';

const MOST_SHOWN = 2;

type NearbyQuery = UseQueryResult<ReplyOf<typeof searchApi.nearby>>;

/** Nearby cities with more or cheaper trips. A call of its own, so the results never wait for it. */
export function useNearby({ sort, ...search }: SearchParams, enabled: boolean): NearbyQuery {
  return useApiQuery(searchApi.nearby, { query: toQuery(search) }, { enabled });
}

export function NearbyCities({
  query,
  onChange,
}: {
  query: NearbyQuery;
  onChange: ChangeSearch;
}): ReactNode {
  const t = useResultsText();
  const cities = query.data?.items.slice(0, MOST_SHOWN) ?? [];
  if (cities.length === 0) return <SideFailure query={query} text={t('nearbyFailed')} />;
  return (
    <Section title={t('nearby')}>
      {cities.map((city) => (
        <AlternativeRow key={city.end + city.city} alternative={city} onChange={onChange} />
      ))}
    </Section>
  );
}
