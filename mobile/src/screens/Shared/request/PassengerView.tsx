import { useNavigation } from '@react-navigation/native';
import { type Offer, type RequestDetail, requestsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { isFailure } from '../../../api/failure';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/Dialog';
import { Section } from '../../../components/Section';
import { Message } from '../../../components/States';
import { showFailure } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useRegion } from '../../../hooks/useRegion';
import { isolate } from '../../../i18n/bidi';
import { useOfferText } from '../../../i18n/text/offer';
import type { Navigation } from '../../../navigation/routes';
import { BudgetEditor } from './BudgetEditor';
import { OfferCard } from './OfferCard';
import { RequestFacts } from './RequestFacts';

export function PassengerView({ request }: { request: RequestDetail }): ReactNode {
  const t = useOfferText();
  const { money } = useRegion();
  const navigation = useNavigation<Navigation>();
  const accept = useAction(
    ({ id, version }: Offer) =>
      call(requestsApi.acceptOffer, { id, body: { expectedVersion: version } }),
    {
      onSuccess: ({ id }) => navigation.navigate('Booking', { id }),
      onError: (error) =>
        isFailure(error, 'verification_required')
          ? navigation.navigate('Verification')
          : showFailure(error),
    },
  );
  const cancel = useAction(() => call(requestsApi.cancel, { id: request.id }));

  const naming = ({ price, driver }: Offer): Record<string, string> => ({
    price: money(price),
    name: isolate(driver.name),
  });
  // The offer is held as it was asked about, so a price that changes meanwhile is refused.
  const askToAccept = async (offer: Offer): Promise<void> => {
    const question = { title: t('acceptTitle', naming(offer)), body: t('acceptBody') };
    if (await confirm({ ...question, yes: t('acceptYes') })) accept.mutate(offer);
  };
  const askToCancel = async (): Promise<void> => {
    const question = { title: t('cancelTitle'), body: t('cancelBody'), no: t('keepRequest') };
    if (await confirm({ ...question, yes: t('cancelRequest'), danger: true })) cancel.mutate();
  };

  const offers = request.offers.filter(({ status }) => status !== 'withdrawn');
  const isOpen = request.status === 'open';
  return (
    <>
      {offers.length === 0 && request.takesOffers && (
        <Message icon="hourglass-outline" title={t('waiting')} hint={t('waitingHint')} />
      )}
      {offers.length > 0 && (
        <Section title={t('offers')}>
          {offers.map((offer) => (
            <OfferCard
              key={offer.id}
              offer={offer}
              lowest={offers.length > 1 && offer.price === request.lowestBid}
              action={
                isOpen && (
                  <Button
                    label={t('accept')}
                    name={t('acceptName', naming(offer))}
                    small
                    writes
                    disabled={accept.isPending}
                    busy={accept.isPending && accept.variables.id === offer.id}
                    onPress={() => void askToAccept(offer)}
                    style={{ minWidth: 96 }}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
      <RequestFacts request={request}>{isOpen && <BudgetEditor request={request} />}</RequestFacts>
      {isOpen && (
        <Button
          label={t('cancelRequest')}
          kind="danger"
          writes
          busy={cancel.isPending}
          onPress={() => void askToCancel()}
        />
      )}
    </>
  );
}
