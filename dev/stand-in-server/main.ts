import { printMailMessage } from '../mail/MailMessage';
import { API_PORT } from '../scripts/environment';
import { startStandInServer } from './startStandInServer';

async function main(): Promise<void> {
  const server = await startStandInServer({
    port: API_PORT,
    onMail: printMailMessage,
  });
  await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await server.close();
}

main();
