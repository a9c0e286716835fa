import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildCustomerData } from '../../../testing/factories/customer';
import { buildOrderData } from '../../../testing/factories/order';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { ApiError } from '../../api/ApiError';
import { AuthApi } from '../../api/AuthApi';

let sockets;

async function acceptRecords({ records }) {
  return {
    results: records.map(({ updatedAt }) => ({
      status: 'accepted',
      version: 1,
      updatedAt,
    })),
    serverTime: new Date().toISOString(),
  };
}

async function startEngine() {
  const services = await createTestAccountServices();
  const serverTime = new Date().toISOString();
  const pushRecords = jest
    .spyOn(services.api, 'pushRecords')
    .mockImplementation(acceptRecords);
  const pullRecords = jest
    .spyOn(services.api, 'pullRecords')
    .mockResolvedValue({
      records: [],
      cursor: '0',
      hasMore: false,
      missingMedia: [],
      serverTime,
    });
  services.syncEngine.start();
  await jest.advanceTimersByTimeAsync(0);
  pullRecords.mockClear();

  async function saveCustomer() {
    await services.recordStore.createRecord('customer', buildCustomerData());
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...services, pushRecords, pullRecords, saveCustomer };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = [];
  global.WebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('pushes after a save', async () => {
  const { saveCustomer, recordStore } = await startEngine();

  await saveCustomer();

  expect(recordStore.getRecords('customer')).toMatchObject([
    { isPending: false },
  ]);
});

it('pulls every 60 s', async () => {
  const { pullRecords } = await startEngine();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(pullRecords).toHaveBeenCalledTimes(2);
});

it('keeps a save pending while offline and pushes it on reconnect', async () => {
  const { platform, saveCustomer, syncEngine } = await startEngine();
  platform.network.setOnline(false);
  await saveCustomer();
  expect(syncEngine.getStatus()).toMatchObject({
    failure: 'offline',
    pendingCount: 1,
  });

  platform.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(syncEngine.getStatus()).toMatchObject({
    failure: null,
    pendingCount: 0,
  });
});

it('retries a 5xx after 1, 2 and 4 s', async () => {
  const { pushRecords, saveCustomer } = await startEngine();
  const startTimeMs = Date.now();
  const attemptTimesMs = [];
  pushRecords.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startTimeMs);
    throw new ApiError(503, 'serviceUnavailable');
  });

  await saveCustomer();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000]);
});

it('sends only an unexpected error to the crash reporter', async () => {
  const { platform, pullRecords, syncEngine } = await startEngine();
  const reportError = jest.spyOn(platform.crashReporter, 'reportError');
  const unexpectedError = new ApiError(403, 'ownerMismatch');
  pullRecords
    .mockRejectedValueOnce(new ApiError(null, 'timeout'))
    .mockRejectedValueOnce(unexpectedError);

  await syncEngine.syncNow();
  await syncEngine.syncNow();

  expect(reportError.mock.calls).toEqual([[unexpectedError]]);
});

it('leaves no timer and makes no request after it stops', async () => {
  const { pushRecords, saveCustomer, syncEngine } = await startEngine();

  await syncEngine.stop();
  await saveCustomer();

  expect(pushRecords).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

describe('live updates', () => {
  it('runs one sync for a burst of messages', async () => {
    const { pullRecords } = await startEngine();

    [1, 2, 3].forEach(() => sockets[0].onmessage());
    await jest.advanceTimersByTimeAsync(0);

    expect(pullRecords).toHaveBeenCalledTimes(1);
  });

  it('reconnects with a refreshed token after the token expires', async () => {
    jest
      .spyOn(AuthApi.prototype, 'refreshSession')
      .mockResolvedValue({ accessToken: 'refreshed', refreshToken: 'rotated' });
    await startEngine();

    sockets[0].onclose({ code: 4401 });
    await jest.advanceTimersByTimeAsync(1_000);
    sockets[1].onopen();

    expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"refreshed"}');
  });
});

describe('a deleted draft order', () => {
  it.each([
    ['is restored by a payment', 'payment', { amount: '50' }, false],
    [
      'is restored by a confirmation',
      'orderStatus',
      { status: 'confirmed' },
      false,
    ],
    [
      'stays deleted after a cancellation',
      'orderStatus',
      { status: 'cancelled' },
      true,
    ],
  ])(
    '%s from another device',
    async (_outcome, type, data, expectedDeleted) => {
      const { recordStore, syncEngine, pullRecords } = await startEngine();
      const { id, updatedAt } = await recordStore.createRecord(
        'order',
        buildOrderData(),
      );
      await recordStore.deleteRecord('order', id);
      pullRecords.mockResolvedValue({
        records: [
          {
            type,
            id,
            version: 2,
            updatedAt,
            deleted: false,
            data: { ...data, orderId: id },
          },
        ],
        cursor: '2',
        hasMore: false,
        missingMedia: [],
        serverTime: updatedAt,
      });

      await syncEngine.syncNow();

      expect(recordStore.getRecord('order', id).deleted).toBe(expectedDeleted);
    },
  );
});

it('reports the first sync as complete only once its downloads are queued', async () => {
  const { api, syncEngine } = await createTestAccountServices();
  const serverTime = new Date().toISOString();
  const record = {
    type: 'scheme',
    id: 'scheme',
    changeId: 'change',
    version: 1,
    updatedAt: serverTime,
    deleted: false,
    data: buildSchemeData(),
  };
  jest.spyOn(api, 'pushRecords').mockImplementation(acceptRecords);
  jest.spyOn(api, 'pullRecords').mockResolvedValue({
    records: [record],
    cursor: '1',
    hasMore: false,
    missingMedia: [],
    serverTime,
  });
  jest.spyOn(api, 'downloadMedia').mockReturnValue(new Promise(() => {}));
  const statuses = [];
  syncEngine.subscribe(() => statuses.push(syncEngine.getStatus()));

  syncEngine.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(statuses.find(status => status.lastSyncedAt).downloadCount).toBe(1);
});
