import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '../../../dev/stand-in-server/types';

const DEFAULT_TIMESTAMP = '2024-03-01T10:00:00.000Z';
export const LATER_TIMESTAMP = '2024-03-01T11:00:00.000Z';

export function buildSyncRecord(
  type: SyncRecord['type'],
  data: SyncRecord['data'],
): SyncRecord {
  return {
    type,
    id: randomUUID(),
    changeId: randomUUID(),
    version: 0,
    updatedAt: DEFAULT_TIMESTAMP,
    deleted: false,
    data,
  };
}

export function buildUpdate(
  record: SyncRecord,
  overrides: Partial<SyncRecord> = {},
): SyncRecord {
  return { ...record, changeId: randomUUID(), ...overrides };
}
