import { expect } from '@playwright/test';
import { SMTP_PORT_LOCK } from '../support/environment';
import { describeEachServer, expectError, test } from './support/fixtures';

describeEachServer(() => {
  test('account deletion refuses a wrong password', async ({ client }) => {
    expectError(await client.deleteAccount('wrong'), 403, 'invalidCredentials');
  });

  test(
    'both tokens of a deleted account report the deletion',
    SMTP_PORT_LOCK,
    async ({ client, captureMail }) => {
      await captureMail(() => client.deleteAccount());

      expectError(await client.postPush([]), 401, 'accountDeleted');
      expectError(await client.refreshSession(), 401, 'accountDeleted');
    },
  );

  test(
    'account deletion is confirmed by mail',
    SMTP_PORT_LOCK,
    async ({ client, captureMail }) => {
      const message = await captureMail(() => client.deleteAccount());

      expect(message.subject).toBe('Your Pelmet account has been deleted');
    },
  );
});
