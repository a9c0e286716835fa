import { Mutex } from 'async-mutex';
import { estimateSchemeSizes } from '../../../domain/layers';
import type {
  Layer,
  MediaKey,
  Scheme,
  SchemeData,
} from '../../../domain/records';
import { deriveSchemeData } from '../../../domain/schemes/derive';
import { Emitter, type Unsubscribe } from '../../../services/Emitter';
import type {
  DraftStore,
  SchemeDraftInput,
} from '../../../services/storage/DraftStore';
import type { RecordStore } from '../../../services/storage/RecordStore';
import { areSchemesEqual } from '../../../services/storage/schemeEquality';
import {
  createEditorState,
  reduceEditorState,
  type EditorAction,
  type EditorState,
} from './editorReducer';

export type SchemeDetails = Pick<SchemeData, 'name' | 'customerId'>;

export interface SessionState {
  schemeId: string;
  editor: EditorState;
  /** The stored data that was last loaded or saved. Null until a new design is saved. */
  loadedData: SchemeData | null;
  /** What "Discard changes" returns to. Null until a new design is saved. */
  openedLayers: Layer[] | null;
  /** `loadedData` with the masks that were computed after it was loaded, which are not edits. */
  completedData?: SchemeData;
}

interface SessionDependencies {
  recordStore: RecordStore;
  draftStore: DraftStore;
  renderThumbnail: (scheme: SchemeData) => Promise<MediaKey | null>;
}

/** A new design counts as changed once it has a layer. */
export function hasUnsavedChanges({
  editor,
  loadedData,
  completedData,
}: SessionState): boolean {
  if (completedData && areSchemesEqual(editor.scheme, completedData)) {
    return false;
  }
  return loadedData
    ? !areSchemesEqual(editor.scheme, loadedData)
    : editor.scheme.layers.length > 0;
}

/** One open scheme: its editor state, and the rules for saving it and following remote changes. */
export class EditorSession {
  private state: SessionState;
  private readonly dependencies: SessionDependencies;
  private readonly stateEmitter = new Emitter();
  private readonly conflictEmitter = new Emitter<{
    fromId: string;
    toId: string;
  }>();
  // A write must see the `loadedData` of the write before it, or it would be taken for a conflict.
  private readonly writeMutex = new Mutex();
  private pendingComputation: Promise<void> = Promise.resolve();

  readonly subscribe = this.stateEmitter.subscribe;
  /** Reports that both versions of the scheme were kept, and the session moved to a new id. */
  readonly subscribeToConflicts = this.conflictEmitter.subscribe;

  constructor(
    { schemeId, data, loadedData }: SchemeDraftInput,
    dependencies: SessionDependencies,
  ) {
    this.dependencies = dependencies;
    // A new design can bring layers from another photo.
    const scheme = loadedData ? data : estimateSchemeSizes(data);
    this.state = {
      schemeId,
      editor: createEditorState(scheme),
      loadedData,
      openedLayers: loadedData?.layers ?? null,
    };
  }

  readonly getState = (): SessionState => this.state;

  readonly dispatch = (action: EditorAction): void => {
    this.updateState(action);
    this.reloadIfUnchanged();
  };

  /** Gives a layer a computed result, which is neither an undo step nor an unsaved change. */
  completeLayer(layerId: string, update: (layer: Layer) => Layer): void {
    const action: EditorAction = { type: 'amendLayer', layerId, update };
    const { editor, completedData } = this.state;
    this.updateState(action, {
      completedData: hasUnsavedChanges(this.state)
        ? completedData
        : reduceEditorState(editor, action).scheme,
    });
  }

  /** Makes each save wait for `computation`, so that a stored mask always matches its layer. */
  deferSavesUntil(computation: Promise<void>): void {
    this.pendingComputation = computation;
  }

  /** Applies changes from sync and from other screens until the returned function is called. */
  followStoredScheme(): Unsubscribe {
    const { recordStore, draftStore } = this.dependencies;
    const unsubscribeFromRecords = recordStore.subscribe(() =>
      this.reloadIfUnchanged(),
    );
    const unsubscribeFromMoves = draftStore.subscribeToSchemeMoves(
      ({ fromId, toId }) => {
        if (fromId === this.state.schemeId) {
          this.adoptSavedScheme(recordStore.requireRecord('scheme', toId));
          this.conflictEmitter.emit({ fromId, toId });
        }
      },
    );
    this.reloadIfUnchanged();
    return () => {
      unsubscribeFromRecords();
      unsubscribeFromMoves();
    };
  }

  /** Keeps unsaved changes in the local draft, for recovery after a crash. */
  writeDraft(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const { draftStore } = this.dependencies;
      const { schemeId, editor, loadedData } = this.state;
      const draft = draftStore.getDraft(schemeId);
      if (!loadedData || hasUnsavedChanges(this.state)) {
        if (!draft || !areSchemesEqual(draft.data, editor.scheme)) {
          await draftStore.saveDraft({
            schemeId,
            data: editor.scheme,
            loadedData,
          });
        }
      } else if (draft) {
        await draftStore.removeDraft(schemeId);
      }
    });
  }

  /** Leaves a draft only if there are unsaved changes. */
  close(): Promise<void> {
    return hasUnsavedChanges(this.state)
      ? this.writeDraft()
      : this.writeMutex.runExclusive(() =>
          this.dependencies.draftStore.removeDraft(this.state.schemeId),
        );
  }

  /** Writes the scheme and its thumbnail, unless nothing changed. */
  save(details?: Partial<SchemeDetails>): Promise<Scheme> {
    return this.writeMutex.runExclusive(async () => {
      await this.pendingComputation;
      const { recordStore, draftStore } = this.dependencies;
      const { schemeId, editor, loadedData } = this.state;
      const storedScheme = recordStore.getRecord('scheme', schemeId);
      if (
        storedScheme &&
        !storedScheme.deleted &&
        !details &&
        loadedData &&
        areSchemesEqual(editor.scheme, loadedData)
      ) {
        return storedScheme;
      }

      const data = await this.addThumbnail({ ...editor.scheme, ...details });
      const savedScheme = await draftStore.commitDraft({
        schemeId,
        data,
        loadedData,
      });
      const isConflict = savedScheme.id !== this.state.schemeId;
      this.adoptSavedScheme(savedScheme);
      if (isConflict) {
        this.conflictEmitter.emit({ fromId: schemeId, toId: savedScheme.id });
      }
      return savedScheme;
    });
  }

  /** Continues in a new scheme derived from this one, which stays as it was last saved. */
  saveAsNewOption(details: SchemeDetails): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.pendingComputation;
      const { recordStore, draftStore } = this.dependencies;
      const { schemeId, editor } = this.state;
      const data = await this.addThumbnail(
        deriveSchemeData({
          parentId: schemeId,
          data: { ...editor.scheme, ...details },
          name: details.name,
          createdAt: new Date().toISOString(),
        }),
      );
      this.adoptSavedScheme(
        await recordStore.createRecord('scheme', data),
        data.layers,
      );
      await draftStore.removeDraft(schemeId);
    });
  }

  /** Returns to the layers that the scheme was opened with, as one undo step. */
  discardChanges(): Promise<void> {
    this.dispatch({
      type: 'replaceLayers',
      layers: this.state.openedLayers ?? [],
    });
    return this.writeDraft();
  }

  /** A failed render clears the previous thumbnail, which lists and quotes would show for the new layers. */
  private async addThumbnail(data: SchemeData): Promise<SchemeData> {
    return { ...data, thumbKey: await this.dependencies.renderThumbnail(data) };
  }

  /** Keeps the editor's layers, which may have been edited during the write. */
  private adoptSavedScheme(
    { id, data }: Scheme,
    openedLayers = this.state.openedLayers ?? data.layers,
  ): void {
    this.updateState(
      { type: 'setDetails', scheme: data },
      {
        schemeId: id,
        loadedData: data,
        completedData: undefined,
        openedLayers,
      },
    );
  }

  private reloadIfUnchanged(): void {
    const { schemeId, loadedData, openedLayers } = this.state;
    const storedData = this.dependencies.recordStore.getRecord(
      'scheme',
      schemeId,
    )?.data;
    if (
      !storedData ||
      !loadedData ||
      storedData === loadedData ||
      hasUnsavedChanges(this.state)
    ) {
      return;
    }
    const hasSameLayers = areSchemesEqual(storedData, {
      ...storedData,
      layers: loadedData.layers,
    });
    this.updateState(
      { type: hasSameLayers ? 'setDetails' : 'reload', scheme: storedData },
      {
        loadedData: storedData,
        completedData: undefined,
        openedLayers: hasSameLayers ? openedLayers : storedData.layers,
      },
    );
  }

  private updateState(
    action: EditorAction,
    changes?: Partial<SessionState>,
  ): void {
    this.state = {
      ...this.state,
      ...changes,
      editor: reduceEditorState(this.state.editor, action),
    };
    this.stateEmitter.emit();
  }
}

/** Opens the scheme's draft if it has one, otherwise the stored scheme. Returns null when it has neither. */
export function openEditorSession(
  schemeId: string,
  dependencies: SessionDependencies,
): EditorSession | null {
  const storedData = dependencies.recordStore.getRecord(
    'scheme',
    schemeId,
  )?.data;
  const draft =
    dependencies.draftStore.getDraft(schemeId) ??
    (storedData && { schemeId, data: storedData, loadedData: storedData });
  return draft ? new EditorSession(draft, dependencies) : null;
}
