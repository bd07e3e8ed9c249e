import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { chooseLanguage, restoreLanguage, useLanguageStore } from '../i18n/language';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const forceRTL = jest.spyOn(I18nManager, 'forceRTL').mockImplementation(() => {});

function restart({ mirrored }) {
  I18nManager.isRTL = mirrored;
  useLanguageStore.setState(useLanguageStore.getInitialState());
  return restoreLanguage();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await restart({ mirrored: false });
  jest.clearAllMocks();
});

test('Arabic on an English phone reloads once, and survives a restart', async () => {
  await chooseLanguage('ar');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  await restart({ mirrored: true });
  expect(useLanguageStore.getState()).toEqual({ language: 'ar', chosen: true });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a host that never mirrors is not reloaded in a loop', async () => {
  await chooseLanguage('ar');
  await restart({ mirrored: false });
  await restart({ mirrored: false });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('each later switch gets its own reload, and the same language gets none', async () => {
  await chooseLanguage('en');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  for (const language of ['ar', 'en', 'ar']) {
    await chooseLanguage(language);
    await restart({ mirrored: language === 'ar' });
  }
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
