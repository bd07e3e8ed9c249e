import { highestNextBid, type Offer, type RequestDetail, requestsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { showToast } from '../../../components/Toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { useRegion } from '../../../hooks/useRegion';
import { formatAmount } from '../../../i18n/format';
import { useFormText } from '../../../i18n/text/form';
import { useOfferText } from '../../../i18n/text/offer';
import { useDriverStanding } from '../../Driver/trips/useDriverStanding';
import { VehicleField } from '../../Driver/vehicles/VehicleField';

interface OfferFormProps {
  request: RequestDetail;
  /** The driver's own, whose terms fill the form. */
  offer: Offer | undefined;
}

export function OfferForm({ request, offer }: OfferFormProps): ReactNode {
  const t = useOfferText();
  const formText = useFormText();
  const { money } = useRegion();
  const { verifyIfRefused } = useDriverStanding();
  const { field, text, submit, busy } = useApiForm({
    schema: requestsApi.makeOffer.body,
    defaults: {
      price: formatAmount(offer?.price ?? ''),
      vehicleId: offer?.vehicleId ?? '',
      message: offer?.message ?? '',
    },
    toBody: (values) => values,
    send: (body) => call(requestsApi.makeOffer, { id: request.id, body }),
    onSaved: () => showToast(t('sent')),
    onFailure: (error) => verifyIfRefused(error, request.departAt),
  });
  const revises = offer?.status === 'active';
  const price = text('price');
  return (
    <Section title={t(revises ? 'changeOffer' : 'makeOffer')}>
      <TextField label={t('price')} inputMode="decimal" {...price} />
      {!!request.lowestBid && !price.error && (
        <AppText variant="small" color="muted">
          {t('bidAtMost', { price: money(highestNextBid(request.lowestBid)) })}
        </AppText>
      )}
      <VehicleField minSeats={request.passengers} {...field('vehicleId')} />
      <TextField
        label={formText('optional', { label: t('message') })}
        multiline
        {...text('message')}
      />
      <Button label={t(revises ? 'update' : 'send')} writes busy={busy} onPress={submit} />
    </Section>
  );
}
