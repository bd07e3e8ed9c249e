import { useNavigation } from '@react-navigation/native';
import { mayBook, type Party, type User } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Staleness, Unloaded } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Message } from '../../../components/States';
import { useMe } from '../../../hooks/useMe';
import { failureText } from '../../../i18n/failureText';
import { useFormat } from '../../../i18n/format';
import { useBookText } from '../../../i18n/text/book';
import { useTripText } from '../../../i18n/text/trip';
import type { Navigation, ScreenProps } from '../../../navigation/routes';
import { RideCard } from '../../Shared/booking/RideCard';
import { Highlight } from '../trip/Highlight';
import { partyOf, ridesPartWay } from '../trip/legFacts';
import { legEnd } from '../trip/LegTime';
import { useLegWords } from '../trip/useLegWords';
import { type ShownTrip, type TripReading, useTrips } from '../trip/useTrips';
import { BookFooter } from './BookFooter';
import { ChangedTerms } from './ChangedTerms';
import { PartyFields } from './PartyFields';
import { useBookForm } from './useBookForm';

interface BookFormViewProps {
  shown: ShownTrip;
  query: TripReading['query'];
  me: User;
  party: Party;
}

function BookFormView({ shown, query, me, party }: BookFormViewProps): ReactNode {
  const t = useBookText();
  const tripText = useTripText();
  const words = useLegWords();
  const format = useFormat();
  const navigation = useNavigation<Navigation>();
  const { trip } = shown;
  const { leg, instantBook } = trip;
  const form = useBookForm(trip, { ...party, passengerNames: [me.name] });
  const verify = (
    <Button
      label={t('verify')}
      kind="quiet"
      small
      onPress={() => navigation.navigate('Verification')}
    />
  );
  return (
    <Screen
      title={t('title')}
      subtitle={format.day(leg.boardAt)}
      footer={<BookFooter shown={shown} form={form} />}
    >
      <Staleness query={query} />
      {trip.version !== form.agreed.version && form.unanswered !== 'same' && (
        <ChangedTerms was={form.agreed} now={trip} onAgree={form.agree} />
      )}
      {!mayBook(me) && <Notice icon="id-card-outline" text={t('verifyFirst')} action={verify} />}
      <RideCard
        board={{ city: leg.from, ...legEnd(leg, 'board') }}
        alight={{ city: leg.to, ...legEnd(leg, 'alight') }}
        meetingPoint={trip.meetingPoint}
      >
        {ridesPartWay(trip) && (
          <Highlight
            icon="pricetag-outline"
            title={tripText('wholeRouteFare')}
            detail={words.bookBy(trip)}
          />
        )}
        <Highlight
          icon={instantBook ? 'flash' : 'hourglass-outline'}
          title={tripText(instantBook ? 'instant' : 'driverAccepts')}
          detail={tripText(instantBook ? 'instantHint' : 'driverAcceptsHint')}
        />
      </RideCard>
      <PartyFields trip={trip} form={form} />
    </Screen>
  );
}

export function BookScreen({ route: { params } }: ScreenProps<'Book'>): ReactNode {
  const t = useBookText();
  const tripText = useTripText();
  const me = useMe();
  const { tripId: id, origin, dest } = params;
  const [{ shown, refusal, query }] = useTrips([{ id, origin, dest }]) as [TripReading];
  if (shown && me.data) {
    return (
      <BookFormView key={id} shown={shown} query={query} me={me.data} party={partyOf(params)} />
    );
  }
  return (
    <Screen title={t('title')}>
      {refusal ? (
        <Message
          icon="trail-sign-outline"
          title={tripText(refusal.status === 404 ? 'missing' : 'badLink')}
          hint={failureText(refusal)}
        />
      ) : (
        <Unloaded query={shown ? me : query} />
      )}
    </Screen>
  );
}
