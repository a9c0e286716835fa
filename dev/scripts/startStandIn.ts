import { loadDemoAccount } from '../demo/loadDemoAccount';
import {
  API_PORT,
  API_URL,
  METRO_PORT,
  PREVIEW_PORT,
  ROOT_DIRECTORY,
} from './environment';
import { printAddresses } from './printAddresses';
import {
  assertPortsAvailable,
  runScript,
  startService,
  waitForPort,
} from './processes';
import { startBundlers } from './startBundlers';

runScript(async () => {
  await assertPortsAvailable({ API_PORT, METRO_PORT, PREVIEW_PORT });
  startService('node_modules/.bin/tsx', ['dev/stand-in-server/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_PORT: String(API_PORT) },
  });
  await waitForPort(API_PORT);
  await loadDemoAccount(API_URL);
  await startBundlers({
    VITE_STAND_IN_FAULTS_URL: `${API_URL}/stand-in/faults`,
  });
  printAddresses({
    Preview: PREVIEW_PORT,
    'Stand-in API': API_PORT,
    Metro: METRO_PORT,
  });
});
