import { spawnSync } from 'node:child_process';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://limni.example.org',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Expo CLI evaluates app.config.ts and applies the config plugins in memory. */
function introspectConfig(overrides = {}) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ...RELEASE_ENVIRONMENT, ...overrides },
  });
}

describe('settings', () => {
  it.each(['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY'])(
    'fails a release without %s, naming it',
    (name) => {
      expect(introspectConfig({ [name]: undefined })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(`requires ${name} in the environment`),
      });
    },
  );

  it('fails a release with a cleartext API URL', () => {
    expect(introspectConfig({ EXPO_PUBLIC_API_URL: 'http://limni.example.org' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must start with https://'),
    });
  });

  it('requires none to start the development server', () => {
    const { status } = introspectConfig({
      NODE_ENV: 'development',
      EXPO_PUBLIC_API_URL: undefined,
      GOOGLE_MAPS_ANDROID_API_KEY: undefined,
    });

    expect(status).toBe(0);
  });
});

describe('native projects', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const { android, ios } = JSON.parse(introspectConfig().stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  it('writes the map key into the Android manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  it('declares only location, network and vibration in the Android manifest', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('excludes the session token from Android backups', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('declares only foreground location on iOS', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('adopts the scene life cycle, without which an Xcode 27 build crashes at launch', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});
