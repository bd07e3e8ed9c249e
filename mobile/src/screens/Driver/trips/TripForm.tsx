import type { OwnTrip, OwnVehicle } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { RouteEnds } from '../../../components/city/RouteEnds';
import { TextField } from '../../../components/Field';
import { ToggleRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { useRegion } from '../../../hooks/useRegion';
import { useFormText } from '../../../i18n/text/form';
import { usePublishingText } from '../../../i18n/text/publishing';
import { DateField } from '../../../platform/DateField';
import { layout } from '../../../theme';
import { VehicleField } from '../vehicles/VehicleField';
import { StopFields } from './StopFields';
import { useTripForm } from './useTripForm';

const WIDER = { flex: 1.3 };

export function TripForm({ trip }: { trip?: OwnTrip }): ReactNode {
  const t = usePublishingText();
  const words = useFormText();
  const currency = useRegion().money('').trim();
  const { form, publish, saveDraft } = useTripForm(trip);
  const { departAt, seatsOffered, draft } = form.values;
  const isPublished = trip !== undefined && trip.status !== 'draft';

  const chooseVehicle = (id: string, { seats }: OwnVehicle): void => {
    form.field('vehicleId').onChange(id);
    if (!seatsOffered) form.field('seatsOffered').onChange(String(seats));
  };
  const buttons = (
    <Row align="stretch">
      {!isPublished && (
        <Button
          label={t('saveDraft')}
          kind="secondary"
          writes
          busy={form.busy && draft}
          disabled={form.busy}
          onPress={saveDraft}
          style={layout.grow}
        />
      )}
      <Button
        label={t(isPublished ? 'saveChanges' : 'publish')}
        writes
        busy={form.busy && !draft}
        disabled={form.busy}
        onPress={publish}
        style={WIDER}
      />
    </Row>
  );
  return (
    <Screen title={t(trip ? 'edit' : 'newTrip')} footer={buttons}>
      <VehicleField {...form.field('vehicleId')} onChange={chooseVehicle} />
      <Section title={t('route')}>
        <RouteEnds origin={form.field('originCity')} dest={form.field('destCity')}>
          <StopFields form={form} />
        </RouteEnds>
        <TextField
          label={words('optional', { label: t('meetingPoint') })}
          {...form.text('meetingPoint')}
        />
      </Section>
      <Section title={t('times')}>
        <DateField label={t('departure')} mode="datetime" {...form.field('departAt')} />
        <DateField
          label={t('arrival')}
          mode="datetime"
          near={departAt}
          {...form.field('arriveAt')}
        />
      </Section>
      <Section title={t('fares')}>
        <Row align="flex-start">
          <TextField
            label={t('seatsOffered')}
            inputMode="numeric"
            style={layout.grow}
            {...form.text('seatsOffered')}
          />
          <TextField
            label={t('seatPrice')}
            inputMode="decimal"
            placeholder={currency}
            style={layout.grow}
            {...form.text('seatPrice')}
          />
        </Row>
        <TextField
          label={words('optional', { label: t('wholePrice') })}
          inputMode="decimal"
          placeholder={currency}
          {...form.text('wholePrice')}
        />
        <ToggleRow
          title={t('instantBook')}
          detail={t('instantHint')}
          icon="flash-outline"
          value={form.values.instantBook}
          onChange={form.field('instantBook').onChange}
        />
      </Section>
    </Screen>
  );
}
