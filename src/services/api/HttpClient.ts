import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

function convertToApiError(
  error: AxiosError<{ code?: string } | undefined>,
): ApiError {
  const { response } = error;
  if (response && response.status >= 400) {
    return new ApiError(response.status, response.data?.code ?? 'unknown');
  }
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError(null, 'cancelled');
  }
  return new ApiError(
    null,
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
  );
}

export class HttpClient {
  private readonly axiosInstance: AxiosInstance;

  constructor(readonly baseUrl: string) {
    this.axiosInstance = axios.create({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Resolves the response body. Rejects with `ApiError`. */
  async sendRequest<Body = void>(config: AxiosRequestConfig): Promise<Body> {
    const response = await this.axiosInstance
      .request<Body>(config)
      .catch(error => {
        throw axios.isAxiosError(error) ? convertToApiError(error) : error;
      });
    // A Wi-Fi network's captive portal answers any request with 200 and an HTML page.
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new ApiError(null, 'network');
    }
    return response.data;
  }
}
