import type { SearchParams } from '../navigation/routes';
import { createPersonalStore } from './personalStore';

const KEPT = 6;

interface RecentSearches {
  /** What the home screen's form holds. Null until it is first used. */
  form: SearchParams | null;
  /** Newest first, and one for each route. */
  searches: SearchParams[];
}

export const useRecentSearches = createPersonalStore<RecentSearches>('recentSearches', {
  form: null,
  searches: [],
});

function otherRoutes(searches: SearchParams[], { origin, dest }: SearchParams): SearchParams[] {
  return searches.filter((each) => each.origin !== origin || each.dest !== dest);
}

export function keepForm(form: SearchParams): void {
  useRecentSearches.setState({ form });
}

/** Filters are left out: the home screen cannot show them, so they would hide trips unseen. */
export function rememberSearch(search: SearchParams): void {
  const { origin, dest, date, seats } = search;
  const form = { origin, dest, date, seats, private: search.private };
  useRecentSearches.setState(({ searches }) => ({
    form,
    searches: [form, ...otherRoutes(searches, form)].slice(0, KEPT),
  }));
}

export function forgetSearch(search: SearchParams): void {
  useRecentSearches.setState(({ searches }) => ({ searches: otherRoutes(searches, search) }));
}

export function forgetSearches(): void {
  useRecentSearches.setState({ searches: [] });
}
