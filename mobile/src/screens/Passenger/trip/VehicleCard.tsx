import type { PublicVehicle } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { Card, Row } from '../../../components/Stack';
import { TRAVEL_ICONS } from '../../../components/travelIcons';
import { isolate } from '../../../i18n/bidi';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { Highlight } from './Highlight';

export function VehicleCard({ vehicle }: { vehicle: PublicVehicle }): ReactNode {
  const t = useTripText();
  const travel = useTravelText();
  const { type, make, model, year, seats, amenities } = vehicle;
  return (
    <Section title={t('vehicle')}>
      <Card>
        <Highlight
          icon={TRAVEL_ICONS[type]}
          title={isolate(`${make} ${model} ${year}`)}
          detail={`${travel(type)} · ${travel('seats', { count: seats })}`}
        />
        {amenities.length > 0 && (
          <Row wrap>
            {amenities.map((amenity) => (
              <Pill key={amenity} icon={TRAVEL_ICONS[amenity]} label={travel(amenity)} />
            ))}
          </Row>
        )}
      </Card>
    </Section>
  );
}
