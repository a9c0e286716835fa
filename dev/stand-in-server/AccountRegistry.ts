import { randomInt, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { AccountRecords } from './AccountRecords';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const RESET_CODE_LIFETIME_MS = 15 * 60_000;
const MAX_FAILED_RESET_ATTEMPTS = 5;

export interface Account {
  user: Schemas['User'];
  password: string;
  isDeleted: boolean;
  passwordReset?: {
    code: string;
    expiresAtMs: number;
    failedAttemptCount: number;
  };
  records: AccountRecords;
  mediaDirectory: string;
  events: EventEmitter<{ changed: [] }>;
}

export class AccountRegistry {
  private readonly accountsByEmail = new Map<string, Account>();

  constructor(private readonly mediaDirectory: string) {}

  findAccount(email: string): Account | undefined {
    return this.accountsByEmail.get(email);
  }

  createAccount(email: string, password: string): Account {
    if (this.accountsByEmail.has(email)) {
      throw new ApiError(409, 'emailTaken', `${email} already has an account`);
    }
    const id = randomUUID();
    const account: Account = {
      user: { id, email, createdAt: new Date().toISOString() },
      password,
      isDeleted: false,
      records: new AccountRecords(),
      mediaDirectory: join(this.mediaDirectory, id),
      events: new EventEmitter(),
    };
    mkdirSync(account.mediaDirectory);
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount(account: Account): void {
    account.isDeleted = true;
    this.accountsByEmail.delete(account.user.email);
    rmSync(account.mediaDirectory, { recursive: true });
    account.events.emit('changed');
  }
}

export function createResetCode(account: Account): string {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAtMs = Date.now() + RESET_CODE_LIFETIME_MS;
  account.passwordReset = { code, expiresAtMs, failedAttemptCount: 0 };
  return code;
}

export function consumeResetCode(account: Account, code: string): boolean {
  const reset = account.passwordReset;
  if (
    !reset ||
    reset.expiresAtMs <= Date.now() ||
    reset.failedAttemptCount >= MAX_FAILED_RESET_ATTEMPTS
  ) {
    return false;
  }
  if (reset.code !== code) {
    reset.failedAttemptCount += 1;
    return false;
  }
  account.passwordReset = undefined;
  return true;
}
