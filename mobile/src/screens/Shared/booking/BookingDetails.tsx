import { type BookingDetail, ratingProblem } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Fact } from '../../../components/Fact';
import { Pill } from '../../../components/Pill';
import { Card, Row, Stack } from '../../../components/Stack';
import { isolate } from '../../../i18n/bidi';
import { useBookingText } from '../../../i18n/text/booking';
import { useTripText } from '../../../i18n/text/trip';
import { DriverCard } from '../../Passenger/trip/DriverCard';
import { VehicleCard } from '../../Passenger/trip/VehicleCard';
import { RateDriver } from './RateDriver';
import { RideCard } from './RideCard';
import { STATUS_TONES, useBookingWords } from './useBookingWords';

function Ride({ booking }: { booking: BookingDetail }): ReactNode {
  const { originCity, boardAt, boardEstimated, boardOffset } = booking;
  const {
    destCity: city,
    alightAt: at,
    alightEstimated: estimated,
    alightOffset: offset,
  } = booking;
  return (
    <RideCard
      board={{ city: originCity, at: boardAt, estimated: boardEstimated, offset: boardOffset }}
      alight={at === null || offset === null ? { city } : { city, at, estimated, offset }}
      meetingPoint={booking.meetingPoint}
    />
  );
}

export function BookingDetails({ booking }: { booking: BookingDetail }): ReactNode {
  const t = useBookingText();
  const trip = useTripText();
  const words = useBookingWords(booking);
  const { status, stars, vehicle, driver, role } = booking;
  const driverIsGone = driver.name === '';
  return (
    <>
      <Stack role="status" gap="xs">
        <Row>
          <Pill tone={STATUS_TONES[status]} label={t(status)} />
        </Row>
        <AppText color="muted">{words.meaning}</AppText>
      </Stack>
      {ratingProblem(booking) === null && !driverIsGone && <RateDriver id={booking.id} />}
      <Ride booking={booking} />
      <Card gap="sm">
        <Fact label={t('booked')}>{words.party}</Fact>
        <Fact label={t('passengers')}>{words.passengers}</Fact>
        {!!vehicle.plate && <Fact label={t('plate')}>{isolate(vehicle.plate)}</Fact>}
        {driverIsGone && <Fact label={trip('driver')}>{words.driver}</Fact>}
        {stars !== null && <Fact label={t('rating')}>{t('outOf', { stars })}</Fact>}
        <Fact label={t('total')}>
          <AppText variant="value">{words.total}</AppText>
        </Fact>
      </Card>
      {role === 'passenger' && !driverIsGone && <DriverCard driver={driver} />}
      <VehicleCard vehicle={vehicle} />
    </>
  );
}
