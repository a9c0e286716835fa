import { API_PORT } from './environment';
import { printAddresses } from './printAddresses';
import { assertPortsAvailable, runScript } from './processes';
import { startBackend } from './startBackend';

runScript(async () => {
  await assertPortsAvailable({ API_PORT });
  await startBackend();
  printAddresses({ API: API_PORT });
});
