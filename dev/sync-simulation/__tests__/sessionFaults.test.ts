import { ApiError } from '../../../src/services/api/ApiError';
import { AuthApi } from '../../../src/services/api/AuthApi';
import { HttpClient } from '../../../src/services/api/HttpClient';
import { SessionManager } from '../../../src/services/session/SessionManager';
import { SessionStorage } from '../../../src/services/session/SessionStorage';
import { createInMemoryPlatformServices } from '../../../src/testing/createInMemoryPlatformServices';
import { buildCustomerData } from '../../../src/testing/factories/customer';
import { AccountSeeder } from '../../AccountSeeder';
import { startStandInServer } from '../../stand-in-server/startStandInServer';

let server;
let sessionManagers = [];

beforeAll(async () => {
  server = await startStandInServer({ port: 0 });
});
afterAll(() => server.close());
afterEach(async () => {
  await Promise.all(
    sessionManagers.map(sessionManager => sessionManager.close()),
  );
  sessionManagers = [];
  jest.restoreAllMocks();
});

function buildCredentials() {
  return {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'test-password',
  };
}

async function launchApp(platform = createInMemoryPlatformServices()) {
  const sessionManager = new SessionManager(platform, { apiUrl: server.url });
  sessionManagers.push(sessionManager);
  await sessionManager.restoreSession();
  const getServices = () => sessionManager.getState().services;
  return {
    platform,
    sessionManager,
    getServices,
    syncNow: () => getServices().syncEngine.syncNow(),
    async restartApp() {
      await sessionManager.close();
      return launchApp(platform);
    },
  };
}

/** An offline device whose account has one customer that is not synced. */
async function launchWithPendingCustomer() {
  const account = await AccountSeeder.signUp(server.url, buildCredentials());
  const app = await launchApp();
  app.platform.network.setOnline(false);
  await app.sessionManager.signIn(account.credentials);
  await app
    .getServices()
    .recordStore.createRecord('customer', buildCustomerData());
  await app.getServices().mediaStore.importBytes(new Uint8Array([1]), 'jpg');

  async function countLocalItems() {
    const keys = await app.platform.keyValueStorage
      .openDatabase(`user-${account.userId}`)
      .getAllKeys();
    return keys.length + app.platform.files.bytesByPath.size;
  }

  function reconnectUntilSignedOut() {
    return new Promise(resolve => {
      app.sessionManager.subscribe(resolve);
      app.platform.network.setOnline(true);
    });
  }
  return { ...app, account, countLocalItems, reconnectUntilSignedOut };
}

it('creates the settings in the device currency at sign-up', async () => {
  const { sessionManager, getServices } = await launchApp();

  await sessionManager.signUp(buildCredentials());

  expect(getServices().recordStore.getRecords('settings')).toMatchObject([
    { id: getServices().user.id, data: { currency: 'GBP' } },
  ]);
});

it('starts signed in, with its data and without a request, while offline', async () => {
  const { restartApp } = await launchWithPendingCustomer();
  const sendRequest = jest.spyOn(HttpClient.prototype, 'sendRequest');

  const { getServices } = await restartApp();

  expect(getServices().recordStore.getRecords('customer')).toHaveLength(1);
  expect(sendRequest).not.toHaveBeenCalled();
});

it('stays signed in when a refresh response is lost before a restart', async () => {
  const { account, platform, restartApp } = await launchWithPendingCustomer();
  const restarted = await restartApp();
  const { refreshSession } = AuthApi.prototype;
  const lostRefresh = jest
    .spyOn(AuthApi.prototype, 'refreshSession')
    .mockImplementation(async function (...parameters) {
      await refreshSession.apply(this, parameters);
      throw new ApiError(null, 'timeout');
    });
  platform.network.setOnline(true);
  await restarted.syncNow();
  lostRefresh.mockRestore();

  await (await restarted.restartApp()).syncNow();

  expect(await account.fetchRecords('customer')).toHaveLength(1);
});

describe('a refused refresh token', () => {
  async function reconnectWithRevokedToken() {
    const app = await launchWithPendingCustomer();
    const { refreshToken } = await new SessionStorage(
      app.platform.secureStorage,
    ).loadSession();
    await new AuthApi(new HttpClient(server.url)).signOut(refreshToken);
    await app.sessionManager.restoreSession();
    await app.reconnectUntilSignedOut();
    return app;
  }

  it('ends the session as expired', async () => {
    const { sessionManager } = await reconnectWithRevokedToken();

    expect(sessionManager.getState()).toMatchObject({
      endedSession: { endReason: 'sessionExpired' },
    });
  });

  it('keeps pending data for the next sign-in', async () => {
    const { account, sessionManager, syncNow } =
      await reconnectWithRevokedToken();

    await sessionManager.signIn(account.credentials);
    await syncNow();

    expect(await account.fetchRecords('customer')).toHaveLength(1);
  });
});

it('stays signed out after a restart', async () => {
  const { sessionManager, restartApp } = await launchWithPendingCustomer();

  await sessionManager.signOut();

  expect((await restartApp()).sessionManager.getState()).toEqual({
    status: 'signedOut',
  });
});

describe('another account signs in while data is pending', () => {
  async function switchAccount() {
    const app = await launchWithPendingCustomer();
    const otherAccount = await AccountSeeder.signUp(
      server.url,
      buildCredentials(),
    );
    await app.sessionManager.signOut();
    app.platform.network.setOnline(true);
    await app.sessionManager.signIn(otherAccount.credentials);
    await app.syncNow();
    return { ...app, otherAccount };
  }

  it('keeps the data hidden and unsent', async () => {
    const { account, otherAccount, getServices } = await switchAccount();

    expect(getServices().recordStore.getRecords('customer')).toEqual([]);
    expect(await otherAccount.fetchRecords('customer')).toEqual([]);
    expect(await account.fetchRecords('customer')).toEqual([]);
  });

  it('syncs the data when its owner signs in again', async () => {
    const { account, sessionManager, syncNow } = await switchAccount();
    await sessionManager.signOut();

    await sessionManager.signIn(account.credentials);
    await syncNow();

    expect(await account.fetchRecords('customer')).toHaveLength(1);
  });
});

describe('account deletion', () => {
  it('erases the data of the deleting device', async () => {
    const { account, sessionManager, countLocalItems } =
      await launchWithPendingCustomer();

    await sessionManager.deleteAccount(account.credentials.password);

    expect(await countLocalItems()).toBe(0);
    expect(sessionManager.getState()).toEqual({ status: 'signedOut' });
  });

  it('erases nothing for a wrong password', async () => {
    const { sessionManager, getServices } = await launchWithPendingCustomer();

    await expect(
      sessionManager.deleteAccount('wrong-password'),
    ).rejects.toMatchObject({ code: 'invalidCredentials' });

    expect(getServices().recordStore.getRecords('customer')).toHaveLength(1);
  });
});

describe('account deletion on another device', () => {
  async function reconnectAfterDeletion() {
    const app = await launchWithPendingCustomer();
    const { credentials } = app.account;
    const deletingApp = await launchApp();
    await deletingApp.sessionManager.signIn(credentials);
    await deletingApp.sessionManager.deleteAccount(credentials.password);
    await app.reconnectUntilSignedOut();
    return { ...app, endedSession: app.sessionManager.getState().endedSession };
  }

  it('ends the session with the reason', async () => {
    const { endedSession } = await reconnectAfterDeletion();

    expect(endedSession.endReason).toBe('accountDeleted');
  });

  it('keeps the local data', async () => {
    const { countLocalItems } = await reconnectAfterDeletion();

    expect(await countLocalItems()).toBeGreaterThan(0);
  });

  it('erases the local data on request', async () => {
    const { sessionManager, endedSession, countLocalItems } =
      await reconnectAfterDeletion();

    await sessionManager.eraseDeletedAccount(endedSession.user);

    expect(await countLocalItems()).toBe(0);
  });
});
