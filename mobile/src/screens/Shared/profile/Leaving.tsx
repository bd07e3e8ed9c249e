import type { ReactNode } from 'react';
import { deleteAccount, signOut } from '../../../api/account';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/Dialog';
import { Stack } from '../../../components/Stack';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useProfileText } from '../../../i18n/text/profile';

export function Leaving(): ReactNode {
  const t = useProfileText();
  const leave = useAction(() => signOut());
  const remove = useAction(deleteAccount, { onSuccess: () => showToast(t('deleted')) });

  const askToLeave = async (): Promise<void> => {
    const question = { title: t('signOut'), body: t('signOutBody'), yes: t('signOut') };
    if (await confirm(question)) leave.mutate();
  };
  const askToRemove = async (): Promise<void> => {
    const answers = { yes: t('deleteForGood'), no: t('keepAccount'), danger: true };
    if (await confirm({ title: t('deleteTitle'), body: t('deleteBody'), ...answers }))
      remove.mutate();
  };

  return (
    <Stack gap="sm">
      <Button
        label={t('signOut')}
        icon="log-out-outline"
        kind="secondary"
        busy={leave.isPending}
        disabled={remove.isPending}
        onPress={() => void askToLeave()}
      />
      <Button
        label={t('deleteAccount')}
        icon="trash-outline"
        kind="danger"
        writes
        busy={remove.isPending}
        onPress={() => void askToRemove()}
      />
    </Stack>
  );
}
