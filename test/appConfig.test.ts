import { execSync } from 'node:child_process';

let nativeConfig;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('iOS asks only for the calendar and for location in use', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(keys.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    // expo-dev-client adds this key, and its build phase strips it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('Android declares only location, playback, network and vibration', () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('audio is the only background mode on iOS', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iCloud backs up the stores', () => {
  expect(nativeConfig.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("Android uses the app's own backup rules", () => {
  expect(nativeConfig.android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
