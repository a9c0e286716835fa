import { randomUUID } from 'node:crypto';
import type { Request } from 'express';
import type { Account } from './AccountRegistry';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const REUSE_GRACE_PERIOD_MS = 60_000;

interface TokenFamily {
  account: Account;
  /** The newest token is first. */
  refreshTokens: string[];
  rotatedAtMs: number;
  isRevoked: boolean;
}

interface AccessGrant {
  family: TokenFamily;
  expiresAtMs: number;
}

function createTokenInvalidError(): ApiError {
  return new ApiError(
    401,
    'tokenInvalid',
    'The token is missing, invalid, expired or revoked',
  );
}

function assertFamilyActive(family?: TokenFamily): asserts family {
  if (!family || family.isRevoked) {
    throw createTokenInvalidError();
  }
  if (family.account.isDeleted) {
    throw new ApiError(401, 'accountDeleted', 'The account has been deleted');
  }
}

export class SessionRegistry {
  private readonly familiesByRefreshToken = new Map<string, TokenFamily>();
  private readonly grantsByAccessToken = new Map<string, AccessGrant>();

  startSession(account: Account): Schemas['Session'] {
    const family: TokenFamily = {
      account,
      refreshTokens: [],
      rotatedAtMs: 0,
      isRevoked: false,
    };
    this.rotateRefreshToken(family);
    return this.issueTokens(family);
  }

  refreshSession(refreshToken: string): Schemas['Session'] {
    const family = this.familiesByRefreshToken.get(refreshToken);
    assertFamilyActive(family);
    const [currentToken, previousToken] = family.refreshTokens;
    if (refreshToken === currentToken) {
      this.rotateRefreshToken(family);
    } else if (refreshToken !== previousToken) {
      family.isRevoked =
        Date.now() - family.rotatedAtMs > REUSE_GRACE_PERIOD_MS;
      throw createTokenInvalidError();
    }
    return this.issueTokens(family);
  }

  endSession(refreshToken: string): void {
    const family = this.familiesByRefreshToken.get(refreshToken);
    if (family) {
      family.isRevoked = true;
    }
  }

  endAllSessions(account: Account): void {
    for (const family of this.familiesByRefreshToken.values()) {
      if (family.account === account) {
        family.isRevoked = true;
      }
    }
  }

  authenticateToken(accessToken: string): {
    account: Account;
    expiresAtMs: number;
  } {
    const grant = this.grantsByAccessToken.get(accessToken);
    if (!grant || grant.expiresAtMs <= Date.now()) {
      throw createTokenInvalidError();
    }
    assertFamilyActive(grant.family);
    return { account: grant.family.account, expiresAtMs: grant.expiresAtMs };
  }

  authenticateRequest({ headers }: Pick<Request, 'headers'>): Account {
    const accessToken = headers.authorization?.replace(/^Bearer /, '') ?? '';
    return this.authenticateToken(accessToken).account;
  }

  private rotateRefreshToken(family: TokenFamily): void {
    const refreshToken = randomUUID();
    family.refreshTokens.unshift(refreshToken);
    family.rotatedAtMs = Date.now();
    this.familiesByRefreshToken.set(refreshToken, family);
  }

  private issueTokens(family: TokenFamily): Schemas['Session'] {
    const accessToken = randomUUID();
    const expiresAtMs = Date.now() + ACCESS_TOKEN_LIFETIME_MS;
    this.grantsByAccessToken.set(accessToken, { family, expiresAtMs });
    return {
      accessToken,
      refreshToken: family.refreshTokens[0],
      user: family.account.user,
    };
  }
}
