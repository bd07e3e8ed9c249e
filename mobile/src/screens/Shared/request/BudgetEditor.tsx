import { type RequestDetail, requestsApi } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { call } from '../../../api/client';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/Field';
import { Row, Stack } from '../../../components/Stack';
import { showToast } from '../../../components/Toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatAmount } from '../../../i18n/format';
import { useCommonText } from '../../../i18n/text/common';
import { useOfferText } from '../../../i18n/text/offer';
import { usePostRequestText } from '../../../i18n/text/postRequest';
import { layout } from '../../../theme';

function BudgetForm({
  request,
  onDone,
}: {
  request: RequestDetail;
  onDone: () => void;
}): ReactNode {
  const t = useOfferText();
  const common = useCommonText();
  const label = usePostRequestText()('budget');
  const { text, submit, busy } = useApiForm({
    schema: requestsApi.setBudget.body,
    defaults: { budget: formatAmount(request.budget ?? '') },
    toBody: ({ budget }) => ({ budget: budget.trim() || null }),
    send: (body) => call(requestsApi.setBudget, { id: request.id, body }),
    onSaved: () => {
      showToast(t('budgetSaved'));
      onDone();
    },
  });
  return (
    <Stack gap="sm">
      <TextField label={label} inputMode="decimal" autoFocus {...text('budget')} />
      <Row>
        <Button
          label={common('cancel')}
          kind="secondary"
          small
          onPress={onDone}
          style={layout.grow}
        />
        <Button
          label={common('save')}
          small
          writes
          busy={busy}
          onPress={submit}
          style={layout.grow}
        />
      </Row>
    </Stack>
  );
}

export function BudgetEditor({ request }: { request: RequestDetail }): ReactNode {
  const t = useOfferText();
  const [editing, setEditing] = useState(false);
  if (editing) return <BudgetForm request={request} onDone={() => setEditing(false)} />;
  return (
    <Button
      label={t('changeBudget')}
      icon="swap-vertical"
      kind="secondary"
      small
      writes
      onPress={() => setEditing(true)}
    />
  );
}
