import { DOCUMENT_NAMES, type WaitingDocument } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirm } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { Card, Row, Stack } from '../../components/Stack';
import { isolate } from '../../i18n/bidi';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useReviewText } from '../../i18n/text/review';
import { useVerificationText } from '../../i18n/text/verification';
import { layout } from '../../theme';
import { DocumentPhoto } from '../Shared/verification/DocumentPhoto';
import { useDecision } from './useDecision';

const PREVIEW = { height: 190 };

interface WaitingCardProps {
  document: WaitingDocument;
  onReject: () => void;
}

export function WaitingCard({ document, onReject }: WaitingCardProps): ReactNode {
  const { id, kind, fileKey, userName, expiresOn, createdAt } = document;
  const t = useReviewText();
  const verification = useVerificationText();
  const format = useFormat();
  const kindName = DOCUMENT_NAMES[kind][useLanguage()];
  const approval = useDecision();
  const about = (action: string): string =>
    t('about', { action, document: kindName, name: userName });
  // It cannot be undone, and the next card's button slides under a finger that taps twice.
  const approve = async (): Promise<void> => {
    const body = format.list([kindName, isolate(userName)]);
    if (await confirm({ title: t('approveTitle'), body, yes: t('approve') }))
      approval.mutate({ id });
  };
  return (
    <Card>
      <Stack gap="none">
        <AppText variant="value">{isolate(userName)}</AppText>
        <AppText variant="small" color="muted">
          {t('sent', { ago: format.ago(createdAt) })}
        </AppText>
      </Stack>
      <Row wrap>
        <Pill label={kindName} />
        {!!expiresOn && (
          <Pill
            tone="waiting"
            label={verification('expiresOn', { date: format.fullDate(expiresOn) })}
          />
        )}
      </Row>
      <DocumentPhoto fileKey={fileKey} name={kindName} style={PREVIEW} />
      <Row>
        <Button
          label={t('reject')}
          name={about(t('reject'))}
          kind="danger"
          small
          writes
          disabled={approval.isPending}
          onPress={onReject}
          style={layout.grow}
        />
        <Button
          label={t('approve')}
          name={about(t('approve'))}
          small
          writes
          busy={approval.isPending}
          onPress={() => void approve()}
          style={layout.grow}
        />
      </Row>
    </Card>
  );
}
