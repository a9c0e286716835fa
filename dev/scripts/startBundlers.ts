import {
  API_PORT,
  METRO_PORT,
  PREVIEW_PORT,
  ROOT_DIRECTORY,
} from './environment';
import { startService, waitForPort } from './processes';

/** Starts Metro for devices and Vite for the preview. */
export async function startBundlers(
  extraEnvironment: Record<string, string> = {},
): Promise<void> {
  const options = {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...extraEnvironment, API_PORT: String(API_PORT) },
  };
  startService(
    'node_modules/.bin/react-native',
    ['start', '--no-interactive', `--port=${METRO_PORT}`],
    options,
  );
  startService(
    'node_modules/.bin/vite',
    [
      '--config=dev/vite.config.mjs',
      '--logLevel=warn',
      `--port=${PREVIEW_PORT}`,
    ],
    options,
  );
  await Promise.all([waitForPort(METRO_PORT), waitForPort(PREVIEW_PORT)]);
}
