import { readdirSync } from 'node:fs';
import { Router } from 'express';
import { collectMediaKeys } from '../../src/services/storage/mediaKeys';
import type { Account } from './AccountRegistry';
import { ApiError } from './ApiError';
import { MAX_MISSING_KEYS, MAX_RECORDS_PER_BATCH } from './limits';
import type { SessionRegistry } from './SessionRegistry';
import type { Schemas } from './types';
import { parseBody, parseInteger } from './validation';

function checkPreconditions(
  account: Account,
  ownerId: unknown,
  knownVersion: number,
): void {
  if (ownerId !== account.user.id) {
    throw new ApiError(
      403,
      'ownerMismatch',
      `ownerId ${ownerId} is not the token's user`,
    );
  }
  if (!account.records.hasVersion(knownVersion)) {
    throw new ApiError(
      410,
      'versionUnknown',
      `knownVersion ${knownVersion} is unknown`,
    );
  }
}

function listMissingKeys({ records, mediaDirectory }: Account): string[] {
  const uploadedKeys = new Set(readdirSync(mediaDirectory));
  return [...collectMediaKeys(records.getLiveRecords())]
    .filter(key => !uploadedKeys.has(key))
    .slice(0, MAX_MISSING_KEYS);
}

export function createSyncRouter(sessions: SessionRegistry): Router {
  const router = Router();

  router.get('/sync', (request, response) => {
    const account = sessions.authenticateRequest(request);
    const { ownerId, knownVersion, since = '0' } = request.query;
    checkPreconditions(
      account,
      ownerId,
      parseInteger('knownVersion', knownVersion),
    );
    const { records, hasMore } = account.records.pullPage(
      parseInteger('since', since),
    );
    response.set('Cache-Control', 'no-store').json({
      records,
      cursor: String(records.at(-1)?.version ?? since),
      hasMore,
      missingMedia: hasMore ? [] : listMissingKeys(account),
      serverTime: new Date().toISOString(),
    } satisfies Schemas['PullResponse']);
  });

  router.post('/sync/push', (request, response) => {
    const account = sessions.authenticateRequest(request);
    const { ownerId, knownVersion, records } = parseBody(
      'PushRequest',
      request.body,
    );
    if (records.length > MAX_RECORDS_PER_BATCH) {
      throw new ApiError(
        413,
        'bodyTooLarge',
        `records must hold at most ${MAX_RECORDS_PER_BATCH}, received ${records.length}`,
      );
    }
    checkPreconditions(account, ownerId, knownVersion);
    const results = account.records.pushBatch(records);
    const statuses = results.map(result => result.status);
    response.status(statuses.includes('conflict') ? 409 : 200).json({
      results,
      serverTime: new Date().toISOString(),
    } satisfies Schemas['PushResponse']);
    if (statuses.includes('accepted')) {
      account.events.emit('changed');
    }
  });

  return router;
}
