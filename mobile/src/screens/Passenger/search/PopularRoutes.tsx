import { useIsFocused } from '@react-navigation/native';
import { type PopularRoute, searchApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { RouteTitle } from '../../../components/RouteTitle';
import { Section } from '../../../components/Section';
import { Row, Stack } from '../../../components/Stack';
import { Message, Skeleton } from '../../../components/States';
import { Tap } from '../../../components/Tap';
import { useRegion } from '../../../hooks/useRegion';
import { useSearchText } from '../../../i18n/text/search';
import { useTravelText } from '../../../i18n/text/travel';
import { radii, space, surfaces } from '../../../theme';

interface PopularRoutesProps {
  origin: string | undefined;
  onPick: (route: PopularRoute) => void;
}

/** The busiest routes from a city, or everyone's when there is no city or it has none. */
export function PopularRoutes({ origin, onPick }: PopularRoutesProps): ReactNode {
  const t = useSearchText();
  const { cityName } = useRegion();
  // Home stays mounted under other screens, so coming back is what refreshes the prices.
  const enabled = useIsFocused();
  const local = useApiQuery(searchApi.popular, { query: { origin } }, { enabled });
  const quiet = origin !== undefined && local.data?.items.length === 0;
  const overall = useApiQuery(searchApi.popular, { query: {} }, { enabled: enabled && quiet });
  const city = origin && cityName(origin);
  return (
    <Section title={city && !quiet ? t('popularFrom', { city }) : t('popular')}>
      <QueryView query={quiet ? overall : local} skeleton={<Skeleton height={66} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Message icon="bus-outline" title={t('noTrips')} hint={t('noTripsHint')} />
          ) : (
            <>
              {quiet && <Notice text={t('quietCity', { city: cityName(origin) })} />}
              {items.map((route) => (
                <PopularRow
                  key={`${route.origin}~${route.dest}`}
                  route={route}
                  showsOrigin={route.origin !== origin}
                  onPress={() => onPick(route)}
                />
              ))}
            </>
          )
        }
      </QueryView>
    </Section>
  );
}

interface PopularRowProps {
  route: PopularRoute;
  showsOrigin: boolean;
  onPress: () => void;
}

function PopularRow({ route, showsOrigin, onPress }: PopularRowProps): ReactNode {
  const t = useSearchText();
  const travel = useTravelText();
  const { cityName, money } = useRegion();
  return (
    <Tap onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Stack gap="none" grow>
          {showsOrigin ? (
            <RouteTitle from={route.origin} to={route.dest} variant="strong" />
          ) : (
            <AppText variant="strong">{cityName(route.dest)}</AppText>
          )}
          <AppText variant="small" color="muted">
            {t('thisWeek', { trips: travel('trips', { count: route.count }) })}
          </AppText>
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.price}>
          <AppText variant="strong" color="accent">
            {travel('fromPrice', { price: money(route.minPrice) })}
          </AppText>
          <AppText variant="small" color="muted">
            {t('aSeat')}
          </AppText>
        </Stack>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.card,
    borderRadius: radii.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  price: { maxWidth: '50%' },
});
