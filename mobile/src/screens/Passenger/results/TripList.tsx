import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { Button } from '../../../components/Button';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { Stack } from '../../../components/Stack';
import { dayOf } from '../../../i18n/format';
import { useResultsText } from '../../../i18n/text/results';
import type { Navigation } from '../../../navigation/routes';
import { space } from '../../../theme';
import { partyOf } from '../trip/legFacts';
import { CardSkeleton } from './card/CardSkeleton';
import { ResultCard } from './card/ResultCard';
import { NearbyCities, useNearby } from './NearbyCities';
import { NoTrips } from './NoTrips';
import type { SearchProps } from './searchParams';
import { Summary } from './Summary';
import type { Results } from './useResults';

interface TripListProps extends SearchProps {
  results: Results;
  now: Date;
  onSort: () => void;
}

// Far enough down that its late arrival moves nothing that is being read.
const NEARBY_AFTER_CARDS = 3;

export function TripList({ search, onChange, results, now, onSort }: TripListProps): ReactNode {
  const t = useResultsText();
  const navigation = useNavigation<Navigation>();
  const { query, first, extremes } = results;
  const party = useMemo(() => partyOf(search), [search]);
  const found = first?.items.length ?? 0;
  const nearbyIndex = Math.min(found, NEARBY_AFTER_CARDS) - 1;
  // A copy reads every field, so that the list is drawn again when any of them changes.
  const nearby = { ...useNearby(search, found > 0) };
  return (
    <PagedList
      key={JSON.stringify(search)}
      query={query}
      header={
        first &&
        found > 0 && (
          <Summary search={search} count={first.total} extremes={first.extremes} onSort={onSort} />
        )
      }
      renderItem={(trip, index) => (
        <Stack>
          <ResultCard
            trip={trip}
            party={party}
            extremes={extremes}
            showDate={dayOf(trip.leg.boardAt) !== search.date}
            now={now}
          />
          {index === nearbyIndex && <NearbyCities query={nearby} onChange={onChange} />}
        </Stack>
      )}
      skeleton={<CardSkeleton />}
      empty={
        <NoTrips
          search={search}
          onChange={onChange}
          alternatives={first?.alternatives ?? []}
          now={now}
        />
      }
      footer={
        <Stack gap="sm" style={{ marginTop: space.sm }}>
          <AppText variant="small" color="muted" align="center">
            {t(found > 0 ? 'nothingSuits' : 'letDriversOffer')}
          </AppText>
          <Button
            kind={found > 0 ? 'secondary' : 'primary'}
            label={t('postRequest')}
            onPress={() => navigation.navigate('PostRequest', search)}
          />
        </Stack>
      }
    />
  );
}
