import { expect } from '@playwright/test';
import { PASSWORD } from './support/ContractClient';
import { describeEachServer, expectError, test } from './support/fixtures';

describeEachServer(() => {
  test('sign-in ignores email case and surrounding spaces', async ({
    client,
  }) => {
    const { user } = client.session;

    const response = await client.signIn(
      PASSWORD,
      ` ${user.email.toUpperCase()} `,
    );

    expect(response.data.user).toEqual(user);
  });

  test('sign-in refuses a wrong password', async ({ client }) => {
    expectError(await client.signIn('wrong'), 401, 'invalidCredentials');
  });

  test('sign-up refuses an email that has an account', async ({ client }) => {
    const body = { email: client.session.user.email, password: PASSWORD };

    const response = await client.http.post('/auth/signup', body);

    expectError(response, 409, 'emailTaken');
  });

  test('sign-up refuses a short password', async ({ client }) => {
    const body = { email: 'mara@example.com', password: '1234567' };

    const response = await client.http.post('/auth/signup', body);

    expectError(response, 422, 'validationFailed');
  });

  test('a repeated refresh returns the same rotated token', async ({
    client,
  }) => {
    const { data: firstSession } = await client.refreshSession();
    const { data: secondSession } = await client.refreshSession();

    expect(firstSession.refreshToken).toEqual(expect.any(String));
    expect(firstSession.refreshToken).not.toBe(client.session.refreshToken);
    expect(secondSession.refreshToken).toBe(firstSession.refreshToken);
  });

  test('refresh refuses a token that is two rotations old', async ({
    client,
  }) => {
    const { data: session } = await client.refreshSession();
    await client.refreshSession(session.refreshToken);

    expectError(await client.refreshSession(), 401, 'tokenInvalid');
  });

  test('sign-out revokes both tokens', async ({ client }) => {
    const { refreshToken } = client.session;

    await client.http.post('/auth/signout', { refreshToken });

    expectError(await client.refreshSession(), 401, 'tokenInvalid');
    expectError(await client.getPull(), 401, 'tokenInvalid');
  });
});
