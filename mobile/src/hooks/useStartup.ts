import { loadAsync } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '../api/connection';
import { showFailure } from '../components/Toast';
import { restoreLanguage } from '../i18n/language';
import { restoreSession } from '../storage/session';
import { fontFiles } from '../theme/fontFiles';

watchConnection();
// Left alone, the splash screen gives way to the empty page that is drawn while the fonts load.
void preventAutoHideAsync();

/** True once the first screen can be drawn. A part that fails is reported, and stops no other. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const parts = [loadAsync(fontFiles), restoreLanguage(), restoreSession()];
    void Promise.all(parts.map((part) => part.catch(showFailure))).then(() => setReady(true));
  }, []);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  return ready;
}
