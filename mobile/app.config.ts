import type { ExpoConfig } from 'expo/config';

const PAGE = '#09090B';

const config: ExpoConfig = {
  name: 'Sekka',
  slug: 'sekka',
  scheme: 'sekka',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  ios: { bundleIdentifier: 'app.sekka' },
  android: { package: 'app.sekka', allowBackup: false },
  web: { bundler: 'metro', output: 'single', themeColor: PAGE },
  plugins: ['expo-font', 'expo-localization', 'expo-secure-store', 'expo-local-authentication'],
};

export default config;
