import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { describeLocalStack, PROJECT_DIRECTORY, SERVER_DIRECTORY } from './localStack';

const METRO_PORT = 8081;
/** This computer's LAN address, for a phone. Without it, every server binds to loopback. */
const lanHost = process.env.LIMNI_DEV_HOST;

const stack = describeLocalStack({
  databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///limni_dev',
  apiHost: lanHost ?? '127.0.0.1',
  apiPort: 8000,
  dataDirectoryName: 'development',
  previewOrigins: [`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`],
});
const serverOptions = { cwd: SERVER_DIRECTORY, env: { ...stack.settings, ...process.env } };

function prepareServer(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/gunicorn'))) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  mkdirSync(stack.dataDirectory, { recursive: true });
  const { status } = spawnSync('.venv/bin/python', ['-m', 'dev.prepare'], {
    ...serverOptions,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function startProcesses(): void {
  const celery = '.venv/bin/celery --quiet --app limni.worker';
  const serverCommands = {
    ...stack.commands,
    pull: '.venv/bin/python -m dev.first_pull',
    worker: `${celery} worker --concurrency 2`,
    beat: `${celery} beat --schedule "${path.join(stack.dataDirectory, 'beat-schedule')}"`,
  };
  const metro = {
    name: 'metro',
    command: `expo start --port ${METRO_PORT} ${lanHost ? '--lan' : '--localhost'}`,
    cwd: PROJECT_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_URL: stack.apiUrl,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  };
  const serverProcesses = Object.entries(serverCommands).map(([name, command]) => ({
    name,
    command,
    ...serverOptions,
  }));

  concurrently([...serverProcesses, metro], {
    killOthersOn: 'failure',
    prefixColors: 'auto',
  }).result.catch(() => process.exit(1));
}

prepareServer();
console.log(`
  App preview   http://localhost:${METRO_PORT}/preview.html
  Back office   ${stack.apiUrl}/admin
  API           ${stack.apiUrl}
`);
startProcesses();
