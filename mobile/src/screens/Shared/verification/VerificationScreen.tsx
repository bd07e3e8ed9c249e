import {
  type DocumentKind,
  documentsApi,
  type IdentityDocument,
  mayBook,
  mayDrive,
} from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { QueryView, Unloaded } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useMe } from '../../../hooks/useMe';
import { useFormat } from '../../../i18n/format';
import { useCommonText } from '../../../i18n/text/common';
import { useVerificationText } from '../../../i18n/text/verification';
import type { ScreenProps } from '../../../navigation/routes';
import { useToday } from '../../Passenger/search/useToday';
import { DocumentCard } from './DocumentCard';

export function VerificationScreen({ navigation, route }: ScreenProps<'Verification'>): ReactNode {
  const t = useVerificationText();
  const common = useCommonText();
  const format = useFormat();
  const today = useToday();
  const me = useMe();
  const documents = useApiQuery(documentsApi.list, {}, { saved: false });
  const user = me.data;
  if (!user) {
    return (
      <Screen title={t('title')}>
        <Unloaded query={me} />
      </Screen>
    );
  }

  const wantsToDrive = route.params?.need === 'licence';
  const drivesToday = mayDrive(user, today);
  const canDrive = drivesToday && mayDrive(user, route.params?.day ?? today);
  const isMet = wantsToDrive ? canDrive : mayBook(user);

  const newest = (kind: DocumentKind): IdentityDocument | undefined =>
    documents.data?.items.find((each) => each.kind === kind);
  const isSent = (kind: DocumentKind): boolean =>
    ['pending', 'approved'].includes(newest(kind)?.status ?? '');
  const isWaiting =
    (mayBook(user) || (isSent('id_front') && isSent('id_back'))) &&
    (!wantsToDrive || isSent('licence')) &&
    documents.data?.items.some(({ status }) => status === 'pending');
  const verdict = (): ReactNode => {
    if (isMet)
      return (
        <Notice tone="good" icon="shield-checkmark" text={t(canDrive ? 'mayDrive' : 'mayBook')} />
      );
    if (isWaiting) return <Notice tone="waiting" icon="time-outline" text={t('waiting')} />;
    if (drivesToday && user.licenceExpiresOn) {
      const date = format.fullDate(user.licenceExpiresOn);
      return <Notice tone="waiting" text={t('licenceEnds', { date })} />;
    }
    if (mayBook(user)) return <Notice text={t('licenceOnly')} />;
    return <Notice text={t(wantsToDrive || user.activeRole === 'driver' ? 'toDrive' : 'toBook')} />;
  };
  const card = (kind: DocumentKind): ReactNode => (
    <DocumentCard kind={kind} document={newest(kind)} user={user} today={today} />
  );

  return (
    <Screen
      title={t('title')}
      footer={isMet && <Button label={common('continue')} onPress={navigation.goBack} />}
    >
      <QueryView query={documents}>
        {() => (
          <>
            {verdict()}
            <Section title={t('identity')}>
              {card('id_front')}
              {card('id_back')}
            </Section>
            <Section title={t('forDrivers')}>{card('licence')}</Section>
            <AppText variant="small" color="muted" align="center">
              {t('private')}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
