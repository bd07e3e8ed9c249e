import type { ExpoConfig } from 'expo/config';

// The theme's page colour; this file is read by Node, outside the app's bundle.
const PAGE = '#09090B';

const REASONS = {
  en: {
    CFBundleDisplayName: 'Sekka',
    NSCameraUsageDescription: 'Sekka uses the camera to photograph your documents and vehicles.',
    NSPhotoLibraryUsageDescription:
      'Sekka opens your photos so that you can choose ones to upload.',
    NSFaceIDUsageDescription: 'Sekka uses Face ID to unlock without your PIN.',
  },
  ar: {
    CFBundleDisplayName: 'سكة',
    NSCameraUsageDescription: 'يستخدم سكة الكاميرا لتصوير مستنداتك ومركباتك.',
    NSPhotoLibraryUsageDescription: 'يفتح سكة صورك لتختار منها ما تريد رفعه.',
    NSFaceIDUsageDescription: 'يستخدم سكة بصمة الوجه لفتح التطبيق دون الرقم السري.',
  },
};

const faceIDPermission = REASONS.en.NSFaceIDUsageDescription;

const config: ExpoConfig = {
  name: 'Sekka',
  slug: 'sekka',
  scheme: 'sekka',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: {
    en: { ios: REASONS.en, android: { app_name: REASONS.en.CFBundleDisplayName } },
    ar: { ios: REASONS.ar, android: { app_name: REASONS.ar.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: 'app.sekka',
    infoPlist: {
      // Plain HTTP reaches only a machine on the local network, as in development.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.sekka',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  web: { bundler: 'metro', output: 'single', themeColor: PAGE, favicon: './assets/icon.png' },
  plugins: [
    'expo-font',
    // With `supportsRTL` or `forcesRTL` set here, iOS would undo the language chosen in the app.
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PAGE }],
    [
      'expo-image-picker',
      {
        cameraPermission: REASONS.en.NSCameraUsageDescription,
        photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-build-properties',
      // Notifee ships its Android core as a local Maven repository. The path is from android/app.
      {
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
  ],
};

export default config;
