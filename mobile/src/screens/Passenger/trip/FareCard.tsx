import { hasRoomFor, type Party, type TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Choice } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Card, Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { Highlight, Rule } from './Highlight';
import { ridesPartWay, wholeCostsNoMore } from './legFacts';
import { useLegWords } from './useLegWords';

function PriceLine({
  label,
  amount,
  note,
}: {
  label: string;
  amount: string | null;
  note?: string;
}): ReactNode {
  const { money } = useRegion();
  return (
    <Stack accessible role="group" aria-label={label} gap="none">
      <Row justify="space-between">
        <AppText>{label}</AppText>
        <AppText variant="value" color={note ? 'muted' : 'text'} style={{ flexShrink: 0 }}>
          {amount === null ? '–' : money(amount)}
        </AppText>
      </Row>
      {!!note && (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      )}
    </Stack>
  );
}

interface FareCardProps {
  trip: TripCard;
  party: Party;
  /** False where the terms are only there to be read. */
  canBook: boolean;
  onChangeParty: (party: Party) => void;
}

export function FareCard({ trip, party, canBook, onChangeParty }: FareCardProps): ReactNode {
  const t = useTripText();
  const travel = useTravelText();
  const words = useLegWords();
  const { cityName } = useRegion();
  const { seatPrice, wholePrice, instantBook } = trip;
  const ends = { from: cityName(trip.originCity), to: cityName(trip.destCity) };
  const wholeTaken = trip.seatsLeft < trip.seatsOffered ? t('wholeTaken') : undefined;
  return (
    <Section title={t('price')}>
      <Card>
        <PriceLine label={t('perSeat')} amount={seatPrice} />
        <PriceLine
          label={travel('wholeVehicle')}
          amount={wholePrice}
          note={wholePrice === null ? t('notOffered') : wholeTaken}
        />
        {canBook && wholeCostsNoMore(trip, party) && (
          <Notice tone="good" icon="pricetag-outline" text={t('wholeNoDearer')} />
        )}
        {canBook && hasRoomFor(trip, { ...party, private: true }) && (
          <Choice
            label={t('bookAs')}
            options={[false, true].map((whole) => ({
              value: whole,
              label: words.party({ ...party, private: whole }),
            }))}
            value={party.private}
            onChange={(whole) => onChangeParty({ ...party, private: whole })}
          />
        )}
        <Rule />
        {ridesPartWay(trip) && (
          <Highlight
            icon="pricetag-outline"
            title={t('wholeRouteFare')}
            detail={t('wholeRouteFareHint', ends)}
          />
        )}
        {ridesPartWay(trip) && (
          <Highlight
            icon="time-outline"
            color="waiting"
            title={words.bookBy(trip)}
            detail={t('bookByHint', { city: ends.from })}
          />
        )}
        <Highlight
          icon={instantBook ? 'flash' : 'hourglass-outline'}
          title={t(instantBook ? 'instant' : 'driverAccepts')}
          detail={t(instantBook ? 'instantHint' : 'driverAcceptsHint')}
        />
      </Card>
    </Section>
  );
}
