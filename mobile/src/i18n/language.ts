import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Language, LANGUAGES } from '@sekka/contract';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { applyDirection } from '../platform/direction';

export const LANGUAGE_KEY = 'sekka.language';

/** Each language by its own name, whichever one the app is in. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

/** Until one is `chosen`, the language is the device's. */
export const useLanguageStore = create<{ language: Language; chosen: boolean }>(() => ({
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
  chosen: false,
}));

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function useIsRtl(): boolean {
  return useLanguage() === 'ar';
}

export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(LANGUAGE_KEY);
  const language = LANGUAGES.find((each) => each === stored);
  if (language) useLanguageStore.setState({ language, chosen: true });
  await applyDirection(useLanguageStore.getState().language);
}

/** Stored first, since a phone reloads to mirror its layout. */
export async function chooseLanguage(language: Language): Promise<void> {
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
  useLanguageStore.setState({ language, chosen: true });
  await applyDirection(language);
}
