import type { components } from '../../domain/generated/api';
import type { MediaKey } from '../../domain/records';

/** The clock and the id generator, which tests replace to make a run reproducible. */
export interface Runtime {
  getTimeMs(): number;
  createId(): string;
}

/** `type` can be one that only a newer version of the app knows. */
export type SyncRecord = components['schemas']['SyncRecord'];

/** A record and its sync state, stored together under one key. */
export interface RecordEntry {
  record: SyncRecord;
  localVersion: number;
  /** The server version that `record` is based on; 0 if the server never had it. */
  remoteVersion: number;
  pending: boolean;
  /** The record as pushed; it is sent unchanged until the server returns a result. */
  inFlightRecord?: SyncRecord;
  /** Schemes only: the record at `remoteVersion`, for three-way comparison. */
  baseRecord?: SyncRecord;
  /** Why the server rejected the record. */
  error?: { code: string; message: string };
}

export interface SyncMetadata {
  formatVersion: number;
  cursor: string | null;
  /** The highest version that this device has received. */
  knownVersion: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  uploadQueue: MediaKey[];
  /** Device time of the last complete pull; null until the first one completes. */
  lastSyncedAt: string | null;
}

/** A conflict moved this device's version of a scheme to a new id. */
export interface SchemeMove {
  fromId: string;
  toId: string;
}

/** What one transaction writes. */
export interface Changes {
  entries?: RecordEntry[];
  metadata?: Partial<SyncMetadata>;
  /** Values that never sync, by storage key. `null` removes a value. */
  localValues?: Record<string, unknown>;
  /** Not stored: tells subscribers which of `entries` are moved schemes. */
  schemeMoves?: SchemeMove[];
  /** Not stored: tells subscribers that the user saved `entries`. */
  isLocalSave?: boolean;
}
