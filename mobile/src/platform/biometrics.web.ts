export async function canUseBiometrics(): Promise<boolean> {
  return false;
}

export const passBiometrics = canUseBiometrics;
