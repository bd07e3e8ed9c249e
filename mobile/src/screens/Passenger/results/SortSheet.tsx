import { type Sort, SORTS } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { useResultsText } from '../../../i18n/text/results';
import { surfaces } from '../../../theme';
import type { SearchProps } from './searchParams';

const ICONS: Record<Sort, IconName> = {
  departure: 'time-outline',
  price: 'pricetag-outline',
  duration: 'speedometer-outline',
};

export function SortSheet({
  search,
  onChange,
  ...sheet
}: SearchProps & { open: boolean; onClose: () => void }): ReactNode {
  const t = useResultsText();
  return (
    <Sheet {...sheet} title={t('sortBy')} height="50%">
      <Stack role="radiogroup" aria-label={t('sortBy')} gap="sm">
        {SORTS.map((sort) => {
          const chosen = sort === (search.sort ?? 'departure');
          return (
            <ListRow
              key={sort}
              role="radio"
              aria-checked={chosen}
              icon={ICONS[sort]}
              title={t(`sort_${sort}`)}
              detail={t(`order_${sort}`)}
              end={
                <Icon
                  name={chosen ? 'radio-button-on' : 'radio-button-off'}
                  size={22}
                  color={chosen ? 'accent' : 'muted'}
                />
              }
              style={chosen && surfaces.selected}
              onPress={() => onChange({ sort })}
            />
          );
        })}
      </Stack>
    </Sheet>
  );
}
