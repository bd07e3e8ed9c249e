import type { OwnTrip } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Fact } from '../../../components/Fact';
import { Card } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useFleetText } from '../../../i18n/text/fleet';
import { usePublishingText } from '../../../i18n/text/publishing';
import { daysLater } from '../../Passenger/trip/legFacts';
import { CallTime } from '../../Passenger/trip/LegTime';
import { vehicleName } from '../vehicles/VehicleRow';

export function TripFacts({ trip }: { trip: OwnTrip }): ReactNode {
  const t = usePublishingText();
  const fleet = useFleetText();
  const { cityName, money } = useRegion();
  return (
    <>
      <Card gap="sm">
        {trip.calls.map((call) => (
          <Fact key={call.city} label={cityName(call.city)}>
            <CallTime
              call={call}
              days={daysLater({ boardAt: trip.departAt, alightAt: call.at })}
              variant="strong"
              align="end"
            />
          </Fact>
        ))}
        {!!trip.meetingPoint && <Fact label={t('meetingPoint')}>{isolate(trip.meetingPoint)}</Fact>}
      </Card>
      <Card gap="sm">
        <Fact label={fleet('vehicle')}>{vehicleName(trip.vehicle)}</Fact>
        <Fact label={t('seatsOffered')}>{trip.seatsOffered}</Fact>
        <Fact label={t('seatPrice')}>{money(trip.seatPrice)}</Fact>
        {!!trip.wholePrice && <Fact label={t('wholePrice')}>{money(trip.wholePrice)}</Fact>}
        <Fact label={t('instantBook')}>{t(trip.instantBook ? 'on' : 'off')}</Fact>
      </Card>
    </>
  );
}
