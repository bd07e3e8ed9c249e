import { useNavigation } from '@react-navigation/native';
import { fleetApi, type OwnVehicle } from '@sekka/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useApiPages, useApiQuery } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/Field';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { useFleetText } from '../../../i18n/text/fleet';
import type { Navigation } from '../../../navigation/routes';
import { surfaces } from '../../../theme';
import { vehicleName, VehicleRow } from './VehicleRow';

interface VehicleFieldProps {
  /** A vehicle's id; empty until one is chosen. */
  value: string | undefined;
  onChange: (id: string, vehicle: OwnVehicle) => void;
  error?: string;
  /** Smaller vehicles are listed, but cannot be chosen. */
  minSeats?: number;
}

/** Picks one of the driver's vehicles, and leads to the editor when there is none. */
export function VehicleField({
  value,
  onChange,
  error,
  minSeats = 1,
}: VehicleFieldProps): ReactNode {
  const t = useFleetText();
  const navigation = useNavigation<Navigation>();
  const [open, setOpen] = useState(false);
  const [wentToAdd, setWentToAdd] = useState(false);
  const fleet = useApiPages(fleetApi.list, {});
  const vehicles = fleet.data?.pages.flatMap((page) => page.items);
  const listed = vehicles?.find(({ id }) => id === value);
  const beyondList = useApiQuery(
    fleetApi.get,
    { id: value ?? '' },
    { enabled: !!value && !!vehicles && !listed },
  );
  const chosen = listed ?? beyondList.data;
  const hasNone = vehicles?.length === 0;

  // Someone who left the form to add their first vehicle comes back to find it chosen.
  const first = wentToAdd && vehicles?.length === 1 ? vehicles[0] : undefined;
  const added = !value && first && first.seats >= minSeats ? first : undefined;
  const choose = useEffectEvent(onChange);
  useEffect(() => {
    if (added) choose(added.id, added);
  }, [added]);

  const add = (): void => {
    setOpen(false);
    setWentToAdd(true);
    navigation.navigate('VehicleEditor');
  };
  return (
    <>
      <PickerField
        label={t('vehicle')}
        value={chosen && vehicleName(chosen)}
        placeholder={t(hasNone ? 'add' : 'choose')}
        error={error}
        onPress={hasNone ? add : () => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('choose')}
        height="70%"
        footer={<Button label={t('add')} icon="add" kind="secondary" onPress={add} />}
      >
        <QueryView query={fleet}>
          {() =>
            vehicles?.map((vehicle) => (
              <VehicleRow
                key={vehicle.id}
                vehicle={vehicle}
                role="radio"
                aria-checked={vehicle.id === value}
                disabled={vehicle.seats < minSeats}
                end={vehicle.seats < minSeats && <Pill tone="waiting" label={t('tooSmall')} />}
                style={vehicle.id === value && surfaces.selected}
                onPress={() => {
                  onChange(vehicle.id, vehicle);
                  setOpen(false);
                }}
              />
            ))
          }
        </QueryView>
        {fleet.hasNextPage && (
          <Button
            label={t('more')}
            kind="quiet"
            busy={fleet.isFetchingNextPage}
            onPress={() => void fleet.fetchNextPage()}
          />
        )}
      </Sheet>
    </>
  );
}
