import { expect } from '@playwright/test';
import { SMTP_PORT_LOCK } from '../support/environment';
import { describeEachServer, expectError, test } from './support/fixtures';

describeEachServer(() => {
  test('password reset refuses a code that was not sent', async ({
    client,
  }) => {
    const { email } = client.session.user;

    const response = await client.http.post('/auth/password-reset/confirm', {
      email,
      code: '123456',
      password: 'new-password',
    });

    expectError(response, 400, 'resetCodeInvalid');
  });

  test.describe('after a reset with the mailed code', SMTP_PORT_LOCK, () => {
    test.beforeEach(async ({ client, captureMail }) => {
      const { email } = client.session.user;
      const message = await captureMail(() =>
        client.http.post('/auth/password-reset/request', { email }),
      );
      await client.http.post('/auth/password-reset/confirm', {
        email,
        code: message.text.match(/\d{6}/)?.[0],
        password: 'new-password',
      });
    });

    test('sign-in accepts the new password', async ({ client }) => {
      expect((await client.signIn('new-password')).status).toBe(200);
    });

    test('refresh refuses the token of an earlier session', async ({
      client,
    }) => {
      expectError(await client.refreshSession(), 401, 'tokenInvalid');
    });
  });
});
