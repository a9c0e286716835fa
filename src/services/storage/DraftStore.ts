import type { Scheme, SchemeData } from '../../domain/records';
import { sortByKey } from '../../domain/sorting';
import { Emitter } from '../Emitter';
import type { AccountDatabase } from './AccountDatabase';
import { buildSaveChanges } from './localSave';
import type { RecordStore } from './RecordStore';
import {
  appendCopySuffix,
  areSchemesEqual,
  inheritCopySuffix,
} from './schemeEquality';
import type { Changes, SchemeMove } from './types';

const DRAFT_KEY_PREFIX = 'draft:';

export interface SchemeDraftInput {
  schemeId: string;
  data: SchemeData;
  /** The stored data that the editor last loaded or saved; null for a scheme never saved. */
  loadedData: SchemeData | null;
}

export interface SchemeDraft extends SchemeDraftInput {
  savedAt: string;
}

function getDraftKey(schemeId: string): string {
  return DRAFT_KEY_PREFIX + schemeId;
}

/** The local values that make a draft follow its scheme to a new id. */
export function buildDraftMove(
  database: AccountDatabase,
  { fromId, toId }: SchemeMove,
): Changes['localValues'] {
  const draft = database.getLocalValue<SchemeDraft>(getDraftKey(fromId));
  return (
    draft && {
      [getDraftKey(fromId)]: null,
      [getDraftKey(toId)]: { ...draft, schemeId: toId },
    }
  );
}

/** The editor's autosaves. A draft never syncs; `commitDraft` turns it into a scheme. */
export class DraftStore {
  private readonly moveEmitter = new Emitter<SchemeMove>();
  private readonly movedSchemeIds = new Map<string, string>();
  private sortedDrafts: SchemeDraft[] | null = null;

  /** Reports that a conflict moved this device's version of a scheme to a new id. */
  readonly subscribeToSchemeMoves = this.moveEmitter.subscribe;

  constructor(
    private readonly database: AccountDatabase,
    private readonly recordStore: RecordStore,
  ) {
    database.subscribe(({ localValues, schemeMoves = [] }) => {
      if (localValues) {
        this.sortedDrafts = null;
      }
      for (const move of schemeMoves) {
        this.movedSchemeIds.set(move.fromId, move.toId);
        this.moveEmitter.emit(move);
      }
    });
  }

  getDraft(schemeId: string): SchemeDraft | undefined {
    return this.database.getLocalValue(getDraftKey(schemeId));
  }

  /** Most recently saved first. */
  getDrafts(): SchemeDraft[] {
    this.sortedDrafts ??= sortByKey(
      this.database.getLocalValues<SchemeDraft>(DRAFT_KEY_PREFIX),
      draft => draft.savedAt,
      'descending',
    );
    return this.sortedDrafts;
  }

  async saveDraft(input: SchemeDraftInput): Promise<void> {
    await this.database.runTransaction(() => {
      const draft: SchemeDraft = {
        schemeId: this.resolveSchemeId(input),
        data: input.data,
        loadedData: input.loadedData,
        savedAt: new Date(this.database.runtime.getTimeMs()).toISOString(),
      };
      return { localValues: { [getDraftKey(draft.schemeId)]: draft } };
    });
  }

  async removeDraft(schemeId: string): Promise<void> {
    await this.database.runTransaction(() => ({
      localValues: this.buildDraftRemoval(schemeId),
    }));
  }

  /**
   * Saves the scheme and removes its draft in one write. If the stored scheme changed since the
   * editor loaded it, the result is a "(copy)" with a new id, on which the editor continues.
   */
  async commitDraft(input: SchemeDraftInput): Promise<Scheme> {
    const { savedId } = await this.database.runTransaction(() => {
      const schemeId = this.resolveSchemeId(input);
      const { id, data } = this.selectSaveTarget({ ...input, schemeId });
      return {
        ...buildSaveChanges(this.database, [
          { type: 'scheme', id, data, deleted: false },
        ]),
        localValues: this.buildDraftRemoval(schemeId),
        savedId: id,
      };
    });
    return this.recordStore.requireRecord('scheme', savedId);
  }

  private buildDraftRemoval(schemeId: string): Changes['localValues'] {
    return this.getDraft(schemeId) && { [getDraftKey(schemeId)]: null };
  }

  /** A write that was already waiting when a conflict moved its scheme follows the move. */
  private resolveSchemeId({ schemeId, loadedData }: SchemeDraftInput): string {
    const movedId = this.movedSchemeIds.get(schemeId);
    if (!movedId || !loadedData) {
      return schemeId;
    }
    const isLoadedScheme = (id: string) =>
      areSchemesEqual(
        this.recordStore.requireRecord('scheme', id).data,
        loadedData,
      );
    return [schemeId, movedId].find(isLoadedScheme) ?? schemeId;
  }

  private selectSaveTarget({ schemeId, data, loadedData }: SchemeDraftInput): {
    id: string;
    data: SchemeData;
  } {
    const storedScheme = this.recordStore.getRecord('scheme', schemeId);
    if (!storedScheme || storedScheme.deleted) {
      return { id: schemeId, data };
    }
    const storedData = storedScheme.data;
    if (
      (loadedData && areSchemesEqual(storedData, loadedData)) ||
      areSchemesEqual(storedData, data)
    ) {
      return {
        id: schemeId,
        data: inheritCopySuffix(data, storedData, loadedData),
      };
    }
    if (loadedData && areSchemesEqual(data, loadedData)) {
      return { id: schemeId, data: storedData };
    }
    return {
      id: this.database.runtime.createId(),
      data: appendCopySuffix(data),
    };
  }
}
