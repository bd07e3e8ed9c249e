import { personName } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { setPin, signOut } from '../../api/account';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { showFailure } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useBiometricsSupport } from '../../hooks/useBiometricsSupport';
import { useMe } from '../../hooks/useMe';
import { problemText } from '../../i18n/failureText';
import { useAuthText } from '../../i18n/text/auth';
import { useCommonText } from '../../i18n/text/common';
import { setStage } from '../../storage/session';
import { SignInStep } from './SignInStep';
import { useNewPin } from './useNewPin';

export function SetPinScreen(): ReactNode {
  const t = useAuthText();
  const common = useCommonText();
  const needsName = !useMe().data?.name;
  const biometrics = useBiometricsSupport();
  const newPin = useNewPin();
  const [name, setName] = useState('');
  const [nameProblem, setNameProblem] = useState<string>();
  const save = useAction(setPin, {
    onSuccess: () => setStage(biometrics ? 'offerBiometrics' : 'open'),
  });

  const submit = (): void => {
    const pin = newPin.check();
    const refusal = needsName ? personName.safeParse(name).error?.issues[0]?.message : undefined;
    setNameProblem(refusal);
    if (pin && !refusal) save.mutate({ pin, name: needsName ? name : undefined });
  };

  return (
    <SignInStep
      title={t(needsName ? 'setUpTitle' : 'setPinTitle')}
      hint={t('pinHint')}
      footer={<Button label={common('continue')} writes busy={save.isPending} onPress={submit} />}
    >
      {needsName && (
        <TextField
          label={t('name')}
          value={name}
          onChangeText={setName}
          error={nameProblem && problemText(nameProblem)}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
        />
      )}
      {newPin.fields}
      <Button
        label={t('signOut')}
        kind="quiet"
        small
        onPress={() => void signOut().catch(showFailure)}
      />
    </SignInStep>
  );
}
