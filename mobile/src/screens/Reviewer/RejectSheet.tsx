import { DOCUMENT_NAMES, reviewApi, type WaitingDocument } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { isolate } from '../../i18n/bidi';
import { problemText } from '../../i18n/failureText';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useReviewText } from '../../i18n/text/review';
import { useDecision } from './useDecision';

interface RejectSheetProps {
  /** Null while it is closed. */
  document: WaitingDocument | null;
  onClose: () => void;
}

export function RejectSheet({ document, onClose }: RejectSheetProps): ReactNode {
  const t = useReviewText();
  const format = useFormat();
  const language = useLanguage();
  const rejection = useDecision(onClose);
  // Kept with its document's id, so that it survives a look at the photo and reaches nobody else.
  const [draft, setDraft] = useState<{ id?: string; reason: string; problem?: string }>();
  const id = document?.id;
  const { reason, problem } = draft && draft.id === id ? draft : { reason: '', problem: undefined };

  const submit = (): void => {
    const refusal = reviewApi.reject.body.safeParse({ reason }).error?.issues[0]?.message;
    setDraft({ id, reason, problem: refusal });
    if (id !== undefined && refusal === undefined) rejection.mutate({ id, reason });
  };

  return (
    <Sheet open={document !== null} onClose={onClose} title={t('rejectTitle')}>
      {document && (
        <AppText variant="strong">
          {format.list([DOCUMENT_NAMES[document.kind][language], isolate(document.userName)])}
        </AppText>
      )}
      <TextField
        label={t('reason')}
        placeholder={t('reasonHint')}
        multiline
        autoFocus
        value={reason}
        error={problem && problemText(problem)}
        onChangeText={(typed) => setDraft({ id, reason: typed })}
      />
      <Button
        label={t('reject')}
        kind="danger"
        writes
        busy={rejection.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
