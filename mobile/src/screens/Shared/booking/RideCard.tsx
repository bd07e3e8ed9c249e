import type { TripCall } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Card, Row, Stack } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useTripText } from '../../../i18n/text/trip';
import { Highlight, Rule } from '../../Passenger/trip/Highlight';
import { daysLater } from '../../Passenger/trip/legFacts';
import { CallTime } from '../../Passenger/trip/LegTime';

interface RideCardProps {
  board: TripCall;
  /** The city alone where the time of arrival is not known. */
  alight: TripCall | Pick<TripCall, 'city'>;
  meetingPoint: string | null;
  /** Further facts, under the rule. */
  children?: ReactNode;
}

/** Where and when a party gets on and off. */
export function RideCard({ board, alight, meetingPoint, children }: RideCardProps): ReactNode {
  const t = useTripText();
  const { cityName } = useRegion();
  return (
    <Card>
      <Row gap="md">
        <Stack gap="none" grow>
          <CallTime call={board} variant="heading" />
          <AppText variant="strong">{cityName(board.city)}</AppText>
        </Stack>
        <Icon name="arrow-forward" color="accent" />
        <Stack gap="none" align="flex-end" grow>
          {'at' in alight && (
            <CallTime
              call={alight}
              days={daysLater({ boardAt: board.at, alightAt: alight.at })}
              variant="heading"
              align="end"
            />
          )}
          <AppText variant="strong" align="end">
            {cityName(alight.city)}
          </AppText>
        </Stack>
      </Row>
      {!!(meetingPoint || children) && <Rule />}
      {!!meetingPoint && (
        <Highlight
          icon="location-outline"
          title={isolate(meetingPoint)}
          detail={t('meetingPoint')}
        />
      )}
      {children}
    </Card>
  );
}
