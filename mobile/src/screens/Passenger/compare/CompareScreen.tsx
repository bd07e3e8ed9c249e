import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Staleness, Unloaded } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Message } from '../../../components/States';
import { useRegion } from '../../../hooks/useRegion';
import { useShareLink } from '../../../hooks/useShareLink';
import { useFormat } from '../../../i18n/format';
import { useCommonText } from '../../../i18n/text/common';
import { useCompareText } from '../../../i18n/text/compare';
import { useTripText } from '../../../i18n/text/trip';
import type { ScreenProps } from '../../../navigation/routes';
import { unchoose } from '../../../storage/compareChoice';
import { layout, space } from '../../../theme';
import { partyOf, partyParams } from '../trip/legFacts';
import { useTripNavigation } from '../trip/useTripNavigation';
import { type TripReading, useTrips } from '../trip/useTrips';
import { ColumnAction } from './ColumnAction';
import { readCompared, writeCompared } from './compareLink';
import { CompareTable } from './CompareTable';
import { shared } from './useCompareRows';

/** The trips as one query: as old as the oldest, failed if any has, and retried together. */
function asOneQuery(readings: TripReading[]): TripReading['query'] | undefined {
  const queries = readings.filter(({ refusal }) => !refusal).map(({ query }) => query);
  const lead = queries.find(({ isError }) => isError) ?? queries[0];
  const ages = queries.map(({ dataUpdatedAt }) => dataUpdatedAt).filter(Boolean);
  return (
    lead && {
      ...lead,
      dataUpdatedAt: ages.length > 0 ? Math.min(...ages) : 0,
      refetch: () => Promise.race(queries.map((query) => query.refetch())),
    }
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactNode {
  const t = useCompareText();
  const tripText = useTripText();
  const common = useCommonText();
  const format = useFormat();
  const { cityName } = useRegion();
  const share = useShareLink();
  // A link can arrive with no parameters at all.
  const params = route.params ?? { trips: '' };
  const party = partyOf(params);
  const go = useTripNavigation(party);
  const compared = readCompared(params.trips);
  const readings = useTrips(
    compared.map(({ id, from, to }) => ({
      id,
      origin: from || undefined,
      dest: to || undefined,
      ...partyParams(party),
    })),
  );
  const columns = readings.map(({ shown }) => shown);
  const trips = columns.flatMap((shown) => shown?.trip ?? []);
  const query = asOneQuery(readings);
  const [first] = trips;

  if (!first || !query) {
    return (
      <Screen title={t('title', { count: 0 })}>
        {query ? (
          <Unloaded query={query} />
        ) : (
          <Message icon="git-compare-outline" title={t('nothing')} hint={t('nothingHint')}>
            <Button label={tripText('findTrips')} onPress={go.search} />
          </Message>
        )}
      </Screen>
    );
  }

  const remove = (index: number): void => {
    compared.slice(index, index + 1).forEach(({ id }) => unchoose(id));
    navigation.setParams({ trips: writeCompared(compared.filter((_, at) => at !== index)) });
  };
  const subtitle = [
    shared(trips, ({ leg }) =>
      common('fromTo', { from: cityName(leg.from), to: cityName(leg.to) }),
    ),
    shared(trips, ({ leg }) => format.day(leg.boardAt)),
  ];
  const needsAnother = columns.filter((shown) => shown?.state === 'bookable').length < 2;
  return (
    <Screen
      title={t('title', { count: compared.length })}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon="share-outline"
          label={common('share')}
          onPress={() => share('Compare', params)}
        />
      }
      scrolls={false}
      footer={
        <>
          <Row align="stretch" gap="xs">
            {columns.map((shown, index) => (
              <View key={index} style={layout.grow}>
                <ColumnAction shown={shown} onBook={go.book} />
              </View>
            ))}
          </Row>
          {needsAnother && (
            <Button
              label={tripText('similar')}
              kind="secondary"
              small
              onPress={() => go.findSimilar(first)}
            />
          )}
        </>
      }
    >
      <View style={{ paddingHorizontal: space.gutter, marginBottom: space.xs }}>
        <Staleness query={query} />
      </View>
      <CompareTable readings={readings} party={party} onOpen={go.open} onRemove={remove} />
    </Screen>
  );
}
