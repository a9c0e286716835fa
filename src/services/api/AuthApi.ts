import type { HttpClient } from './HttpClient';
import type { Credentials, PasswordReset, Session } from './types';

/** The account routes that need no access token. */
export class AuthApi {
  constructor(private readonly httpClient: HttpClient) {}

  signUp(credentials: Credentials): Promise<Session> {
    return this.postJson('/auth/signup', credentials);
  }

  signIn(credentials: Credentials): Promise<Session> {
    return this.postJson('/auth/signin', credentials);
  }

  refreshSession(refreshToken: string, signal: AbortSignal): Promise<Session> {
    return this.postJson('/auth/refresh', { refreshToken }, signal);
  }

  signOut(refreshToken: string): Promise<void> {
    return this.postJson('/auth/signout', { refreshToken });
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.postJson('/auth/password-reset/request', { email });
  }

  confirmPasswordReset(passwordReset: PasswordReset): Promise<Session> {
    return this.postJson('/auth/password-reset/confirm', passwordReset);
  }

  private postJson<Body>(
    url: string,
    data: object,
    signal?: AbortSignal,
  ): Promise<Body> {
    return this.httpClient.sendRequest({ method: 'POST', url, data, signal });
  }
}
