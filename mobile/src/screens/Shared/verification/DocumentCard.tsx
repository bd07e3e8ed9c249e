import {
  DOCUMENT_NAMES,
  type DocumentKind,
  hasExpired,
  type IdentityDocument,
  type User,
} from '@sekka/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Card, Row, Stack } from '../../../components/Stack';
import { isolate } from '../../../i18n/bidi';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useVerificationText } from '../../../i18n/text/verification';
import { DateField } from '../../../platform/DateField';
import { DocumentPhoto, photoFrame } from './DocumentPhoto';
import { DocumentPill } from './DocumentPill';
import { useDocumentForm } from './useDocumentForm';

const ACTIONS = {
  missing: 'add',
  pending: 'replace',
  rejected: 'replace',
  approved: 'renew',
  expired: 'renew',
} as const;

const THUMB = { width: 88, height: 60 };

interface DocumentCardProps {
  kind: DocumentKind;
  /** The newest of its kind. */
  document: IdentityDocument | undefined;
  user: User;
  today: string;
}

export function DocumentCard({ kind, document, user, today }: DocumentCardProps): ReactNode {
  const t = useVerificationText();
  const format = useFormat();
  const name = DOCUMENT_NAMES[kind][useLanguage()];
  // A new photo of the same licence has the same date; a renewed licence does not.
  const sentExpiry = (document?.status !== 'approved' && document?.expiresOn) || '';
  const { expiry, add, failure, progress, prompt } = useDocumentForm(kind, today, sentExpiry);

  const isLicence = kind === 'licence';
  const approvedUntil = isLicence ? user.licenceExpiresOn : null;
  const lapsed = approvedUntil !== null && hasExpired(approvedUntil, today);
  const isVerified = (isLicence ? user.driverStatus : user.idStatus) === 'verified';
  const status = document?.status ?? (isVerified ? 'approved' : 'missing');
  const state = status === 'approved' && lapsed ? 'expired' : status;
  const label =
    progress === null ? t(ACTIONS[state]) : t('sending', { percent: Math.round(progress * 100) });

  return (
    <Card role="group" aria-label={name}>
      <Row gap="md">
        {document ? (
          <DocumentPhoto fileKey={document.fileKey} name={name} style={THUMB} />
        ) : (
          <View style={[photoFrame, THUMB]}>
            <Icon name={isLicence ? 'car-outline' : 'card-outline'} size={26} color="muted" />
          </View>
        )}
        <Stack gap="xs" align="flex-start" grow>
          <AppText variant="strong">{name}</AppText>
          <DocumentPill state={state} />
        </Stack>
      </Row>
      {!!document?.reason && (
        <Notice tone="bad" text={t('reason', { reason: isolate(document.reason) })} />
      )}
      {status === 'pending' && !!document?.expiresOn && (
        <AppText variant="small" color="muted">
          {t('expiresOn', { date: format.fullDate(document.expiresOn) })}
        </AppText>
      )}
      {approvedUntil !== null && (
        <AppText variant="small" color={lapsed ? 'bad' : 'muted'}>
          {t(lapsed ? 'expiredOn' : 'validUntil', { date: format.fullDate(approvedUntil) })}
        </AppText>
      )}
      {isLicence && <DateField label={t('expiry')} mode="date" {...expiry} />}
      {failure && (
        <Notice
          tone="bad"
          text={failure.text}
          action={
            <Button label={t('sendAgain')} kind="quiet" small writes onPress={failure.retry} />
          }
        />
      )}
      {(isLicence || status !== 'approved') && (
        <Button
          label={label}
          name={t('about', { action: label, document: name })}
          kind="secondary"
          icon="camera-outline"
          small
          writes
          busy={progress !== null}
          onPress={() => void add()}
        />
      )}
      {prompt}
    </Card>
  );
}
