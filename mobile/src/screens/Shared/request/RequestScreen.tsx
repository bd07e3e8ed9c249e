import type { ReactNode } from 'react';
import { isFailure } from '../../../api/failure';
import { QueryView } from '../../../components/QueryView';
import { RouteTitle } from '../../../components/RouteTitle';
import { Screen } from '../../../components/Screen';
import { Message } from '../../../components/States';
import { useFormat } from '../../../i18n/format';
import { useRequestText } from '../../../i18n/text/request';
import type { ScreenProps } from '../../../navigation/routes';
import { AuctionCard } from './AuctionCard';
import { DriverView } from './DriverView';
import { Outcome } from './Outcome';
import { PassengerView } from './PassengerView';
import { useRequest } from './useRequest';

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const t = useRequestText();
  const format = useFormat();
  const query = useRequest(route.params.id);
  if (isFailure(query.error, 'not_found')) {
    return (
      <Screen title={t('request')}>
        <Message icon="lock-closed-outline" title={t('gone')} hint={t('goneHint')} />
      </Screen>
    );
  }
  const { data } = query;
  return (
    <Screen
      title={data ? <RouteTitle from={data.originCity} to={data.destCity} /> : t('request')}
      subtitle={data && format.dayAndTime(data.departAt)}
      // Pinned, so that it stays in view while bids are read or typed.
      footer={
        data?.takesOffers &&
        data.endsAt && (
          <AuctionCard request={data} endsAt={data.endsAt} receivedAt={query.dataUpdatedAt} />
        )
      }
    >
      <QueryView query={query}>
        {(request) => (
          <>
            {!request.takesOffers && <Outcome request={request} />}
            {request.side === 'passenger' ? (
              <PassengerView key={request.id} request={request} />
            ) : (
              <DriverView key={request.id} request={request} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
