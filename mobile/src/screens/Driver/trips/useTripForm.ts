import { useNavigation } from '@react-navigation/native';
import { type OwnTrip, publishingApi } from '@sekka/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { call } from '../../../api/client';
import { remember } from '../../../api/queries';
import { showToast } from '../../../components/Toast';
import { type ApiForm, useApiForm } from '../../../hooks/useApiForm';
import { formatAmount } from '../../../i18n/format';
import { usePublishingText } from '../../../i18n/text/publishing';
import type { Navigation } from '../../../navigation/routes';
import { useDriverStanding } from './useDriverStanding';

type TypedField =
  | 'vehicleId'
  | 'originCity'
  | 'destCity'
  | 'meetingPoint'
  | 'departAt'
  | 'arriveAt'
  | 'seatsOffered'
  | 'seatPrice'
  | 'wholePrice';

export type TripValues = Record<TypedField, string> & {
  stops: string[];
  /** Empty where the time is left to be estimated. */
  stopTimes: string[];
  instantBook: boolean;
  /** Which of the two buttons was tapped. */
  draft: boolean;
};

function valuesOf(trip: OwnTrip | undefined): TripValues {
  return {
    vehicleId: trip?.vehicle.active ? trip.vehicleId : '',
    originCity: trip?.originCity ?? '',
    destCity: trip?.destCity ?? '',
    stops: trip?.stops ?? [],
    stopTimes: trip?.stopTimes.map((time) => time ?? '') ?? [],
    meetingPoint: trip?.meetingPoint ?? '',
    departAt: trip?.departAt ?? '',
    arriveAt: trip?.arriveAt ?? '',
    seatsOffered: String(trip?.seatsOffered ?? ''),
    seatPrice: formatAmount(trip?.seatPrice ?? ''),
    wholePrice: formatAmount(trip?.wholePrice ?? ''),
    instantBook: trip?.instantBook ?? true,
    draft: false,
  };
}

interface TripForm {
  form: ApiForm<TripValues>;
  publish: () => void;
  saveDraft: () => void;
}

export function useTripForm(trip: OwnTrip | undefined): TripForm {
  const t = usePublishingText();
  const navigation = useNavigation<Navigation>();
  const { mustVerify, verify, verifyIfRefused } = useDriverStanding();
  const [formKey] = useState(randomUUID);

  const form: ApiForm<TripValues> = useApiForm({
    schema: publishingApi.create.body,
    defaults: valuesOf(trip),
    toBody: (values) => ({
      ...values,
      stopTimes: values.stopTimes.map((time) => time || null),
      wholePrice: values.wholePrice.trim() || null,
    }),
    send: (body) =>
      trip
        ? call(publishingApi.update, { id: trip.id, body })
        : call(publishingApi.create, { body: { ...body, formKey } }),
    onSaved: (saved) => {
      const { id, status } = saved;
      remember(publishingApi.get, { id }, saved);
      if (status === trip?.status) showToast(t('tripSaved'));
      else showToast(t(status === 'draft' ? 'draftSaved' : 'tripPublished'));
      if (trip) navigation.popTo('DriverTrip', { id });
      else navigation.replace('DriverTrip', { id });
    },
    onFailure: (error) => verifyIfRefused(error, form.values.departAt),
  });

  const submitAs = (draft: boolean): void => {
    form.field('draft').onChange(draft);
    form.submit();
  };
  return {
    form,
    publish: () => (mustVerify ? verify() : submitAs(false)),
    saveDraft: () => submitAs(true),
  };
}
