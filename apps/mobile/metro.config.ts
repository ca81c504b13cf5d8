import { getDefaultConfig } from 'expo/metro-config';

function validateReleaseApiUrl(apiUrl: string | undefined): void {
  if (URL.parse(apiUrl ?? '')?.protocol !== 'https:') {
    throw new Error(
      'EXPO_PUBLIC_HOLIDAY_API_URL must be the https:// address of the holiday server in a release build; ' +
        `received ${JSON.stringify(apiUrl)}. See docs/building.md.`,
    );
  }
}

// Every release build (EAS, Gradle, Xcode, `expo run`, `expo export`) bundles through Expo CLI, which sets NODE_ENV
// and reads the .env files before it loads this file.
if (process.env.NODE_ENV === 'production') {
  validateReleaseApiUrl(process.env.EXPO_PUBLIC_HOLIDAY_API_URL);
}

export default getDefaultConfig(__dirname);
