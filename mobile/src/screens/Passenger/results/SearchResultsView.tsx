import { type ReactNode, useCallback, useState } from 'react';

import { IconButton } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { useShareLink } from '../../../hooks/useShareLink';
import { dayOf } from '../../../i18n/format';
import { useCommonText } from '../../../i18n/text/common';
import { useResultsText } from '../../../i18n/text/results';

import { CompareBar } from '../compare/CompareBar';
import { useCompareChoice } from '../compare/useCompareChoice';
import { DateSheet } from '../search/DateSheet';
import { SearchForm } from '../search/SearchForm';
import { partyOf } from '../trip/legFacts';
import { DateStrip } from './DateStrip';
import { FilterSheet } from './filters/FilterSheet';
import { QuickFilters } from './filters/QuickFilters';
import { SearchHeading } from './SearchHeading';
import { type SearchProps, without } from './searchParams';
import { SortSheet } from './SortSheet';
import { TripList } from './TripList';
import { useMinute } from './useMinute';
import { useResults } from './useResults';

type SheetName = 'edit' | 'month' | 'filters' | 'sort';

export function SearchResultsView({ search, onChange }: SearchProps): ReactNode {
  const t = useResultsText();
  const common = useCommonText();
  const share = useShareLink();
  const comparing = useCompareChoice().length > 0;
  const now = useMinute();

  const results = useResults(search, now);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const close = useCallback(() => setSheet(null), []);
  const searching = { search, onChange };
  const changeAndClose: typeof onChange = (change) => {
    close();
    onChange(change);
  };

  return (
    <Screen
      scrolls={false}
      footer={comparing && <CompareBar party={partyOf(search)} />}
      title={<SearchHeading search={search} onPress={() => setSheet('edit')} />}
      actions={
        <IconButton
          icon="share-outline"
          label={common('share')}
          onPress={() => share('Results', search)}
        />
      }
    >
      <DateStrip
        {...searching}
        today={dayOf(now)}
        quiet={!results.first}
        onMonth={() => setSheet('month')}
      />
      <QuickFilters
        {...searching}
        facets={results.totals?.facets}
        onOpen={() => setSheet('filters')}
      />
      <TripList {...searching} results={results} now={now} onSort={() => setSheet('sort')} />

      <Sheet open={sheet === 'edit'} onClose={close} title={t('editSearch')} height="72%">
        <SearchForm
          initial={search}
          onSubmit={(edited) => changeAndClose({ ...without(Object.keys(search)), ...edited })}
        />
      </Sheet>
      <DateSheet
        open={sheet === 'month'}
        onClose={close}
        search={search}
        onPick={(date) => onChange({ date })}
      />
      <FilterSheet {...searching} open={sheet === 'filters'} onClose={close} results={results} />
      <SortSheet
        open={sheet === 'sort'}
        onClose={close}
        search={search}
        onChange={changeAndClose}
      />
    </Screen>
  );
}
