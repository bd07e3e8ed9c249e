import { requestsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { isFailure } from '../../../api/failure';
import { useApiPages } from '../../../api/queries';
import { Button, IconButton } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Message } from '../../../components/States';
import { useOfferText } from '../../../i18n/text/offer';
import type { ScreenProps } from '../../../navigation/routes';
import { RequestRow } from '../../Shared/request/RequestRow';

export function MatchingRequestsScreen({ navigation }: ScreenProps<'MatchingRequests'>): ReactNode {
  const t = useOfferText();
  const requests = useApiPages(requestsApi.matching, {});
  const openRoutes = (): void => navigation.navigate('SavedRoutes');
  const unverified = isFailure(requests.error, 'verification_required');
  return (
    <Screen
      title={t('matching')}
      scrolls={unverified}
      actions={<IconButton icon="map-outline" label={t('savedRoutes')} onPress={openRoutes} />}
    >
      {unverified ? (
        <Message icon="shield-outline" title={t('verifyFirst')} hint={t('verifyHint')}>
          <Button
            label={t('verify')}
            onPress={() => navigation.navigate('Verification', { need: 'licence' })}
          />
        </Message>
      ) : (
        <PagedList
          query={requests}
          renderItem={(request) => <RequestRow request={request} />}
          empty={
            <Message icon="megaphone-outline" title={t('noMatches')} hint={t('noMatchesHint')}>
              <Button label={t('savedRoutes')} kind="secondary" onPress={openRoutes} />
            </Message>
          }
        />
      )}
    </Screen>
  );
}
