import { expect } from '@playwright/test';
import { describeEachServer, expectError, test } from './support/fixtures';

describeEachServer(() => {
  test('the health check reports ok', async ({ client }) => {
    expect((await client.http.get('/health')).data).toEqual({ status: 'ok' });
  });
});

test.describe('stand-in server faults', () => {
  test.use({ serverName: 'stand-in' });
  test.afterEach(({ client }) => client.http.put('/stand-in/faults', {}));

  test('failureStatus fails requests until it is cleared', async ({
    client,
  }) => {
    await client.http.put('/stand-in/faults', { failureStatus: 503 });
    expectError(await client.getPull(), 503, 'serviceUnavailable');

    await client.http.put('/stand-in/faults', { failureStatus: null });

    expect((await client.getPull()).status).toBe(200);
  });

  test("a delayMs above the client's timeout makes requests time out", async ({
    client,
  }) => {
    await client.http.put('/stand-in/faults', { delayMs: 10_000 });

    await expect(client.http.get('/health', { timeout: 100 })).rejects.toThrow(
      'timeout',
    );
  });

  test('an invalid failureStatus is refused', async ({ client }) => {
    const response = await client.http.put('/stand-in/faults', {
      failureStatus: 7,
    });

    expectError(response, 422, 'validationFailed');
  });
});
