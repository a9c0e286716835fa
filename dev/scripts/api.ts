import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { BUILD_DIRECTORY, REDIS_URL, SERVER_DIRECTORY } from './environment';
import {
  isPortListening,
  PrerequisiteError,
  runCommand,
  startService,
  waitForPort,
} from './processes';

const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');
const DEFAULT_REDIS_PORT = 6379;

export interface ApiOptions {
  databaseUrl: string;
  host: string;
  port: number;
  smtpPort: number;
}

function createSpawnOptions({ databaseUrl, smtpPort }: ApiOptions) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const mediaDirectory = join(BUILD_DIRECTORY, 'media', databaseName);
  mkdirSync(mediaDirectory, { recursive: true });
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      // Celery warns over several lines when it runs as root, as it does in CI.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser",
      MAIL_FROM: 'pelmet@example.com',
      MEDIA_DIRECTORY: mediaDirectory,
      SIGNING_KEY: 'development-only-signing-key-0123456789',
      ...process.env,
      DATABASE_URL: databaseUrl.replace('postgresql+psycopg:', 'postgresql:'),
      REDIS_URL,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      SMTP_SECURITY: 'none',
      TASK_QUEUE_NAME: databaseName,
    },
  };
}

/** Creates the database if it is absent, migrates it and loads the public library. */
export async function prepareDatabase(
  options: ApiOptions,
  { shouldReset = false } = {},
): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  const runPython = (...args: string[]) =>
    runCommand(PYTHON_PATH, args, createSpawnOptions(options));
  await runPython(
    join(__dirname, 'create_database.py'),
    ...(shouldReset ? ['--reset'] : []),
  );
  await runPython('-m', 'alembic', 'upgrade', 'head');
  await runPython('-m', 'pelmet.library.load', 'library-content/manifest.json');
}

export async function startApi(options: ApiOptions): Promise<void> {
  const args = `-m uvicorn pelmet.main:create_app --factory --host ${options.host} --port ${options.port} --log-level warning --timeout-keep-alive 600`;
  startService(PYTHON_PATH, args.split(' '), createSpawnOptions(options));
  await waitForPort(options.port);
}

export async function startWorker(
  options: ApiOptions,
  extraArgs: string[] = [],
): Promise<void> {
  const { hostname, port } = new URL(REDIS_URL);
  if (!(await isPortListening(Number(port || DEFAULT_REDIS_PORT), hostname))) {
    console.warn(
      'Redis is not running, so background jobs and live updates are off. Start Redis, or set REDIS_URL.',
    );
    return;
  }
  const args =
    '-m celery --quiet --app pelmet.jobs.worker worker --pool solo --without-mingle --without-gossip';
  startService(
    PYTHON_PATH,
    [...args.split(' '), ...extraArgs],
    createSpawnOptions(options),
  );
}
