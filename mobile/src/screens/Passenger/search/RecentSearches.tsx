import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { RouteTitle } from '../../../components/RouteTitle';
import { Row, Stack } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useRegion } from '../../../hooks/useRegion';
import { useFormat } from '../../../i18n/format';
import { useCommonText } from '../../../i18n/text/common';
import { useSearchText } from '../../../i18n/text/search';
import { useTravelText } from '../../../i18n/text/travel';
import type { SearchParams } from '../../../navigation/routes';
import { forgetSearch, forgetSearches, useRecentSearches } from '../../../storage/recentSearches';
import { layout, radii, space, surfaces, TOUCH } from '../../../theme';
import { usableDate } from './searchValues';
import { useDateName, useToday } from './useToday';

interface RecentProps {
  onPick: (search: SearchParams) => void;
}

export function RecentSearches({ onPick }: RecentProps): ReactNode {
  const t = useSearchText();
  const { cities } = useRegion();
  // The server's region may have lost a city since.
  const known = (id: string | undefined): boolean => !id || cities.get(id) !== undefined;
  const searches = useRecentSearches((recent) => recent.searches).filter(
    ({ origin, dest }) => known(origin) && known(dest),
  );
  if (searches.length === 0) return null;
  return (
    <Stack gap="none" role="group" aria-label={t('recent')} style={styles.section}>
      <Row justify="space-between">
        <AppText variant="label" role="heading" aria-level={2}>
          {t('recent')}
        </AppText>
        <Button
          label={t('clear')}
          name={t('clearRecent')}
          kind="quiet"
          small
          onPress={forgetSearches}
          style={styles.clear}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {searches.map((search) => (
          <RecentCard key={`${search.origin}~${search.dest}`} search={search} onPick={onPick} />
        ))}
      </ScrollView>
    </Stack>
  );
}

function RecentCard({ search, onPick }: RecentProps & { search: SearchParams }): ReactNode {
  const t = useSearchText();
  const common = useCommonText();
  const travel = useTravelText();
  const format = useFormat();
  const dateName = useDateName();
  const { cityName } = useRegion();
  const place = (id: string | undefined): string => (id ? cityName(id) : common('anywhere'));
  const route = common('fromTo', { from: place(search.origin), to: place(search.dest) });
  const details = [
    dateName(usableDate(search.date, useToday())),
    travel('seats', { count: Number(search.seats ?? 1) }),
    ...(search.private ? [travel('wholeVehicle')] : []),
  ];
  return (
    <Row gap="none" align="stretch" style={styles.card}>
      <Tap
        aria-label={format.list([route, ...details])}
        onPress={() => onPick(search)}
        style={styles.words}
      >
        <RouteTitle from={search.origin} to={search.dest} variant="strong" />
        <AppText variant="small" color="muted">
          {format.list(details)}
        </AppText>
      </Tap>
      <Tap
        aria-label={t('forget', { route })}
        onPress={() => forgetSearch(search)}
        style={styles.remove}
      >
        <Icon name="close" size={18} color="muted" />
      </Tap>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -space.sm },
  clear: { marginEnd: -space.md },
  strip: { marginHorizontal: -space.gutter },
  cards: { gap: space.sm, paddingHorizontal: space.gutter },
  card: { ...surfaces.card, borderRadius: radii.field },
  words: { paddingStart: space.lg, paddingVertical: space.sm, justifyContent: 'center' },
  remove: { ...layout.centred, width: TOUCH },
});
