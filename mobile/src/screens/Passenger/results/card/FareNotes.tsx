import type { Party, TripCard } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Row } from '../../../../components/Stack';
import { useRegion } from '../../../../hooks/useRegion';
import { useResultsText } from '../../../../i18n/text/results';
import { useTripText } from '../../../../i18n/text/trip';
import { type ColorName, space } from '../../../../theme';
import { ridesPartWay, wholeCostsNoMore } from '../../trip/legFacts';
import { useLegWords } from '../../trip/useLegWords';

function Note({
  icon,
  color,
  text,
  gone,
}: {
  icon: IconName;
  color: ColorName;
  text: string;
  gone?: boolean;
}): ReactNode {
  return (
    <Row gap="xs" aria-hidden={gone} style={styles.note}>
      <Icon name={icon} size={15} color={gone ? 'muted' : color} />
      <AppText variant="small" color={gone ? 'muted' : color} style={gone && styles.gone}>
        {text}
      </AppText>
    </Row>
  );
}

export function FareNotes({
  trip,
  party,
  open,
}: {
  trip: TripCard;
  party: Party;
  open: boolean;
}): ReactNode {
  const t = useResultsText();
  const tripText = useTripText();
  const words = useLegWords();
  const { money } = useRegion();
  const bargain = open && wholeCostsNoMore(trip, party) ? trip.wholePrice : null;
  // A bargain that goes while the card is in view is struck out, since removing it would move the list.
  const [firstBargain] = useState(bargain);
  const wholePrice = bargain ?? firstBargain;
  return (
    <>
      {ridesPartWay(trip) && (
        <Note
          icon="information-circle-outline"
          color="muted"
          text={`${tripText('wholeRouteFare')} · ${words.bookBy(trip)}`}
        />
      )}
      {wholePrice && (
        <Note
          icon="pricetag"
          color="good"
          text={t('wholeBargain', { price: money(wholePrice) })}
          gone={!bargain}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: space.xs },
  gone: { textDecorationLine: 'line-through' },
});
