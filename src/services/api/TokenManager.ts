import { ApiError, hasErrorCode, hasErrorStatus } from './ApiError';
import type { AuthApi } from './AuthApi';

export type SessionEndReason = 'sessionExpired' | 'accountDeleted';

interface TokenManagerOptions {
  authApi: Pick<AuthApi, 'refreshSession'>;
  refreshToken: string;
  /** Absent at app start, because only the refresh token is stored. */
  accessToken?: string;
  storeRefreshToken(refreshToken: string): Promise<void>;
  onSessionEnded(reason: SessionEndReason): void;
}

/** Holds one session's tokens, and runs one refresh at a time. */
export class TokenManager {
  private readonly abortController = new AbortController();
  private refreshToken: string;
  private accessToken: string | undefined;
  private refreshPromise: Promise<string> | null = null;

  /** Aborted once the session is closed. */
  readonly signal = this.abortController.signal;

  constructor(private readonly options: TokenManagerOptions) {
    this.refreshToken = options.refreshToken;
    this.accessToken = options.accessToken;
  }

  getRefreshToken(): string {
    return this.refreshToken;
  }

  async getAccessToken(): Promise<string> {
    this.assertOpen();
    if (this.accessToken) {
      return this.accessToken;
    }
    this.refreshPromise ??= this.refreshTokens().finally(() => {
      this.refreshPromise = null;
    });
    return this.refreshPromise;
  }

  /** Has no effect if a refresh has already replaced `accessToken`. */
  invalidateAccessToken(accessToken: string): void {
    if (this.accessToken === accessToken) {
      this.accessToken = undefined;
    }
  }

  /** Calls `sendRequest`; after a 401, calls it once more with a refreshed token. */
  async sendAuthorized<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) {
        throw error;
      }
      this.invalidateAccessToken(accessToken);
      return sendRequest(await this.getAccessToken());
    }
  }

  /** Cancels the session's requests. No token is stored afterwards. */
  close(): void {
    this.abortController.abort();
  }

  private assertOpen(): void {
    if (this.signal.aborted) {
      throw new ApiError(null, 'cancelled');
    }
  }

  private async refreshTokens(): Promise<string> {
    const { authApi, storeRefreshToken, onSessionEnded } = this.options;
    const session = await authApi
      .refreshSession(this.refreshToken, this.signal)
      .catch(error => {
        if (hasErrorStatus(error, 401)) {
          onSessionEnded(
            hasErrorCode(error, 'accountDeleted')
              ? 'accountDeleted'
              : 'sessionExpired',
          );
        }
        throw error;
      });
    this.assertOpen();
    // The keychain comes first: a stored token that is two rotations old would be refused.
    await storeRefreshToken(session.refreshToken);
    this.refreshToken = session.refreshToken;
    this.accessToken = session.accessToken;
    return session.accessToken;
  }
}
