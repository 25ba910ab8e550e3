import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8', stdio: 'pipe' },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

function readLocale(locale) {
  return JSON.parse(readFileSync(config.locales[locale], 'utf8'));
}

it('declares the identifiers and the URL scheme', () => {
  expect(config).toMatchObject({
    scheme: 'pactbook',
    ios: { bundleIdentifier: 'com.pactbook.app' },
    android: { package: 'com.pactbook.app' },
  });
});

it('turns Android backup off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('allows plain HTTP on iOS only to the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

// Gradle later merges in the libraries' own permissions, such as CAMERA and POST_NOTIFICATIONS.
it("declares no unused permission in the app's Android manifest", () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    // expo-image-picker requires it for the camera on Android 9 and earlier.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares no unused permission on iOS', () => {
  expect(usageKeys.toSorted()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

describe.each([
  ['en', 'Pactbook'],
  ['zh-Hans', '合账'],
])('the locale %s', (locale, appName) => {
  it(`names the app ${appName}`, () => {
    expect(readLocale(locale)).toMatchObject({
      ios: { CFBundleDisplayName: appName },
      android: { app_name: appName },
    });
  });

  it.each(usageKeys)('translates %s', (key) => {
    expect(readLocale(locale).ios[key]).toContain(appName);
  });
});
