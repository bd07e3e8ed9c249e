import type { OwnVehicle } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { fileUrl } from '../../../api/address';
import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { Tap, type TapProps } from '../../../components/Tap';
import { isolate } from '../../../i18n/bidi';
import { useTravelText } from '../../../i18n/text/travel';
import { colors, radii, space, surfaces } from '../../../theme';

/** With its plate, which tells apart the like vehicles of a fleet. */
export function vehicleName({ make, model, plate }: OwnVehicle): string {
  return `${isolate(`${make} ${model}`)} · ${isolate(plate)}`;
}

interface VehicleRowProps extends TapProps {
  vehicle: OwnVehicle;
  end?: ReactNode;
}

export function VehicleRow({ vehicle, end, style, ...rest }: VehicleRowProps): ReactNode {
  const travel = useTravelText();
  const { type, make, model, year, plate, seats, photoKeys } = vehicle;
  const [cover] = photoKeys;
  return (
    <Tap {...rest} style={[styles.row, style]}>
      {!!cover && (
        <Image aria-hidden source={{ uri: fileUrl(cover, 'thumb') }} style={styles.photo} />
      )}
      <Stack gap="none" grow>
        <AppText variant="strong">{isolate(`${make} ${model} ${year}`)}</AppText>
        <AppText variant="small" color="muted">
          {`${travel(type)} · ${travel('seats', { count: seats })}`}
        </AppText>
        <AppText variant="smallStrong">{isolate(plate)}</AppText>
      </Stack>
      {end}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  photo: { width: 84, height: 64, borderRadius: radii.small, backgroundColor: colors.border },
});
