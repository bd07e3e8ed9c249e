import type { Party, TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { DriverLine } from '../../../../components/DriverLine';
import { Icon } from '../../../../components/Icon';
import { Row, Stack } from '../../../../components/Stack';
import { TRAVEL_ICONS } from '../../../../components/travelIcons';
import { useRegion } from '../../../../hooks/useRegion';
import { useResultsText } from '../../../../i18n/text/results';
import { useTravelText } from '../../../../i18n/text/travel';
import { useTripText } from '../../../../i18n/text/trip';
import { colors, space } from '../../../../theme';
import { type Availability, FEW_SEATS } from '../../trip/legFacts';
import { useIsNarrow } from '../useIsNarrow';
import { listedPrice } from './honours';

/** The driver, the amenities and the seats left, beside the price. */
export function Fare({
  trip,
  party,
  state,
}: {
  trip: TripCard;
  party: Party;
  state: Availability;
}): ReactNode {
  const t = useResultsText();
  const travel = useTravelText();
  const tripText = useTripText();
  const { money } = useRegion();
  const narrow = useIsNarrow();
  const open = state === 'bookable';
  const price = listedPrice(trip, party);
  const scarce = !party.private && trip.seatsLeft <= FEW_SEATS;
  const seats = travel(party.private ? 'seats' : 'seatsLeft', { count: trip.seatsLeft });
  const basis = party.private
    ? t('wholeBasis')
    : party.seats > 1 && trip.total
      ? t('partyTotal', { total: money(trip.total), count: party.seats })
      : t('seatBasis');
  return (
    <Stack gap="none" style={styles.fare}>
      <Row wrap={narrow} justify="flex-end" style={{ rowGap: 0 }}>
        <Row wrap grow style={[{ rowGap: 0 }, narrow && styles.ownLine]}>
          <DriverLine driver={trip.driver} />
          <Row gap="xs">
            {trip.vehicle.amenities.map((amenity) => (
              <Icon
                key={amenity}
                name={TRAVEL_ICONS[amenity]}
                size={14}
                color="muted"
                label={travel(amenity)}
              />
            ))}
          </Row>
        </Row>
        <AppText
          variant="heading"
          color={open ? 'accent' : 'muted'}
          style={[styles.price, !open && styles.struck]}
        >
          {price ? money(price) : '–'}
        </AppText>
      </Row>
      <Row justify="space-between" align="flex-start">
        <AppText
          variant={open && !scarce ? 'small' : 'smallStrong'}
          color={!open ? 'bad' : scarce ? 'waiting' : 'muted'}
        >
          {open ? seats : tripText(state)}
        </AppText>

        <AppText variant="small" color="muted" align="end">
          {basis}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fare: { marginTop: space.sm, paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.border },
  ownLine: { minWidth: '100%' },
  price: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
