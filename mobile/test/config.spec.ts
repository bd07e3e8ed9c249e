import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { colors } from '../src/theme';

const inApp = (...parts) => resolve(__dirname, '..', ...parts);

// What the config and its plugins write into the native projects.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: inApp(), env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('the icon, splash, scheme and identifiers are set', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  expect(pictures.filter((path) => !existsSync(inApp(path)))).toEqual([]);
  expect([splash.backgroundColor, config.backgroundColor]).toEqual([colors.page, colors.page]);
  expect([config.ios.bundleIdentifier, manifest.$.package]).toEqual(['app.sekka', 'app.sekka']);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('sekka');
  expect(application.activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({ data: [{ $: { 'android:scheme': 'sekka' } }] }),
  );
});

test('Android declares these permissions, and strikes out those that libraries would add', () => {
  const named = (action) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === action)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(named(undefined)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(named('remove')).toEqual(['RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW']);
});

test('iOS asks for three permissions, each with its reason in both languages', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) {
    expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales.ar.ios[key]).toMatch(/^[\p{Script=Arabic} .]+$/u);
  }
});

test('Android makes no backup, and neither phone sends plain HTTP to the internet', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.$).not.toHaveProperty(['android:usesCleartextTraffic']);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the layout can be mirrored, and nothing but the app decides when', () => {
  expect(application.$['android:supportsRtl']).toBe('true');
  expect(JSON.stringify([ios.infoPlist, android.strings])).not.toMatch(/(supports|forces)RTL/);
});

test("Gradle's app project finds Notifee's core", () => {
  const { value } = android.gradleProperties.find(({ key }) => key === 'android.extraMavenRepos');
  const [{ url }] = JSON.parse(value);
  expect(existsSync(inApp('android/app', url, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
});
