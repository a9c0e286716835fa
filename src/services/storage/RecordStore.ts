import type {
  LocalRecord,
  RecordDataByType,
  RecordType,
  SettingsData,
} from '../../domain/records';
import type { Unsubscribe } from '../Emitter';
import { splitIntoChunks } from '../splitIntoChunks';
import { buildSaveChanges, type LocalSave } from './localSave';
import { RecordIndex } from './RecordIndex';
import { MAX_ENTRIES_PER_CALL } from './storageFormat';

/** A record's complete data. Without `id` it is a new record. */
export type RecordInput = {
  [Type in RecordType]: {
    type: Type;
    id?: string;
    data: RecordDataByType[Type];
  };
}[RecordType];

/** Reads and writes an account's records. A write resolves once it is on disk. */
export class RecordStore extends RecordIndex {
  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.database.subscribe(listener);

  /** False until the first pull completes: defaults would replace the account's real settings. */
  canSaveSettings(): boolean {
    return (
      this.getRecords('settings').length > 0 ||
      this.database.getMetadata().lastSyncedAt !== null
    );
  }

  createRecord<Type extends RecordType>(
    type: Type,
    data: RecordDataByType[Type],
  ): Promise<LocalRecord<Type>> {
    return this.saveRecord(type, this.database.runtime.createId(), data);
  }

  /** Creates the record, or replaces its data. */
  async saveRecord<Type extends RecordType>(
    type: Type,
    id: string,
    data: RecordDataByType[Type],
  ): Promise<LocalRecord<Type>> {
    await this.commitSaves(() => [{ type, id, data, deleted: false }]);
    return this.requireRecord(type, id);
  }

  /** A field set to `undefined` is removed. Editing a record that was deleted meanwhile restores it. */
  async updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    changedFields: Partial<RecordDataByType[Type]>,
  ): Promise<LocalRecord<Type>> {
    await this.editRecord(type, id, () => changedFields);
    return this.requireRecord(type, id);
  }

  /**
   * For a change that depends on the stored data: no other write, from sync or the user, comes
   * between `getChangedFields` and the save. It returns null to save nothing.
   */
  editRecord<Type extends RecordType>(
    type: Type,
    id: string,
    getChangedFields: (
      record: LocalRecord<Type>,
    ) => Partial<RecordDataByType[Type]> | null,
  ): Promise<void> {
    return this.commitSaves(() => {
      const record = this.requireRecord(type, id);
      const changedFields = getChangedFields(record);
      const data = { ...record.data, ...changedFields };
      return changedFields ? [{ type, id, data, deleted: false }] : [];
    });
  }

  /** `defaults` supplies the other fields when the account has no settings record. */
  updateSettings(
    ownerId: string,
    changedFields: Partial<SettingsData>,
    defaults: SettingsData,
  ): Promise<void> {
    return this.commitSaves(() => {
      if (!this.canSaveSettings()) {
        throw new Error(
          'Settings cannot be saved before the first pull completes',
        );
      }
      const data = {
        ...(this.getRecord('settings', ownerId)?.data ?? defaults),
        ...changedFields,
      };
      return [{ type: 'settings', id: ownerId, data, deleted: false }];
    });
  }

  /** Saves up to `MAX_ENTRIES_PER_CALL` records per transaction. */
  async saveRecords(
    inputs: readonly RecordInput[],
    onProgress?: (savedCount: number) => void,
  ): Promise<void> {
    let savedCount = 0;
    for (const chunk of splitIntoChunks(inputs, MAX_ENTRIES_PER_CALL)) {
      await this.commitSaves(() =>
        chunk.map(({ type, id = this.database.runtime.createId(), data }) => ({
          type,
          id,
          data,
          deleted: false,
        })),
      );
      savedCount += chunk.length;
      onProgress?.(savedCount);
    }
  }

  deleteRecord(type: RecordType, id: string): Promise<void> {
    return this.setDeleted(type, id, true);
  }

  restoreRecord(type: RecordType, id: string): Promise<void> {
    return this.setDeleted(type, id, false);
  }

  private setDeleted(
    type: RecordType,
    id: string,
    deleted: boolean,
  ): Promise<void> {
    return this.commitSaves(() => [
      { type, id, data: this.requireRecord(type, id).data, deleted },
    ]);
  }

  private async commitSaves(getSaves: () => LocalSave[]): Promise<void> {
    await this.database.runTransaction(() =>
      buildSaveChanges(this.database, getSaves()),
    );
  }

  requireRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): LocalRecord<Type> {
    const record = this.getRecord(type, id);
    if (!record) {
      throw new Error(`No ${type} record has id ${id}`);
    }
    return record;
  }
}
