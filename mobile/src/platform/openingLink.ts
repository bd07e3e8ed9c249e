import * as Linking from 'expo-linking';

// A link can arrive while the app is locked, before there is a navigator to hear it.
let waiting = Linking.getLinkingURL();
Linking.addEventListener('url', ({ url }) => (waiting = url));

/** The link that the app should open once its owner is in. */
export function openingLink(): string | null {
  return waiting;
}

export function forgetOpeningLink(): void {
  waiting = null;
}
