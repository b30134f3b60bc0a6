import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.allone.habittracker';

const config: ExpoConfig = {
  name: 'All One Habit Tracker',
  slug: 'all-one-habit-tracker',
  scheme: 'allone',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    // A restored database would send another phone's pending mutations. The server is the backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#16181D',
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_STEPS',
    ],
    // Expo's template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  plugins: [
    // Listed first so that it runs last.
    './plugins/without-unused-ios-capabilities',
    './plugins/with-health-privacy-link',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks the app when you turn on the app lock.' },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0B7772' }],
    'expo-secure-store',
    [
      'expo-sensors',
      { motionPermission: 'Your phone’s motion sensor counts your steps toward your daily goal.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F5F7',
        dark: { backgroundColor: '#101114' },
      },
    ],
    'expo-sqlite',
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'Today',
            label: 'Water and habits',
            description: 'Log today’s water and habits in one tap.',
            minWidth: '250dp',
            minHeight: '180dp',
            targetCellWidth: 4,
            targetCellHeight: 3,
            resizeMode: 'horizontal|vertical',
            // The shortest period that Android allows.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
    'react-native-health-connect',
  ],
};

export default config;
