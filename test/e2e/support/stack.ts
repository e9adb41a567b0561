import { describeLocalStack } from '@dev/scripts/localStack';

/** First of the four consecutive ports that a run uses. */
const apiPort = Number(process.env.E2E_PORT ?? 8100);

export const PREVIEW_PORT = apiPort + 3;

/** With E2E_APP_URL set to a running Metro's app.html, the static export is skipped. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${PREVIEW_PORT}/`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = `/limni_e2e_${apiPort}`;

export const stack = describeLocalStack({
  databaseUrl: databaseUrl.href,
  apiHost: '127.0.0.1',
  apiPort,
  dataDirectoryName: `e2e-${apiPort}`,
  previewOrigins: [new URL(APP_URL).origin],
});
