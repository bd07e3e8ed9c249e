import { meApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { remember } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/Field';
import { showToast } from '../../../components/Toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAuthText } from '../../../i18n/text/auth';
import { useProfileText } from '../../../i18n/text/profile';

/** Give it the saved name as its key too, so that it starts afresh from a new one. */
export function NameForm({ name }: { name: string }): ReactNode {
  const t = useProfileText();
  const auth = useAuthText();
  const form = useApiForm({
    schema: meApi.update.body,
    defaults: { name },
    toBody: (values) => values,
    send: (body) => call(meApi.update, { body }),
    onSaved: (user) => {
      remember(meApi.get, {}, user);
      showToast(t('nameSaved'));
    },
  });
  return (
    <>
      <TextField
        label={auth('name')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.text('name')}
      />
      {form.values.name.trim() !== name && (
        <Button label={t('saveName')} small writes busy={form.busy} onPress={form.submit} />
      )}
    </>
  );
}
