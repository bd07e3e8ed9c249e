import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { showFailure } from '../../components/Toast';
import { useAuthText } from '../../i18n/text/auth';
import { setStage } from '../../storage/session';
import { setBiometricUnlock } from './biometricUnlock';
import { SignInStep } from './SignInStep';

export function BiometricsScreen(): ReactNode {
  const t = useAuthText();
  const turnOn = (): void => {
    setBiometricUnlock(true).then((on) => on && setStage('open'), showFailure);
  };
  const choices = (
    <>
      <Button label={t('biometricsOn')} onPress={turnOn} />
      <Button label={t('notNow')} kind="secondary" onPress={() => setStage('open')} />
    </>
  );
  return (
    <SignInStep title={t('biometricsTitle')} hint={t('biometricsHint')} footer={choices}>
      <Stack grow align="center" justify="center">
        <Icon name="finger-print" size={120} color="accent" />
      </Stack>
    </SignInStep>
  );
}
