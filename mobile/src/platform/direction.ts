import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@sekka/contract';
import { reloadAppAsync } from 'expo';
import { I18nManager, type TextStyle } from 'react-native';

const RELOADED_FOR = 'sekka.reloadedFor';

/** React Native swaps left and right for text in a mirrored layout. */
export const textAlign: Record<'start' | 'end' | 'center', TextStyle['textAlign']> = {
  start: 'left',
  end: 'right',
  center: 'center',
};

/** A phone mirrors the whole app at once, so no view needs telling. */
export const directionProps: (rtl: boolean) => object = () => ({});

/** Mirroring takes a reload. The note prevents a loop on a host that ignores the request. */
export async function applyDirection(language: Language): Promise<void> {
  const rtl = language === 'ar';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return AsyncStorage.removeItem(RELOADED_FOR);
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === language) return;
  await AsyncStorage.setItem(RELOADED_FOR, language);
  await reloadAppAsync();
}
