import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'au.workdayalarm.app';
// The `background` tokens of src/ui, so that the splash screen fades into the first screen.
const LIGHT_BACKGROUND_COLOR = '#F7F3EC';
const DARK_BACKGROUND_COLOR = '#0E111A';

const config: ExpoConfig = {
  name: 'Workday Alarm',
  slug: 'workday-alarm',
  version: '1.0.0',
  scheme: 'workdayalarm',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#FFAB3D',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // The Expo template and expo-file-system request these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The first version with AlarmKit.
    deploymentTarget: '26.0',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/with-android-backup-disabled',
    './plugins/with-ios-alarms',
  ],
};

export default config;
