import { EventEmitter, once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import type { AxiosResponse } from 'axios';
import type { MailMessage } from '../../../dev/mail/MailMessage';
import { startMailServer } from '../../../dev/mail/startMailServer';
import { startStandInServer } from '../../../dev/stand-in-server/startStandInServer';
import type { ErrorCode } from '../../../dev/stand-in-server/types';
import { API_URL, SMTP_PORT } from '../../support/environment';
import { ContractClient } from './ContractClient';

const SERVER_NAMES = ['real', 'stand-in'] as const;

interface TestFixtures {
  serverName: (typeof SERVER_NAMES)[number];
  serverUrl: string;
  client: ContractClient;
  otherClient: ContractClient;
  /** Runs `action` and returns the message that it causes the server to mail to `client`. Needs `SMTP_PORT_LOCK`. */
  captureMail: (action: () => Promise<unknown>) => Promise<MailMessage>;
}

const mailEvents = new EventEmitter();

function emitMail(message: MailMessage): void {
  mailEvents.emit(message.to, message);
}

export const test = baseTest.extend<TestFixtures, { standInUrl: string }>({
  standInUrl: [
    async ({}, use) => {
      const server = await startStandInServer({ port: 0, onMail: emitMail });
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],
  serverName: ['real', { option: true }],
  serverUrl: ({ serverName, standInUrl }, use) =>
    use(serverName === 'real' ? API_URL : standInUrl),
  client: async ({ serverUrl }, use) =>
    use(await ContractClient.signUp(serverUrl)),
  otherClient: async ({ serverUrl }, use) =>
    use(await ContractClient.signUp(serverUrl)),
  captureMail: async ({ client }, use) => {
    const mailServer = await startMailServer({
      port: SMTP_PORT,
      onMessage: emitMail,
    });
    await use(async action => {
      const [[message]] = await Promise.all([
        once(mailEvents, client.session.user.email),
        action(),
      ]);
      return message;
    });
    await mailServer.close();
  },
});

/** Declares the same tests for the real server and for the stand-in server. */
export function describeEachServer(declareTests: () => void): void {
  for (const serverName of SERVER_NAMES) {
    test.describe(`${serverName} server`, () => {
      test.use({ serverName });
      declareTests();
    });
  }
}

export function expectError(
  response: AxiosResponse,
  status: number,
  code: ErrorCode,
): void {
  expect([response.status, response.data.code]).toEqual([status, code]);
}
