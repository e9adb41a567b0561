import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from '@dev/scripts/localStack';

import { APP_URL, PREVIEW_PORT, stack } from './stack';

const START_TIMEOUT_MS = 600_000;

function describeServerProcess(command: string, port: number | string) {
  return {
    command,
    port: Number(port),
    cwd: SERVER_DIRECTORY,
    env: stack.settings,
    timeout: START_TIMEOUT_MS,
  };
}

function describePreviewProcess() {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dev/preview/dist');
  return {
    command: [
      'npx expo export --platform web',
      `npx sirv "${outputDirectory}" --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
    ].join(' && '),
    url: APP_URL,
    cwd: path.dirname(outputDirectory),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: START_TIMEOUT_MS,
  };
}

/** Starts the real server on a new database, the stub upstreams, the mailbox and the preview. */
export function createBaseConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  const prepareCommand = isSeeded
    ? '.venv/bin/python -m dev.prepare --reset && .venv/bin/python -m dev.first_pull'
    : '.venv/bin/python -m dev.prepare --reset --no-seed';
  const apiCommand = `${prepareCommand} && ${stack.commands.api} --log-level warning`;

  return {
    // All tests share one database.
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    outputDir: path.join(stack.dataDirectory, 'results'),
    use: {
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium') },
    },
    webServer: [
      describeServerProcess(stack.commands.upstreams, new URL(stack.upstreamsUrl).port),
      describeServerProcess(stack.commands.mailbox, stack.smtpPort),
      describeServerProcess(apiCommand, new URL(stack.apiUrl).port),
      ...(process.env.E2E_APP_URL ? [] : [describePreviewProcess()]),
      // With E2E_PORT=8000, screenshots use the seeded server of a running `npm run dev`.
    ].map((server) => ({ ...server, reuseExistingServer: isSeeded })),
  };
}
