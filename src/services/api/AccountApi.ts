import type { AxiosRequestConfig } from 'axios';

import type { MediaKey } from '../../domain/records';
import { isPlatformError } from '../../platform/PlatformError';
import type {
  FileTransfer,
  TransferRequest,
} from '../../platform/PlatformServices';
import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS, type HttpClient } from './HttpClient';
import type { TokenManager } from './TokenManager';
import type {
  LibraryPage,
  LibraryQuery,
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
  SyncApi,
} from './types';

const CONNECTION_ERROR_CODES = ['network', 'timeout', 'cancelled'] as const;
const SUCCESS_STATUSES = { uploadFile: 204, downloadFile: 200 };

function buildAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** The routes that a signed-in account calls. Closing `tokenManager` cancels them. */
export class AccountApi implements SyncApi {
  constructor(
    private readonly ownerId: string,
    private readonly httpClient: HttpClient,
    private readonly tokenManager: TokenManager,
    private readonly fileTransfer: FileTransfer,
  ) {}

  pushRecords(request: PushRequest): Promise<PushResponse> {
    return this.sendRequest({
      method: 'POST',
      url: '/sync/push',
      data: { ownerId: this.ownerId, ...request },
      validateStatus: status => status === 200 || status === 409,
    });
  }

  pullRecords(query: PullQuery): Promise<PullResponse> {
    return this.sendRequest({
      url: '/sync',
      params: { ownerId: this.ownerId, ...query },
    });
  }

  deleteAccount(password: string): Promise<void> {
    return this.sendRequest({
      method: 'DELETE',
      url: '/account',
      data: { password },
    });
  }

  getLibraryPage(query: LibraryQuery): Promise<LibraryPage> {
    return this.httpClient.sendRequest({
      url: '/library',
      params: query,
      signal: this.tokenManager.signal,
    });
  }

  uploadMedia(key: MediaKey, path: string): Promise<void> {
    return this.transferAccountMedia('uploadFile', key, path);
  }

  downloadMedia(key: MediaKey, path: string): Promise<void> {
    return this.transferAccountMedia('downloadFile', key, path);
  }

  downloadLibraryMedia(key: MediaKey, path: string): Promise<void> {
    return this.transferFile('downloadFile', {
      url: `/library/media/${key}`,
      path,
    });
  }

  private sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.tokenManager.sendAuthorized(accessToken =>
      this.httpClient.sendRequest<Body>({
        ...config,
        headers: buildAuthorizationHeader(accessToken),
        signal: this.tokenManager.signal,
      }),
    );
  }

  private transferAccountMedia(
    method: keyof FileTransfer,
    key: MediaKey,
    path: string,
  ): Promise<void> {
    return this.tokenManager.sendAuthorized(accessToken =>
      this.transferFile(method, {
        url: `/media/${key}`,
        path,
        headers: buildAuthorizationHeader(accessToken),
      }),
    );
  }

  private async transferFile(
    method: keyof FileTransfer,
    request: Pick<TransferRequest, 'url' | 'path' | 'headers'>,
  ): Promise<void> {
    const { status } = await this.fileTransfer[method]({
      ...request,
      url: this.httpClient.baseUrl + request.url,
      timeoutMs: REQUEST_TIMEOUT_MS,
      signal: this.tokenManager.signal,
    }).catch(error => {
      const errorCode = CONNECTION_ERROR_CODES.find(code =>
        isPlatformError(error, code),
      );
      throw errorCode ? new ApiError(null, errorCode) : error;
    });
    if (status !== SUCCESS_STATUSES[method]) {
      // Any other success status comes from a captive portal.
      throw status >= 400
        ? new ApiError(status, 'unknown')
        : new ApiError(null, 'network');
    }
  }
}
