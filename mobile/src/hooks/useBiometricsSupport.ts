import { useEffect, useState } from 'react';
import { showFailure } from '../components/Toast';
import { canUseBiometrics } from '../platform/biometrics';

export function useBiometricsSupport(): boolean {
  const [supported, setSupported] = useState(false);
  useEffect(() => void canUseBiometrics().then(setSupported, showFailure), []);
  return supported;
}
