import { useNavigation } from '@react-navigation/native';
import { type Amenity, fleetApi, type OwnVehicle, type VehicleType } from '@sekka/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { call } from '../../../api/client';
import { showToast } from '../../../components/Toast';
import { type ApiForm, useApiForm } from '../../../hooks/useApiForm';
import { useFleetText } from '../../../i18n/text/fleet';

type VehicleValues = Record<'make' | 'model' | 'year' | 'plate' | 'seats', string> & {
  type: VehicleType;
  amenities: Amenity[];
  photoKeys: string[];
};

function valuesOf(vehicle: OwnVehicle | undefined): VehicleValues {
  return {
    type: vehicle?.type ?? 'van',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    plate: vehicle?.plate ?? '',
    seats: String(vehicle?.seats ?? ''),
    amenities: vehicle?.amenities ?? [],
    photoKeys: vehicle?.photoKeys ?? [],
  };
}

export function useVehicleForm(vehicle: OwnVehicle | undefined): ApiForm<VehicleValues> {
  const t = useFleetText();
  const navigation = useNavigation();
  const [formKey] = useState(randomUUID);
  return useApiForm({
    schema: fleetApi.create.body,
    defaults: valuesOf(vehicle),
    toBody: (values) => values,
    send: (body) =>
      vehicle
        ? call(fleetApi.update, { id: vehicle.id, body })
        : call(fleetApi.create, { body: { ...body, formKey } }),
    onSaved: () => {
      showToast(t('saved'));
      navigation.goBack();
    },
  });
}
