import { type RequestDetail, requestsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useAction } from '../../../hooks/useAction';
import { useOfferText } from '../../../i18n/text/offer';
import { useRequestText } from '../../../i18n/text/request';
import { OfferCard } from './OfferCard';
import { OfferForm } from './OfferForm';
import { RequestFacts } from './RequestFacts';

export function DriverView({ request }: { request: RequestDetail }): ReactNode {
  const t = useOfferText();
  const words = useRequestText();
  const withdraw = useAction((id: string) => call(requestsApi.withdrawOffer, { id }));
  const askToWithdraw = async (id: string): Promise<void> => {
    const question = { title: t('withdrawTitle'), body: t('withdrawBody'), yes: t('withdraw') };
    if (await confirm({ ...question, danger: true })) withdraw.mutate(id);
  };

  const { offers, lowestBid, ownPrice, takesOffers } = request;
  const [offer] = offers;
  return (
    <>
      {!!ownPrice && ownPrice === lowestBid && (
        <Notice tone="good" icon="trophy-outline" text={t('youLead')} />
      )}
      {!!ownPrice && !!lowestBid && ownPrice !== lowestBid && (
        <Notice tone="bad" text={t('outbid')} />
      )}
      <RequestFacts request={request} />
      {offer && (
        <Section title={words('yourOffer')}>
          <OfferCard offer={offer} />
        </Section>
      )}
      {takesOffers && <OfferForm request={request} offer={offer} />}
      {takesOffers && offer?.status === 'active' && (
        <Button
          label={t('withdraw')}
          kind="danger"
          writes
          busy={withdraw.isPending}
          onPress={() => void askToWithdraw(offer.id)}
        />
      )}
    </>
  );
}
