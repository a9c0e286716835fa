import { loadDemoAccount } from '../demo/loadDemoAccount';
import { printMailMessage } from '../mail/MailMessage';
import { startMailServer } from '../mail/startMailServer';
import { prepareDatabase, startApi, startWorker } from './api';
import {
  API_HOST,
  API_PORT,
  API_URL,
  BUILD_DIRECTORY,
  DATABASE_URL,
} from './environment';

/** Starts the API with the demo account, the Celery worker, and an SMTP server that prints mail. */
export async function startBackend(): Promise<void> {
  const mailServer = await startMailServer({
    port: 0,
    onMessage: printMailMessage,
  });
  const options = {
    databaseUrl: DATABASE_URL,
    host: API_HOST,
    port: API_PORT,
    smtpPort: mailServer.port,
  };
  await prepareDatabase(options);
  await startWorker(options, [
    '--beat',
    `--schedule=${BUILD_DIRECTORY}/celerybeat-schedule`,
  ]);
  await startApi(options);
  await loadDemoAccount(API_URL);
}
