import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './localStack';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test)\/|\/__tests__\/|node_modules\/(leaflet|react-dom|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

execFileSync('expo', ['export', '-p', 'ios', '-p', 'android', '--source-maps'], {
  cwd: PROJECT_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    EXPO_PUBLIC_API_URL: 'https://limni.example.org',
    GOOGLE_MAPS_ANDROID_API_KEY: 'not-part-of-the-javascript-bundle',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
  },
});

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB, no development code in ${sources.length} files`,
  );
}
