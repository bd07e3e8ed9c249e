import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { watchConnection } from '../api/connection';
import { showFailure } from '../components/Toast';
import { restoreLanguage } from '../i18n/language';
import { restoreSession } from '../storage/session';
import { fontFiles } from '../theme/fontFiles';

watchConnection();

/** True once the first screen can be drawn. A part that fails is reported, and stops no other. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const parts = [loadAsync(fontFiles), restoreLanguage(), restoreSession()];
    void Promise.all(parts.map((part) => part.catch(showFailure))).then(() => setReady(true));
  }, []);
  return ready;
}
