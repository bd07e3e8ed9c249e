import type { City } from '@sekka/contract';
import { type ComponentProps, type ReactNode, useContext, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../hooks/useRegion';
import { useLanguage } from '../../i18n/language';
import { useCityText } from '../../i18n/text/city';
import { useRecentCities } from '../../storage/recentCities';
import { colors, space } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SheetPhase } from '../Sheet';

const POPULAR = 8;

interface Picking {
  value: string | undefined;
  exclude: readonly (string | undefined)[];
  onPick: (city: City) => void;
}

type PlaceRowProps = ComponentProps<typeof ListRow> & { chosen?: boolean };

export function PlaceRow({ chosen = false, ...row }: PlaceRowProps): ReactNode {
  const mark = chosen && <Icon name="checkmark-circle" size={22} color="accent" />;
  return <ListRow {...row} aria-current={chosen} end={mark} style={styles.row} />;
}

interface CityGroupProps extends Picking {
  title: string;
  icon: IconName;
  cities: readonly City[];
}

export function CityGroup(props: CityGroupProps): ReactNode {
  const { title, icon, cities, value, exclude, onPick } = props;
  const t = useCityText();
  const language = useLanguage();
  const otherLanguage = language === 'en' ? 'ar' : 'en';
  if (cities.length === 0) return null;
  return (
    <Section title={title}>
      <View role="group" aria-label={title}>
        {cities.map((city) => (
          <PlaceRow
            key={city.id}
            icon={icon}
            title={city.names[language]}
            detail={exclude.includes(city.id) ? t('unavailable') : city.names[otherLanguage]}
            disabled={exclude.includes(city.id)}
            chosen={city.id === value}
            onPress={() => onPick(city)}
          />
        ))}
      </View>
    </Section>
  );
}

/** What shows before anything is typed: recent cities, popular ones, then all by name. */
export function CityDirectory(picking: Picking): ReactNode {
  const t = useCityText();
  const language = useLanguage();
  const { cities, region } = useRegion();
  const recentIds = useRecentCities(({ ids }) => ids);
  // The long list waits, so that drawing it holds up neither the sheet's slide nor a keystroke.
  const settled = useDeferredValue(useContext(SheetPhase) === 'settled', false);
  const byName = useMemo(
    () =>
      [...region.cities].sort((a, b) =>
        a.names[language].localeCompare(b.names[language], language),
      ),
    [region.cities, language],
  );
  const offered = ({ id }: City): boolean => !picking.exclude.includes(id);
  const recent = recentIds.flatMap((id) => cities.get(id) ?? []).filter(offered);
  // A region lists its cities by popularity.
  const popular = region.cities
    .filter((city) => offered(city) && !recentIds.includes(city.id))
    .slice(0, POPULAR);
  return (
    <>
      <CityGroup title={t('recent')} icon="time-outline" cities={recent} {...picking} />
      <CityGroup title={t('popular')} icon="flame-outline" cities={popular} {...picking} />
      {settled && (
        <CityGroup title={t('all')} icon="location-outline" cities={byName} {...picking} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.sheet,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + 2,
  },
});
