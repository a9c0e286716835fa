import { API_PORT, METRO_PORT, PREVIEW_PORT } from './environment';
import { printAddresses } from './printAddresses';
import { assertPortsAvailable, runScript } from './processes';
import { startBackend } from './startBackend';
import { startBundlers } from './startBundlers';

runScript(async () => {
  await assertPortsAvailable({ API_PORT, METRO_PORT, PREVIEW_PORT });
  await startBackend();
  await startBundlers();
  printAddresses({ Preview: PREVIEW_PORT, API: API_PORT, Metro: METRO_PORT });
});
