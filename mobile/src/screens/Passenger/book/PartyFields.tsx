import { hasRoomFor, type TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Choice } from '../../../components/Chip';
import { TextField } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Stepper } from '../../../components/Stepper';
import { useRegion } from '../../../hooks/useRegion';
import { useBookText } from '../../../i18n/text/book';
import { useTravelText } from '../../../i18n/text/travel';
import { useTripText } from '../../../i18n/text/trip';
import { type BookForm, namesFor } from './useBookForm';

export function PartyFields({ trip, form }: { trip: TripCard; form: BookForm }): ReactNode {
  const t = useBookText();
  const words = useTripText();
  const travel = useTravelText();
  const { money } = useRegion();
  const { values } = form;
  const rename = (seat: number, name: string): void => {
    const names = [...namesFor(values), ...values.passengerNames.slice(values.seats)];
    names[seat] = name;
    form.field('passengerNames').onChange(names);
  };
  return (
    <>
      <Section title={words('price')}>
        {(values.private || hasRoomFor(trip, { ...values, private: true })) && (
          <Choice
            label={words('bookAs')}
            options={[
              { value: false, label: travel('sharedSeat') },
              { value: true, label: travel('wholeVehicle') },
            ]}
            {...form.field('private')}
          />
        )}
        <Stepper
          label={values.private ? t('people') : travel('seatsLabel')}
          max={trip.seatsLeft}
          {...form.field('seats')}
        />
        <AppText variant="small" color="muted">
          {!values.private && `${words('perSeat')} ${money(trip.seatPrice)} · `}
          {travel('seatsLeft', { count: trip.seatsLeft })}
        </AppText>
      </Section>
      <Section title={t('names')}>
        {namesFor(values).map((name, seat) => (
          <TextField
            key={seat}
            label={t('name', { number: seat + 1 })}
            value={name}
            onChangeText={(typed) => rename(seat, typed)}
            error={form.errorAt(`passengerNames.${seat}`)}
            autoCapitalize="words"
            autoCorrect={false}
          />
        ))}
      </Section>
    </>
  );
}
