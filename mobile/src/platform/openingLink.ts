import * as Linking from 'expo-linking';
import { useSession } from '../storage/session';

// A link can arrive while the app is locked, before there is a navigator to hear it. The phone
// also keeps its last link across a reload, so one that has been opened must be cleared there.
let waiting = Linking.getLinkingURL();
Linking.addEventListener('url', ({ url }) => {
  if (useSession.getState().stage === 'open') Linking.clearInitialURL();
  else waiting = url;
});

/** The link that the app should open once its owner is in. */
export function openingLink(): string | null {
  Linking.clearInitialURL();
  return waiting;
}

export function forgetOpeningLink(): void {
  waiting = null;
}
