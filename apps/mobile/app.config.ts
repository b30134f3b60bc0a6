import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'All One Habit Tracker',
  slug: 'all-one-habit-tracker',
  scheme: 'allone',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: { package: 'app.allone.habittracker' },
  ios: { bundleIdentifier: 'app.allone.habittracker' },
  plugins: ['expo-secure-store', 'expo-sqlite', 'expo-localization'],
};

export default config;
