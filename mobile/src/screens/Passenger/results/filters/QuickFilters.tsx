import { type Facets, VEHICLE_TYPES } from '@sekka/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { useFiltersText } from '../../../../i18n/text/filters';
import { useTravelText } from '../../../../i18n/text/travel';
import { space } from '../../../../theme';
import { chosenOf, countFilters, type SearchProps, toggled } from '../searchParams';
import { ActiveFilters } from './ActiveFilters';

interface QuickFiltersProps extends SearchProps {
  facets: Facets | undefined;
  onOpen: () => void;
}

/** The way into the filter sheet, the filters in force, and the vehicle types that have trips. */
export function QuickFilters({ search, onChange, facets, onOpen }: QuickFiltersProps): ReactNode {
  const t = useFiltersText();
  const travel = useTravelText();
  const active = countFilters(search);
  const chosen = chosenOf(VEHICLE_TYPES, search.type);
  const offered = VEHICLE_TYPES.filter(
    (type) => chosen.includes(type) || !!facets?.types[type].count,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="options-outline"
        label={active > 0 ? `${t('filters')} · ${active}` : t('filters')}
        selected={active > 0}
        onPress={onOpen}
      />
      <ActiveFilters search={search} onChange={onChange} />
      {offered.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={facets ? `${travel(type)} ${facets.types[type].count}` : travel(type)}
          selected={chosen.includes(type)}
          endIcon={chosen.includes(type) ? 'close' : undefined}
          onPress={() => onChange({ type: toggled(VEHICLE_TYPES, search.type, type) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: 6 },
});
