import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'pl.rozeta.app';
const BRAND_COLOR = '#1A2845';

const config: ExpoConfig = {
  name: 'Rozeta',
  slug: 'rozeta',
  scheme: 'rozeta',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'pl' },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withStoreBackup',
    '@rnmapbox/maps',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Rozeta doda wybrane wydarzenie do Twojego kalendarza.',
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['pl', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Rozeta użyje lokalizacji, aby pokazać najbliższe kościoły. Lokalizacja nie opuszcza telefonu.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
