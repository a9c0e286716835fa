import { Mutex } from 'async-mutex';

import type { SecureStorage } from '../../platform/PlatformServices';
import type { SessionEndReason } from '../api/TokenManager';
import type { User } from '../api/types';

const SESSION_KEY = 'session';

/** A session that the server ended. Sign in explains it, also after a restart. */
export interface EndedSession {
  user: User;
  endReason: SessionEndReason;
}

type StoredSession = { user: User; refreshToken: string } | EndedSession;

/** One keychain item holds the token and its user, so that the two always agree. */
export class SessionStorage {
  // Keeps a refresh's write from completing after the sign-out that follows it.
  private readonly mutex = new Mutex();

  constructor(private readonly secureStorage: SecureStorage) {}

  async loadSession(): Promise<StoredSession | null> {
    return JSON.parse(
      (await this.secureStorage.getItem(SESSION_KEY)) ?? 'null',
    );
  }

  saveSession(session: StoredSession): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.secureStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    );
  }

  removeSession(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.secureStorage.removeItem(SESSION_KEY),
    );
  }
}
