import { AMENITIES, VEHICLE_TYPES } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { ToggleRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { Section } from '../../../../components/Section';
import { Sheet } from '../../../../components/Sheet';
import { Row } from '../../../../components/Stack';
import { TRAVEL_ICONS } from '../../../../components/travelIcons';
import { useRegion } from '../../../../hooks/useRegion';
import { failureText } from '../../../../i18n/failureText';
import { useFiltersText } from '../../../../i18n/text/filters';
import { useTravelText } from '../../../../i18n/text/travel';
import { chosenOf, countFilters, type SearchProps, toggled, withoutFilter } from '../searchParams';
import type { Results } from '../useResults';
import { DepartureFilter } from './DepartureFilter';
import { OptionTile } from './OptionTile';
import { PriceFilter } from './PriceFilter';

interface FilterSheetProps extends SearchProps {
  open: boolean;
  onClose: () => void;
  results: Results;
}

/** Each choice changes the search at once, so the counts are the list's own and closing loses nothing. */
export function FilterSheet({ search, onChange, results, ...sheet }: FilterSheetProps): ReactNode {
  const t = useFiltersText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { totals, query } = results;
  const facets = totals?.facets;
  const types = chosenOf(VEHICLE_TYPES, search.type);
  const amenities = chosenOf(AMENITIES, search.amenities);
  const clear = (
    <Button
      kind="quiet"
      small
      label={t('clearAll')}
      disabled={countFilters(search) === 0}
      onPress={() => onChange(withoutFilter('all'))}
    />
  );
  const footer = (
    <>
      {query.isError && <Notice tone="bad" text={failureText(query.error)} />}
      <Button
        label={totals ? t('show', { count: totals.total }) : t('showUncounted')}
        onPress={sheet.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheet} title={t('filters')} action={clear} footer={footer}>
      <Section title={t('vehicle')}>
        <Row wrap align="stretch">
          {VEHICLE_TYPES.map((type) => {
            const { count, minPrice } = facets?.types[type] ?? {};
            return (
              <OptionTile
                key={type}
                icon={TRAVEL_ICONS[type]}
                title={travel(type)}
                count={count}
                detail={
                  minPrice
                    ? travel('fromPrice', { price: money(minPrice) })
                    : count === 0
                      ? t('none')
                      : '\u00a0'
                }
                selected={types.includes(type)}
                onPress={() => onChange({ type: toggled(VEHICLE_TYPES, search.type, type) })}
              />
            );
          })}
        </Row>
      </Section>
      <DepartureFilter search={search} onChange={onChange} bands={facets?.bands} />
      <PriceFilter search={search} onChange={onChange} prices={facets?.prices} />
      <Section title={t('onBoard')}>
        <Row wrap>
          {AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              role="checkbox"
              icon={TRAVEL_ICONS[amenity]}
              label={facets ? `${travel(amenity)} ${facets.amenities[amenity]}` : travel(amenity)}
              selected={amenities.includes(amenity)}
              disabled={facets?.amenities[amenity] === 0 && !amenities.includes(amenity)}
              onPress={() => onChange({ amenities: toggled(AMENITIES, search.amenities, amenity) })}
            />
          ))}
        </Row>
      </Section>
      <ToggleRow
        icon="flash"
        title={t('instantOnly')}
        detail={facets && travel('trips', { count: facets.instant })}
        value={!!search.instant}
        onChange={(on) => onChange({ instant: on ? 'true' : undefined })}
      />
    </Sheet>
  );
}
