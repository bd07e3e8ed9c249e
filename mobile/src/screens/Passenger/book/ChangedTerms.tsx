import type { TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useFormat } from '../../../i18n/format';
import { useBookText } from '../../../i18n/text/book';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { colors } from '../../../theme';
import { stopsBetween } from '../trip/legFacts';

/** Each term of a trip as the passenger reads it, by its label. */
function useTermsOf(): (trip: TripCard) => Record<string, string> {
  const t = useBookText();
  const words = useTripText();
  const travel = useTravelText();
  const format = useFormat();
  const { money, cityName } = useRegion();
  return (trip) => {
    const { leg, vehicle, wholePrice, meetingPoint } = trip;
    return {
      [words('perSeat')]: money(trip.seatPrice),
      [travel('wholeVehicle')]: wholePrice === null ? words('notOffered') : money(wholePrice),
      [t('departure')]: format.dayAndTime(leg.boardAt),
      [t('arrival')]: format.dayAndTime(leg.alightAt),
      [t('stops')]: format.list(stopsBetween(trip).map(cityName)) || t('none'),
      [words('meetingPoint')]: meetingPoint ? isolate(meetingPoint) : t('none'),
      [words('vehicle')]: isolate(`${vehicle.make} ${vehicle.model} ${vehicle.year}`),
      [t('amenities')]: format.list(vehicle.amenities.map((each) => travel(each))) || t('none'),
      [travel('seatsLabel')]: String(trip.seatsOffered),
      [t('bookingKind')]: words(trip.instantBook ? 'instant' : 'driverAccepts'),
    };
  };
}

interface ChangedTermsProps {
  was: TripCard;
  now: TripCard;
  onAgree: () => void;
}

export function ChangedTerms({ was, now, onAgree }: ChangedTermsProps): ReactNode {
  const t = useBookText();
  const termsOf = useTermsOf();
  const before = termsOf(was);
  const changes = Object.entries(termsOf(now)).filter(([label, value]) => value !== before[label]);
  return (
    <Card role="alert" style={{ borderColor: colors.waiting }}>
      <Stack gap="none">
        <AppText variant="value" color="waiting">
          {t('changed')}
        </AppText>
        <AppText variant="small" color="muted">
          {t('changedHint')}
        </AppText>
      </Stack>
      {changes.map(([label, value]) => (
        <Stack key={label} gap="none">
          <AppText variant="label">{label}</AppText>
          <AppText variant="strong">
            {t('change', { now: value, was: before[label] ?? '' })}
          </AppText>
        </Stack>
      ))}
      <Button label={t('agree')} small onPress={onAgree} />
    </Card>
  );
}
