import * as LocalAuthentication from 'expo-local-authentication';

export async function canUseBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** The phone's own passcode is no substitute: the fallback is Sekka's PIN. */
export async function passBiometrics(promptMessage: string, cancelLabel: string): Promise<boolean> {
  const options = { promptMessage, cancelLabel, disableDeviceFallback: true };
  return (await LocalAuthentication.authenticateAsync(options)).success;
}
