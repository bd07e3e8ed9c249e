import { PIN_LENGTH } from '@sekka/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { signOut, unlock } from '../../api/account';
import { Button } from '../../components/Button';
import { confirm } from '../../components/Dialog';
import { DigitsField } from '../../components/DigitsField';
import { showFailure } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useAuthText } from '../../i18n/text/auth';
import { useSession } from '../../storage/session';
import { unlockWithBiometrics } from './biometricUnlock';
import { SignInStep } from './SignInStep';
import { wrongPinText } from './wrongPinText';

function tryBiometrics(): void {
  unlockWithBiometrics().catch(showFailure);
}

export function UnlockScreen(): ReactNode {
  const t = useAuthText();
  const biometricsOn = useSession((session) => session.saved?.biometricsOn);
  const [pin, setPin] = useState('');
  const attempt = useAction((digits: string) => unlock(digits).finally(() => setPin('')));
  useEffect(() => {
    if (biometricsOn) tryBiometrics();
  }, [biometricsOn]);

  const forgot = async (): Promise<void> => {
    if (await confirm({ title: t('forgotPin'), body: t('forgotPinBody'), yes: t('signOut') }))
      await signOut();
  };
  return (
    <SignInStep
      title={t('unlockTitle')}
      hint={t('unlockHint')}
      footer={
        <Button
          label={t('forgotPin')}
          kind="quiet"
          onPress={() => void forgot().catch(showFailure)}
        />
      }
    >
      <DigitsField
        label={t('pin')}
        length={PIN_LENGTH}
        secureTextEntry
        autoFocus={!biometricsOn}
        value={pin}
        onChangeText={setPin}
        onFilled={(digits) => !attempt.isPending && attempt.mutate(digits)}
        error={wrongPinText(attempt.data)}
      />
      {biometricsOn && (
        <Button
          label={t('useBiometrics')}
          icon="finger-print"
          kind="secondary"
          onPress={tryBiometrics}
        />
      )}
    </SignInStep>
  );
}
