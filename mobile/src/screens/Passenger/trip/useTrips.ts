import {
  DAY_MS,
  type Party,
  partyTotal,
  searchApi,
  type TripCall,
  type TripCard,
  type TripDetail,
} from '@sekka/contract';
import {
  type QueryObserverBaseResult,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { call } from '../../../api/client';
import { ApiFailure } from '../../../api/failure';
import { useLiveTrips } from '../../../api/liveTrips';
import { keyOf } from '../../../api/queries';
import { allCachedTrips } from '../../../api/tripCache';
import { useMe } from '../../../hooks/useMe';
import type { RideParams } from '../../../navigation/routes';
import { type Availability, availability, partyOf } from './legFacts';

type Wanted = RideParams & { id: string };

export interface ShownTrip {
  trip: TripCard;
  /** Unknown while only the card of a search is at hand. */
  calls: TripCall[] | undefined;
  state: Availability | 'withdrawn';
  isOwn: boolean;
}

export interface TripReading {
  shown: ShownTrip | undefined;
  /** The server's word that there is no such trip, or no such ride on it. */
  refusal: ApiFailure | undefined;
  /** Its age is that of what is shown. */
  query: QueryObserverBaseResult;
}

interface Copy {
  card: TripCard | TripDetail;
  at: number;
}

/** The newest copy of this ride in any cached search or trip. */
function newestCopy({ id, origin, dest }: Wanted): Copy | undefined {
  const isRide = ({ leg, ...card }: TripCard): boolean =>
    card.id === id &&
    leg.from === (origin ?? card.originCity) &&
    leg.to === (dest ?? card.destCity);
  return allCachedTrips()
    .flatMap(({ cards, query }) =>
      cards.filter(isRide).map((card) => ({ card, at: query.state.dataUpdatedAt })),
    )
    .sort((a, b) => b.at - a.at)[0];
}

function show(
  card: Copy['card'],
  detail: TripDetail | undefined,
  party: Party,
  myId?: string,
): ShownTrip {
  const state = availability(card, party, Date.now());
  const timed = 'calls' in card ? card : detail;
  return {
    trip: { ...card, total: partyTotal(card, party) },
    calls: timed?.version === card.version ? timed.calls : undefined,
    state: state === 'bookable' && card === detail && !detail.bookable ? 'withdrawn' : state,
    isOwn: card.driver.id === myId,
  };
}

function read(wanted: Wanted, query: UseQueryResult<TripDetail>, myId?: string): TripReading {
  const { data, error, dataUpdatedAt } = query;
  if (error instanceof ApiFailure && [404, 422].includes(error.status)) {
    return { shown: undefined, refusal: error, query };
  }
  const own = data && { card: data, at: dataUpdatedAt };
  const other = data && query.isFetchedAfterMount ? undefined : newestCopy(wanted);
  const copy = other && other.at > dataUpdatedAt ? other : own;
  return {
    shown: copy && show(copy.card, data, partyOf(wanted), myId),
    refusal: undefined,
    query: { ...query, dataUpdatedAt: copy?.at ?? 0 },
  };
}

/** No event tells of a departure, so the screen draws itself again when one is due. */
function useRedrawAtDeparture(readings: TripReading[]): void {
  const [draws, redraw] = useReducer((count: number) => count + 1, 0);
  const coming = readings.flatMap(({ shown }) =>
    shown && !['departed', 'cancelled'].includes(shown.state)
      ? Date.parse(shown.trip.departAt)
      : [],
  );
  const next = Math.min(...coming);
  useEffect(() => {
    const timer = setTimeout(redraw, Math.min(next - Date.now(), DAY_MS));
    return () => clearTimeout(timer);
  }, [next, draws]);
}

/** Live trips, each shown from its cached card until the server answers. */
export function useTrips(wanted: Wanted[]): TripReading[] {
  const myId = useMe().data?.id;
  const queries = useQueries({
    queries: wanted.map(({ id, ...query }) => ({
      queryKey: keyOf(searchApi.trip, { id, query }),
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        call(searchApi.trip, { id, query }, { signal }),
    })),
  });
  useLiveTrips(wanted.map(({ id }) => id));
  const readings = queries.map((query, index) => read(wanted[index] as Wanted, query, myId));
  useRedrawAtDeparture(readings);
  return readings;
}
