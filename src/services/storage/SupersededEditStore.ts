import { sortByKey } from '../../domain/sorting';
import { splitIntoChunks } from '../splitIntoChunks';
import type { AccountDatabase } from './AccountDatabase';
import { buildSaveChanges } from './localSave';
import { MAX_ENTRIES_PER_CALL } from './storageFormat';
import type { Changes, SyncRecord } from './types';

const KEY_PREFIX = 'supersededEdit:';
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** An edit that last-write-wins replaced with another device's. */
export interface SupersededEdit {
  record: SyncRecord;
  /** In server time. */
  supersededAt: string;
}

export function buildSupersededEditValue(
  edit: SupersededEdit,
): Changes['localValues'] {
  return { [KEY_PREFIX + edit.record.changeId]: edit };
}

function buildRemoval(edits: SupersededEdit[]): Changes['localValues'] {
  return Object.fromEntries(
    edits.map(edit => [KEY_PREFIX + edit.record.changeId, null]),
  );
}

export class SupersededEditStore {
  private sortedEdits: SupersededEdit[] | null = null;

  constructor(private readonly database: AccountDatabase) {
    database.subscribe(({ localValues }) => {
      if (localValues) {
        this.sortedEdits = null;
      }
    });
  }

  /** Most recently replaced first. */
  getEdits(): SupersededEdit[] {
    this.sortedEdits ??= sortByKey(
      this.database.getLocalValues<SupersededEdit>(KEY_PREFIX),
      edit => edit.supersededAt,
      'descending',
    );
    return this.sortedEdits;
  }

  /** Saves the edit again. The data that it replaces becomes restorable in turn. */
  async restoreEdit(edit: SupersededEdit): Promise<void> {
    const { database } = this;
    await database.runTransaction(() => {
      const changes = buildSaveChanges(database, [edit.record]);
      const savedRecord = changes.entries?.[0]?.record;
      const record = database.getEntry(
        edit.record.type,
        edit.record.id,
      )?.record;
      const replacedEditValue =
        savedRecord && record && !record.deleted
          ? buildSupersededEditValue({
              record,
              supersededAt: savedRecord.updatedAt,
            })
          : undefined;
      return {
        ...changes,
        localValues: { ...buildRemoval([edit]), ...replacedEditValue },
      };
    });
  }

  async removeEdits(edits: SupersededEdit[]): Promise<void> {
    for (const chunk of splitIntoChunks(edits, MAX_ENTRIES_PER_CALL)) {
      await this.database.runTransaction(() => ({
        localValues: buildRemoval(chunk),
      }));
    }
  }

  removeExpiredEdits(serverTime: string): Promise<void> {
    const cutoffTimeMs = Date.parse(serverTime) - RETENTION_MS;
    return this.removeEdits(
      this.getEdits().filter(
        edit => Date.parse(edit.supersededAt) < cutoffTimeMs,
      ),
    );
  }
}
