import { useNavigation } from '@react-navigation/native';
import { AMENITIES, type Amenity, fleetApi, type OwnVehicle, VEHICLE_TYPES } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Chip, Choice } from '../../../components/Chip';
import { confirm } from '../../../components/Dialog';
import { TextField } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Row, Stack } from '../../../components/Stack';
import { showToast } from '../../../components/Toast';
import { TRAVEL_ICONS } from '../../../components/travelIcons';
import { useAction } from '../../../hooks/useAction';
import { usePhotoUpload } from '../../../hooks/usePhotoUpload';
import { useCommonText } from '../../../i18n/text/common';
import { useFleetText } from '../../../i18n/text/fleet';
import { useTravelText } from '../../../i18n/text/travel';
import { layout } from '../../../theme';
import { PhotosField } from './PhotosField';
import { useVehicleForm } from './useVehicleForm';

export function VehicleForm({ vehicle }: { vehicle?: OwnVehicle }): ReactNode {
  const t = useFleetText();
  const common = useCommonText();
  const travel = useTravelText();
  const navigation = useNavigation();
  const form = useVehicleForm(vehicle);
  const upload = usePhotoUpload();

  const removal = useAction((id: string) => call(fleetApi.remove, { id }), {
    onSuccess: () => {
      showToast(t('removed'));
      form.release(navigation.goBack);
    },
  });
  const remove = async (id: string): Promise<void> => {
    const question = { title: t('removeTitle'), body: t('removeBody'), yes: t('removeYes') };
    if (await confirm({ ...question, danger: true })) removal.mutate(id);
  };

  const { value: amenities, onChange: setAmenities } = form.field('amenities');
  const toggle = (amenity: Amenity): void =>
    setAmenities(AMENITIES.filter((each) => amenities.includes(each) !== (each === amenity)));
  const types = VEHICLE_TYPES.map((value) => ({ value, label: travel(value) }));
  const half = { style: layout.grow, autoCorrect: false };
  return (
    <Screen
      title={t(vehicle ? 'edit' : 'add')}
      footer={
        <Button
          label={common('save')}
          writes
          busy={form.busy}
          disabled={upload.progress !== null}
          onPress={form.submit}
        />
      }
    >
      <Section title={t('type')}>
        <Choice label={t('type')} options={types} {...form.field('type')} />
      </Section>
      <Stack gap="sm">
        <Row align="flex-start">
          <TextField label={t('make')} autoCapitalize="words" {...half} {...form.text('make')} />
          <TextField label={t('model')} autoCapitalize="words" {...half} {...form.text('model')} />
        </Row>
        <Row align="flex-start">
          <TextField label={t('year')} inputMode="numeric" {...half} {...form.text('year')} />
          <TextField label={t('seats')} inputMode="numeric" {...half} {...form.text('seats')} />
        </Row>
        <TextField
          label={t('plate')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.text('plate')}
        />
      </Stack>
      <PhotosField upload={upload} {...form.field('photoKeys')} />
      <Section title={t('amenities')}>
        <Row wrap>
          {AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              role="checkbox"
              label={travel(amenity)}
              icon={TRAVEL_ICONS[amenity]}
              selected={amenities.includes(amenity)}
              onPress={() => toggle(amenity)}
            />
          ))}
        </Row>
      </Section>
      {vehicle && (
        <Button
          label={t('remove')}
          kind="danger"
          writes
          busy={removal.isPending}
          onPress={() => void remove(vehicle.id)}
        />
      )}
      {upload.prompt}
    </Screen>
  );
}
