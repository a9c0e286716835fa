import { prepareDatabase, startApi, startWorker } from '../../dev/scripts/api';
import { runScript } from '../../dev/scripts/processes';
import { API_OPTIONS } from './environment';

// Every test signs up a new account from the same address.
process.env.RATE_LIMIT_PER_ADDRESS = '100000';
process.env.PASSWORD_HASH_ROUNDS = '4';

runScript(async () => {
  await prepareDatabase(API_OPTIONS, { shouldReset: true });
  await startWorker(API_OPTIONS);
  await startApi(API_OPTIONS);
});
