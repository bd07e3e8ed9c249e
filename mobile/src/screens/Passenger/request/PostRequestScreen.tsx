import { AUCTION_HOURS, LIMITS, requestMode, requestsApi, VEHICLE_TYPES } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { call } from '../../../api/client';
import { remember } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Chip';
import { RouteEnds } from '../../../components/city/RouteEnds';
import { TextField } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { useApiForm } from '../../../hooks/useApiForm';
import { useRegion } from '../../../hooks/useRegion';
import { useFormText } from '../../../i18n/text/form';
import { usePostRequestText } from '../../../i18n/text/postRequest';
import { useRequestText } from '../../../i18n/text/request';
import { useTravelText } from '../../../i18n/text/travel';
import type { ScreenProps } from '../../../navigation/routes';
import { DateField } from '../../../platform/DateField';
import { toRequestBody, valuesFromSearch } from './requestValues';

export function PostRequestScreen({ route, navigation }: ScreenProps<'PostRequest'>): ReactNode {
  const t = usePostRequestText();
  const words = useRequestText();
  const travel = useTravelText();
  const formText = useFormText();
  const { cities } = useRegion();
  const [defaults] = useState(() => valuesFromSearch(route.params, cities, new Date()));
  const { values, field, text, submit, busy } = useApiForm({
    schema: requestsApi.create.body,
    defaults,
    toBody: toRequestBody,
    send: async (body) => {
      const request = await call(requestsApi.create, { body });
      remember(requestsApi.get, { id: request.id }, request);
      return request;
    },
    onSaved: ({ id }) => navigation.replace('Request', { id }),
  });
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={<Button label={t('post')} writes busy={busy} onPress={submit} />}
    >
      <Stack gap="sm">
        <RouteEnds origin={field('originCity')} dest={field('destCity')} />
        <DateField label={words('departure')} mode="datetime" {...field('departAt')} />
        <Stepper label={words('passengersLabel')} max={LIMITS.seats} {...field('passengers')} />
        <Choice
          label={words('bookingType')}
          options={[
            { value: false, label: travel('sharedSeat') },
            { value: true, label: travel('wholeVehicle') },
          ]}
          {...field('private')}
        />
      </Stack>
      <Section title={words('vehicleType')}>
        <Choice
          label={words('vehicleType')}
          options={[
            { value: null, label: words('anyVehicle') },
            ...VEHICLE_TYPES.map((value) => ({ value, label: travel(value) })),
          ]}
          {...field('vehicleType')}
        />
      </Section>
      <Section title={t('mode')}>
        <Choice
          label={t('mode')}
          options={requestMode.options.map((value) => ({ value, label: words(value) }))}
          {...field('mode')}
        />
        <AppText variant="small" color="muted">
          {t(values.mode)}
        </AppText>
        {values.mode === 'auction' && (
          <TextField
            label={t('auctionHours', AUCTION_HOURS)}
            inputMode="numeric"
            {...text('auctionHours')}
          />
        )}
      </Section>
      <Stack gap="xs">
        <TextField label={t('budget')} inputMode="decimal" {...text('budget')} />
        <AppText variant="small" color="muted">
          {t('budgetHint')}
        </AppText>
      </Stack>
      <TextField
        label={formText('optional', { label: words('notes') })}
        multiline
        {...text('notes')}
      />
    </Screen>
  );
}
