import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

interface LocalStackOptions {
  databaseUrl: string;
  /** The API's port. The stub upstreams and the mailbox take the next two. */
  apiPort: number;
  /** The address that the API binds to and that clients use. */
  apiHost: string;
  /** Name of the directory under .data/ for media and mail. */
  dataDirectoryName: string;
  previewOrigins: string[];
}

export interface LocalStack {
  apiUrl: string;
  upstreamsUrl: string;
  smtpPort: number;
  dataDirectory: string;
  mailDirectory: string;
  /** Environment variables of every server process. */
  settings: Record<string, string>;
  /** Shell commands to run in `SERVER_DIRECTORY`. */
  commands: { api: string; upstreams: string; mailbox: string };
}

/** Describes a server whose ordinary settings point at the stub upstreams and the local mailbox. */
export function describeLocalStack(options: LocalStackOptions): LocalStack {
  const { databaseUrl, apiHost, apiPort } = options;
  const upstreamsPort = apiPort + 1;
  const smtpPort = apiPort + 2;
  const apiUrl = `http://${apiHost}:${apiPort}`;
  const upstreamsUrl = `http://127.0.0.1:${upstreamsPort}`;
  const dataDirectory = path.join(PROJECT_DIRECTORY, '.data', options.dataDirectoryName);
  const mailDirectory = path.join(dataDirectory, 'mail');

  return {
    apiUrl,
    upstreamsUrl,
    smtpPort,
    dataDirectory,
    mailDirectory,
    settings: {
      DATABASE_URL: databaseUrl,
      CELERY_BROKER_URL: databaseUrl.replace(/^[^:]+/, 'sqla+postgresql+psycopg'),
      SECRET_KEY: 'development-only-secret-key-never-deployed',
      PUBLIC_URL: apiUrl,
      MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
      MAIL_SERVER: '127.0.0.1',
      MAIL_PORT: String(smtpPort),
      MAIL_DEFAULT_SENDER: 'Limni <limni@example.org>',
      STUB_UPSTREAMS_URL: upstreamsUrl,
      FLOOD_SERVICE_URL: `${upstreamsUrl}/flood-service`,
      WEATHER_URL: `${upstreamsUrl}/weather`,
      ROUTING_URL: `${upstreamsUrl}/routing`,
      FETCH_ALLOWED_HOSTS: '127.0.0.1',
      CORS_ORIGINS: options.previewOrigins.join(','),
      WEB_CONCURRENCY: '1',
      PYTHONUNBUFFERED: '1',
    },
    commands: {
      api: `.venv/bin/gunicorn --bind ${apiHost}:${apiPort} --graceful-timeout 1`,
      upstreams: `.venv/bin/python -m dev.upstreams --port ${upstreamsPort}`,
      mailbox: `.venv/bin/python -m dev.mailbox --port ${smtpPort} --directory "${mailDirectory}"`,
    },
  };
}
