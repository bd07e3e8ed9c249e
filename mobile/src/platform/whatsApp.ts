import { openURL } from 'expo-linking';

/**
 * Opens a chat with a number given as digits, and says whether it opened. `canOpenURL` is not
 * asked, as it denies an installed app whose scheme the manifest does not declare.
 */
export function openChat(digits: string): Promise<boolean> {
  return openURL(`whatsapp://send?phone=${digits}`).then(
    () => true,
    () => false,
  );
}
