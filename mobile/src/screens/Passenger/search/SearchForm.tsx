import { type ReactNode, useState } from 'react';
import type { SearchParams } from '../../../navigation/routes';
import { rememberSearch } from '../../../storage/recentSearches';
import { RouteCard } from './RouteCard';

interface SearchFormProps {
  initial: SearchParams;
  /** Gets the whole search, with the filters and sort that `initial` had. */
  onSubmit: (search: SearchParams) => void;
}

/** Edits a search that is already showing. Nothing changes until it is submitted. */
export function SearchForm({ initial, onSubmit }: SearchFormProps): ReactNode {
  const [search, setSearch] = useState(initial);
  const submit = (edited: SearchParams): void => {
    rememberSearch(edited);
    onSubmit(edited);
  };
  return <RouteCard value={search} onChange={setSearch} onSubmit={submit} />;
}
