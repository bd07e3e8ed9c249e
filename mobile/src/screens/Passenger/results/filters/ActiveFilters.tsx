import { AMENITIES } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Chip } from '../../../../components/Chip';

import { useRegion } from '../../../../hooks/useRegion';
import { useFiltersText } from '../../../../i18n/text/filters';
import { useTravelText } from '../../../../i18n/text/travel';
import type { SearchParams } from '../../../../navigation/routes';
import { chosenOf, type SearchProps, toggled, withoutFilter } from '../searchParams';

/** Each filter in force as a chip that removes it. Vehicle types have chips of their own. */
export function ActiveFilters({ search, onChange }: SearchProps): ReactNode {
  const t = useFiltersText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { departFrom: from, departTo: to, maxPrice, amenities, instant } = search;
  const chips: [label: string, removal: SearchParams][] = [];
  if (from && to) chips.push([t('window', { from, to }), withoutFilter('window')]);
  if (maxPrice) chips.push([t('upTo', { price: money(maxPrice) }), withoutFilter('maxPrice')]);
  for (const amenity of chosenOf(AMENITIES, amenities))
    chips.push([travel(amenity), { amenities: toggled(AMENITIES, amenities, amenity) }]);
  if (instant) chips.push([travel('instant'), withoutFilter('instant')]);

  return (
    <>
      {chips.map(([label, removal]) => (
        <Chip
          key={label}
          label={label}
          aria-label={t('remove', { label })}
          endIcon="close"
          selected
          onPress={() => onChange(removal)}
        />
      ))}
    </>
  );
}
