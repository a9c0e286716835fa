import { once } from 'node:events';
import { expect } from '@playwright/test';
import { buildCustomerData } from '../../src/testing/factories/customer';
import { buildPaymentData } from '../../src/testing/factories/order';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import { describeEachServer, expectError, test } from './support/fixtures';
import {
  buildSyncRecord,
  buildUpdate,
  LATER_TIMESTAMP,
} from './support/syncRecords';

function buildCustomer(overrides = {}) {
  return buildSyncRecord('customer', buildCustomerData(overrides));
}

describeEachServer(() => {
  test('a pull returns a pushed record with its unknown fields', async ({
    client,
  }) => {
    const customer = await client.pushRecord(
      buildCustomer({ unknownField: [{ value: null }] }),
    );

    expect((await client.getPull()).data.records).toEqual([customer]);
  });

  test("a pull omits another account's records", async ({
    client,
    otherClient,
  }) => {
    await otherClient.pushRecord(buildCustomer());

    expect((await client.getPull()).data.records).toEqual([]);
  });

  test('the cursor leads to the next page', async ({ client }) => {
    await client.postPush(Array.from({ length: 500 }, () => buildCustomer()));
    const lastCustomer = await client.pushRecord(buildCustomer());

    const { data: firstPage } = await client.getPull();
    const { data: lastPage } = await client.getPull({
      since: firstPage.cursor,
    });

    expect(firstPage.hasMore).toBe(true);
    expect(lastPage).toMatchObject({ records: [lastCustomer], hasMore: false });
  });

  test('a repeated change returns its first version and the latest record', async ({
    client,
  }) => {
    const scheme = buildSyncRecord('scheme', buildSchemeData());
    const storedScheme = await client.pushRecord(scheme);
    const serverRecord = await client.pushRecord(buildUpdate(storedScheme));

    const response = await client.postPush([scheme]);

    const { version, updatedAt } = storedScheme;
    expect(response.data.results).toEqual([
      { status: 'accepted', version, updatedAt, serverRecord },
    ]);
  });

  test('a stale scheme edit returns 409 with the stored record', async ({
    client,
  }) => {
    const scheme = buildSyncRecord('scheme', buildSchemeData());
    const serverRecord = await client.pushRecord(scheme);

    const response = await client.postPush([
      buildUpdate(scheme, { updatedAt: LATER_TIMESTAMP }),
    ]);

    expect(response.status).toBe(409);
    expect(response.data.results).toEqual([
      { status: 'conflict', serverRecord },
    ]);
  });

  test('a later concurrent edit returns the overwritten record', async ({
    client,
  }) => {
    const customer = buildCustomer();
    const overwrittenRecord = await client.pushRecord(customer);

    const response = await client.postPush([
      buildUpdate(customer, { updatedAt: LATER_TIMESTAMP }),
    ]);

    expect(response.data.results).toMatchObject([
      { status: 'accepted', overwrittenRecord },
    ]);
  });

  test('an earlier concurrent edit is superseded', async ({ client }) => {
    const customer = buildCustomer();
    const serverRecord = await client.pushRecord(
      buildUpdate(customer, { updatedAt: LATER_TIMESTAMP }),
    );

    const response = await client.postPush([customer]);

    expect(response.data.results).toEqual([
      { status: 'superseded', serverRecord },
    ]);
  });

  test("a payment's deletion is final", async ({ client }) => {
    const payment = buildSyncRecord('payment', buildPaymentData());
    await client.pushRecord(payment);
    const tombstone = await client.pushRecord(
      buildUpdate(payment, { deleted: true }),
    );

    const response = await client.postPush([
      buildUpdate(payment, { updatedAt: LATER_TIMESTAMP }),
    ]);

    expect(response.data.results).toEqual([
      { status: 'superseded', serverRecord: tombstone },
    ]);
  });

  test('a future updatedAt is capped at the server time', async ({
    client,
  }) => {
    const { data } = await client.postPush([
      buildUpdate(buildCustomer(), { updatedAt: '2999-01-01T00:00:00.000Z' }),
    ]);

    expect(Date.parse(data.results[0].updatedAt)).toBeLessThanOrEqual(
      Date.parse(data.serverTime),
    );
  });

  test('each record of a batch has its own result', async ({ client }) => {
    const customer = buildCustomer();

    const response = await client.postPush([
      buildCustomer({ name: '' }),
      customer,
      buildUpdate(customer),
      buildCustomer({ unknownField: 'x'.repeat(256 * 1024) }),
    ]);

    expect(response.data.results).toMatchObject([
      { status: 'rejected', code: 'recordInvalid' },
      { status: 'accepted' },
      { status: 'rejected', code: 'recordDuplicated' },
      { status: 'rejected', code: 'recordTooLarge' },
    ]);
  });

  test('a body above 1 MB returns 413', async ({ client }) => {
    const customer = buildCustomer({ unknownField: 'x'.repeat(1024 * 1024) });

    expectError(await client.postPush([customer]), 413, 'bodyTooLarge');
  });

  test("another account's ownerId returns 403", async ({
    client,
    otherClient,
  }) => {
    const overrides = { ownerId: otherClient.session.user.id };

    expectError(await client.getPull(overrides), 403, 'ownerMismatch');
    expectError(await client.postPush([], overrides), 403, 'ownerMismatch');
  });

  test('an unknown knownVersion returns 410', async ({ client }) => {
    const overrides = { knownVersion: 1 };

    expectError(await client.getPull(overrides), 410, 'versionUnknown');
    expectError(await client.postPush([], overrides), 410, 'versionUnknown');
  });

  test('a push is announced on the WebSocket', async ({ client }) => {
    const socket = await client.connectLive();
    await once(socket, 'message');

    const [[message]] = await Promise.all([
      once(socket, 'message'),
      client.pushRecord(buildCustomer()),
    ]);
    socket.close();

    expect(JSON.parse(message)).toEqual({ type: 'changed' });
  });

  test('an invalid token closes the WebSocket with 4401', async ({
    client,
  }) => {
    const [closeCode] = await once(
      await client.connectLive('invalid'),
      'close',
    );

    expect(closeCode).toBe(4401);
  });
});
