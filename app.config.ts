import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

function requireSettings(...names: string[]): void {
  const missingNames = names.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`This build requires ${missingNames.join(' and ')} in the environment`);
  }
}

function validateReleaseSettings(): void {
  requireSettings('EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY');
  // Both platforms block cleartext HTTP in a release, which would then always appear offline.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
  }
}

/** Adds the settings that come from the environment to app.json. */
export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  // Expo CLI sets NODE_ENV to production whenever it bundles a release.
  if (process.env.NODE_ENV === 'production') validateReleaseSettings();

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const configWithMaps: ExpoConfig = {
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
  };

  // Prebuild writes the key into the Android manifest. Without it, a debug build crashes too.
  return withDangerousMod(configWithMaps, [
    'android',
    (androidConfig) => {
      requireSettings('GOOGLE_MAPS_ANDROID_API_KEY');
      return androidConfig;
    },
  ]);
}
