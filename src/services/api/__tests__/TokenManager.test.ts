import { ApiError } from '../ApiError';
import { TokenManager } from '../TokenManager';

function createTokenManager() {
  const refreshSession = jest
    .fn()
    .mockResolvedValue({ accessToken: 'access-2', refreshToken: 'refresh-2' });
  const storeRefreshToken = jest.fn();
  const onSessionEnded = jest.fn();
  const tokenManager = new TokenManager({
    authApi: { refreshSession },
    accessToken: 'expired',
    refreshToken: 'refresh-1',
    storeRefreshToken,
    onSessionEnded,
  });
  const sendRequest = () =>
    tokenManager.sendAuthorized(async accessToken => {
      if (accessToken === 'expired') {
        throw new ApiError(401, 'tokenInvalid');
      }
      return accessToken;
    });
  return {
    tokenManager,
    refreshSession,
    storeRefreshToken,
    onSessionEnded,
    sendRequest,
  };
}

it('shares one refresh between concurrent requests', async () => {
  const { refreshSession, sendRequest } = createTokenManager();

  const usedTokens = await Promise.all([
    sendRequest(),
    sendRequest(),
    sendRequest(),
  ]);

  expect(usedTokens).toEqual(['access-2', 'access-2', 'access-2']);
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

it('presents the stored token again when the keychain write failed', async () => {
  const { refreshSession, storeRefreshToken, sendRequest } =
    createTokenManager();
  storeRefreshToken.mockRejectedValueOnce(new Error('keychain locked'));
  await expect(sendRequest()).rejects.toThrow('keychain locked');

  await sendRequest();

  expect(
    refreshSession.mock.calls.map(([refreshToken]) => refreshToken),
  ).toEqual(['refresh-1', 'refresh-1']);
});

it.each([
  [null, 'timeout'],
  [403, 'unknown'],
  [429, 'rateLimited'],
  [503, 'serviceUnavailable'],
])(
  'keeps the session when a refresh fails with status %s',
  async (status, code) => {
    const { refreshSession, onSessionEnded, sendRequest } =
      createTokenManager();
    refreshSession.mockRejectedValueOnce(new ApiError(status, code));

    await expect(sendRequest()).rejects.toMatchObject({ code });

    expect(onSessionEnded).not.toHaveBeenCalled();
    expect(await sendRequest()).toBe('access-2');
  },
);

it.each([
  ['tokenInvalid', 'sessionExpired'],
  ['accountDeleted', 'accountDeleted'],
])(
  'ends the session when a refresh is refused with %s',
  async (code, expectedReason) => {
    const { refreshSession, onSessionEnded, sendRequest } =
      createTokenManager();
    refreshSession.mockRejectedValue(new ApiError(401, code));

    await expect(sendRequest()).rejects.toMatchObject({ code });

    expect(onSessionEnded).toHaveBeenCalledWith(expectedReason);
  },
);

it('stores no token from a refresh that completes after sign-out', async () => {
  const { tokenManager, storeRefreshToken } = createTokenManager();
  tokenManager.invalidateAccessToken('expired');
  const refresh = tokenManager.getAccessToken();

  tokenManager.close();

  await expect(refresh).rejects.toMatchObject({ code: 'cancelled' });
  expect(storeRefreshToken).not.toHaveBeenCalled();
});
