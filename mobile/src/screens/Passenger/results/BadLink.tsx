import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { problemText } from '../../../i18n/failureText';
import { useResultsText } from '../../../i18n/text/results';
import type { SearchParams } from '../../../navigation/routes';
import { SearchForm } from '../search/SearchForm';
import type { LinkFaults, SearchField } from './searchParams';

interface BadLinkProps {
  /** What could be read of the link. */
  search: SearchParams;
  faults: LinkFaults;
  onSearch: (search: SearchParams) => void;
}

export function BadLink({ search, faults, onSearch }: BadLinkProps): ReactNode {
  const t = useResultsText();
  const named = Object.entries(faults) as [SearchField, string][];
  return (
    <Screen title={t('badLink')}>
      {named.map(([field, problem]) => (
        <Notice key={field} tone="bad" text={`${t(`field_${field}`)}: ${problemText(problem)}`} />
      ))}
      {!faults.origin && !faults.dest && (
        <Button kind="secondary" label={t('searchWithout')} onPress={() => onSearch(search)} />
      )}
      <SearchForm initial={search} onSubmit={onSearch} />
    </Screen>
  );
}
