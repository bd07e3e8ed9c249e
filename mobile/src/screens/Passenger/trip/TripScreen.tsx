import type { Party } from '@sekka/contract';
import type { ReactNode } from 'react';
import type { ApiFailure } from '../../../api/failure';
import { Button, IconButton } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { Staleness, Unloaded } from '../../../components/QueryView';
import { RouteTitle } from '../../../components/RouteTitle';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Message, Skeleton } from '../../../components/States';
import { useShareLink } from '../../../hooks/useShareLink';
import { failureText } from '../../../i18n/failureText';
import { useFormat } from '../../../i18n/format';
import { useCommonText } from '../../../i18n/text/common';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import type { ScreenProps } from '../../../navigation/routes';
import { space, TOUCH } from '../../../theme';
import { CompareBar } from '../compare/CompareBar';
import { CompareToggle, useIsCompared } from '../compare/CompareToggle';
import { DriverCard } from './DriverCard';
import { FareCard } from './FareCard';
import { Gallery } from './Gallery';
import { FEW_SEATS, partyOf, partyParams, rideParams } from './legFacts';
import { RouteCard } from './RouteCard';
import { TripFooter } from './TripFooter';
import { useLegWords } from './useLegWords';
import { useTripNavigation } from './useTripNavigation';
import { type ShownTrip, type TripReading, useTrips } from './useTrips';
import { VehicleCard } from './VehicleCard';

function Highlights({
  shown: { trip, state },
  party,
}: {
  shown: ShownTrip;
  party: Party;
}): ReactNode {
  const travel = useTravelText();
  const words = useLegWords();
  const isCompared = useIsCompared(trip);
  const seatsMatter = state !== 'cancelled' && state !== 'departed';
  return (
    <>
      <Row style={{ minHeight: TOUCH, marginVertical: -space.sm }}>
        <Row wrap grow gap="xs">
          <Pill icon="time-outline" label={`${words.duration(trip)} · ${words.stops(trip)}`} />
          {seatsMatter && (
            <Pill
              tone={trip.seatsLeft <= FEW_SEATS ? 'waiting' : 'good'}
              label={travel('seatsLeft', { count: trip.seatsLeft })}
            />
          )}
        </Row>
        {(state === 'bookable' || isCompared) && <CompareToggle trip={trip} />}
      </Row>
      {isCompared && <CompareBar party={party} />}
    </>
  );
}

function Refused({
  refusal,
  onWholeTrip,
}: {
  refusal: ApiFailure;
  onWholeTrip: () => void;
}): ReactNode {
  const t = useTripText();
  const go = useTripNavigation(partyOf({}));
  const isMissing = refusal.status === 404;
  return (
    <Message
      icon="trail-sign-outline"
      title={t(isMissing ? 'missing' : 'badLink')}
      hint={isMissing ? t('missingHint') : failureText(refusal)}
    >
      {!isMissing && <Button label={t('wholeTrip')} onPress={onWholeTrip} />}
      <Button label={t('findTrips')} kind={isMissing ? 'primary' : 'quiet'} onPress={go.search} />
    </Message>
  );
}

export function TripScreen({ route: { params }, navigation }: ScreenProps<'Trip'>): ReactNode {
  const t = useTripText();
  const common = useCommonText();
  const format = useFormat();
  const words = useLegWords();
  const share = useShareLink();
  const [{ shown, refusal, query }] = useTrips([params]) as [TripReading];
  const party = partyOf(params);
  if (!shown) {
    return (
      <Screen title={t('title')}>
        {refusal ? (
          <Refused
            refusal={refusal}
            onWholeTrip={() => navigation.replace('Trip', { id: params.id, ...partyParams(party) })}
          />
        ) : (
          <Unloaded query={query} skeleton={<Skeleton height={190} />} />
        )}
      </Screen>
    );
  }
  const { trip, calls, state, isOwn } = shown;
  const changeParty = (next: Party): void =>
    navigation.setParams({ private: undefined, ...partyParams(next) });
  return (
    <Screen
      title={<RouteTitle from={trip.leg.from} to={trip.leg.to} />}
      subtitle={`${format.day(trip.leg.boardAt)} · ${words.party(party)}`}
      actions={
        <IconButton
          icon="share-outline"
          label={common('share')}
          onPress={() => share('Trip', { id: trip.id, ...rideParams(trip, party) })}
        />
      }
      footer={<TripFooter shown={shown} party={party} onChangeParty={changeParty} />}
    >
      <Staleness query={query} />
      <Gallery vehicle={trip.vehicle} />
      <Highlights shown={shown} party={party} />
      <RouteCard trip={trip} calls={calls} />
      <FareCard
        trip={trip}
        party={party}
        canBook={state === 'bookable' && !isOwn}
        onChangeParty={changeParty}
      />
      <VehicleCard vehicle={trip.vehicle} />
      <DriverCard driver={trip.driver} />
    </Screen>
  );
}
