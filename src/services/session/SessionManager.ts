import { Mutex } from 'async-mutex';

import type { AppConfig } from '../../config/AppConfig';
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings';
import type { PlatformServices } from '../../platform/PlatformServices';
import { hasErrorCode } from '../api/ApiError';
import { AuthApi } from '../api/AuthApi';
import { HttpClient } from '../api/HttpClient';
import { TokenManager, type SessionEndReason } from '../api/TokenManager';
import type { Credentials, PasswordReset, Session, User } from '../api/types';
import { Emitter } from '../Emitter';
import { StorageFormatError } from '../storage/storageFormat';
import {
  eraseAccountData,
  openAccountServices,
  type AccountServices,
} from './AccountServices';
import { SessionStorage, type EndedSession } from './SessionStorage';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; endedSession?: EndedSession; restoreError?: unknown }
  | { status: 'signedIn'; services: AccountServices };

interface OpenAccount {
  services: AccountServices;
  tokenManager: TokenManager;
}

/** Owns the signed-in account. Its transitions run one at a time. */
export class SessionManager {
  private readonly stateEmitter = new Emitter();
  private readonly mutex = new Mutex();
  private readonly httpClient: HttpClient;
  private readonly authApi: AuthApi;
  private readonly storage: SessionStorage;
  private state: SessionState = { status: 'restoring' };
  private account: OpenAccount | null = null;

  readonly subscribe = this.stateEmitter.subscribe;
  readonly getState = (): SessionState => this.state;

  constructor(private readonly platform: PlatformServices, config: AppConfig) {
    this.httpClient = new HttpClient(config.apiUrl);
    this.authApi = new AuthApi(this.httpClient);
    this.storage = new SessionStorage(platform.secureStorage);
  }

  /** Opens the stored session without a request. Never rejects. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const storedSession = await this.storage.loadSession();
        if (storedSession && 'refreshToken' in storedSession) {
          this.activateAccount(await this.openAccount(storedSession));
        } else {
          this.setState({
            status: 'signedOut',
            endedSession: storedSession ?? undefined,
          });
        }
      } catch (error) {
        if (!(error instanceof StorageFormatError)) {
          this.platform.crashReporter.reportError(error);
        }
        this.setState({ status: 'signedOut', restoreError: error });
      }
    });
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.activateAccount(
        await this.openNewSession(await this.authApi.signIn(credentials)),
      );
    });
  }

  /** Only the device that signs up creates the settings record. */
  signUp(credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = await this.openNewSession(
        await this.authApi.signUp(credentials),
      );
      const { recordStore, user } = account.services;
      const settings = createDefaultSettings(this.platform.locale.currencyCode);
      await recordStore.saveRecord('settings', user.id, settings);
      this.activateAccount(account);
    });
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.authApi.requestPasswordReset(email);
  }

  /** Sets the new password and signs in. */
  confirmPasswordReset(passwordReset: PasswordReset): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const session = await this.authApi.confirmPasswordReset(passwordReset);
      this.activateAccount(await this.openNewSession(session));
    });
  }

  /** Works offline. The account's data, pending or not, stays on the device for its next sign-in. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { tokenManager } = this.requireAccount();
      await this.closeAccount();
      try {
        await this.storage.removeSession();
      } finally {
        // Revocation is best effort: the device no longer holds the token.
        this.authApi.signOut(tokenManager.getRefreshToken()).catch(() => {});
        this.setState({ status: 'signedOut' });
      }
    });
  }

  /** Deletes the account on the server, then erases its data from this device. */
  deleteAccount(password: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { api, database, user } = this.requireAccount().services;
      await api.deleteAccount(password).catch(error => {
        // An earlier attempt succeeded, but its response was lost.
        if (!hasErrorCode(error, 'accountDeleted')) {
          throw error;
        }
      });
      await this.closeAccount();
      // If erasing is interrupted, the next start offers it again.
      await this.storage.saveSession({ user, endReason: 'accountDeleted' });
      await database.close();
      await this.eraseLocalData(user);
    });
  }

  /** Accepts the offer to erase an account that another device deleted. */
  eraseDeletedAccount(user: User): Promise<void> {
    return this.mutex.runExclusive(() => this.eraseLocalData(user));
  }

  /** Stops background work, and keeps the stored session for the next `restoreSession`. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeAccount());
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.stateEmitter.emit();
  }

  private requireAccount(): OpenAccount {
    if (!this.account) {
      throw new Error(`status must be signedIn, received ${this.state.status}`);
    }
    return this.account;
  }

  private async openNewSession(session: Session): Promise<OpenAccount> {
    const account = await this.openAccount(session);
    await this.storage.saveSession({
      user: session.user,
      refreshToken: session.refreshToken,
    });
    return account;
  }

  private async openAccount(session: {
    user: User;
    refreshToken: string;
    accessToken?: string;
  }): Promise<OpenAccount> {
    await this.closeAccount();
    const { platform, httpClient, authApi } = this;
    const { user, refreshToken, accessToken } = session;
    const tokenManager: TokenManager = new TokenManager({
      authApi,
      refreshToken,
      accessToken,
      storeRefreshToken: rotatedToken =>
        this.storage.saveSession({ user, refreshToken: rotatedToken }),
      onSessionEnded: reason =>
        this.endSession(tokenManager, reason).catch(error =>
          platform.crashReporter.reportError(error),
        ),
    });
    return {
      tokenManager,
      services: await openAccountServices({
        platform,
        httpClient,
        tokenManager,
        user,
      }),
    };
  }

  private activateAccount(account: OpenAccount): void {
    this.account = account;
    account.services.startBackgroundWork();
    this.setState({ status: 'signedIn', services: account.services });
  }

  private async closeAccount(): Promise<void> {
    await this.account?.services.stopBackgroundWork();
    this.account = null;
  }

  private endSession(
    tokenManager: TokenManager,
    endReason: SessionEndReason,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.account?.tokenManager !== tokenManager) {
        return;
      }
      const endedSession = { user: this.account.services.user, endReason };
      await this.closeAccount();
      this.setState({ status: 'signedOut', endedSession });
      await this.storage.saveSession(endedSession);
    });
  }

  private async eraseLocalData(user: User): Promise<void> {
    await eraseAccountData(this.platform, user.id);
    await this.storage.removeSession();
    this.setState({ status: 'signedOut' });
  }
}
