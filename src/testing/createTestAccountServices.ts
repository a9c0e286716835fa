import { AuthApi } from '../services/api/AuthApi';
import { ApiError } from '../services/api/ApiError';
import { HttpClient } from '../services/api/HttpClient';
import { TokenManager } from '../services/api/TokenManager';
import type { User } from '../services/api/types';
import { PlatformError } from '../platform/PlatformError';
import {
  openAccountServices,
  type AccountServices,
} from '../services/session/AccountServices';
import {
  createInMemoryPlatformServices,
  type InMemoryPlatformServices,
} from './createInMemoryPlatformServices';

export interface TestAccountServices extends AccountServices {
  platform: InMemoryPlatformServices;
}

const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'studio@example.com',
  createdAt: '2027-01-01T00:00:00.000Z',
};

class OfflineHttpClient extends HttpClient {
  override sendRequest<Body>(): Promise<Body> {
    return Promise.reject(new ApiError(null, 'network'));
  }
}

function rejectTransfer(): Promise<never> {
  return Promise.reject(
    new PlatformError('network', 'The test account has no server'),
  );
}

/** A signed-in account with the real stores. Sync is not started, and every request fails as offline. */
export async function createTestAccountServices(
  platform = createInMemoryPlatformServices({
    fileTransfer: { uploadFile: rejectTransfer, downloadFile: rejectTransfer },
  }),
): Promise<TestAccountServices> {
  const httpClient = new OfflineHttpClient('');
  const tokenManager = new TokenManager({
    authApi: new AuthApi(httpClient),
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    storeRefreshToken: async () => {},
    onSessionEnded: () => {},
  });
  return {
    ...(await openAccountServices({
      platform,
      httpClient,
      tokenManager,
      user: TEST_USER,
    })),
    platform,
  };
}
