import { type DocumentKind, documentsApi, hasExpired } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { ApiFailure } from '../../../api/failure';
import { refreshOwnData } from '../../../api/queryClient';
import { upload } from '../../../api/upload';
import { useAction } from '../../../hooks/useAction';
import type { BoundField } from '../../../hooks/useApiForm';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { failureText, problemText } from '../../../i18n/failureText';

interface DocumentForm {
  expiry: BoundField<string>;
  /** Asks for a photo and sends it. */
  add(): Promise<void>;
  /** After a failure, with a way to send the same photo again. */
  failure: { text: string; retry(): void } | null;
  progress: number | null;
  prompt: ReactNode;
}

export function useDocumentForm(
  kind: DocumentKind,
  today: string,
  sentExpiry: string,
): DocumentForm {
  const { pick, prompt } = usePhotoPicker();
  const [expiresOn, setExpiresOn] = useState(sentExpiry);
  const [dateProblem, setDateProblem] = useState<string>();
  const [progress, setProgress] = useState(0);
  const body = { kind, expiresOn };

  const send = useAction(
    async (uri: string) => {
      setProgress(0);
      await upload(documentsApi.submit, { body }, uri, setProgress);
      // Busy until the list shows the new document, or the card would say "Not sent" again.
      await refreshOwnData();
    },
    {
      onError: (error) =>
        setDateProblem(error instanceof ApiFailure ? error.fields.expiresOn : undefined),
    },
  );

  // The date is checked first, so that nobody photographs a licence in vain.
  const isDateGood = (): boolean => {
    const expired = expiresOn !== '' && hasExpired(expiresOn, today);
    const problem =
      documentsApi.submit.body.safeParse(body).error?.issues[0]?.message ??
      (expired ? 'licence_expired' : undefined);
    setDateProblem(problem);
    return problem === undefined;
  };

  return {
    expiry: {
      value: expiresOn,
      error: dateProblem && problemText(dateProblem),
      onChange: (day) => {
        setExpiresOn(day);
        setDateProblem(undefined);
      },
    },
    add: async () => {
      const uri = isDateGood() ? await pick() : null;
      if (uri !== null) send.mutate(uri);
    },
    failure: send.isError
      ? {
          text: failureText(send.error),
          retry: () => void (isDateGood() && send.mutate(send.variables)),
        }
      : null,
    progress: send.isPending ? progress : null,
    prompt,
  };
}
