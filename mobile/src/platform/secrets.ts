import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall, so a secret counts only beside a mark that does not.
const markOf = (key: string): string => `${key}.written`;

export const secrets = {
  async read(key: string): Promise<string | null> {
    if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(key, options);
    await secrets.remove(key);
    return null;
  },
  async write(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(markOf(key), 'yes');
  },
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
