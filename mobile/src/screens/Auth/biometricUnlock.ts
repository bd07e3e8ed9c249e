import { useAuthText } from '../../i18n/text/auth';
import { passBiometrics } from '../../platform/biometrics';
import { setStage, updateSession } from '../../storage/session';

function prompt(): Promise<boolean> {
  return passBiometrics(useAuthText.now('unlockPrompt'), useAuthText.now('usePin'));
}

/** Turning it on takes one successful try, which proves that it works. */
export async function setBiometricUnlock(on: boolean): Promise<boolean> {
  const biometricsOn = on && (await prompt());
  await updateSession({ biometricsOn });
  return biometricsOn;
}

export async function unlockWithBiometrics(): Promise<void> {
  if (await prompt()) setStage('open');
}
