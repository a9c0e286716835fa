import isDeepEqual from 'fast-deep-equal';
import { getPhotoSize } from '../../../../domain/layers';
import type { Layer, MediaKey, SchemeData } from '../../../../domain/records';
import { Emitter, type Unsubscribe } from '../../../../services/Emitter';
import type { EditorSession } from '../../state/EditorSession';
import {
  listMaskTargets,
  type MaskResult,
  type MaskTarget,
} from './maskTargets';

const NO_MASK: MaskResult = { mediaKey: null };
/** How many strokes back to look for a result from which to continue. */
const MAX_RESUMED_STROKE_COUNT = 10;

interface MaskJob {
  target: MaskTarget;
  layer: Layer;
  sourceKey: MediaKey | null;
}

export interface MaskRequest extends MaskJob {
  sourceKey: MediaKey;
  /** The result for the layer's first `strokeCount` strokes. */
  base?: { mediaKey: MediaKey; strokeCount: number };
  signal: AbortSignal;
}

interface MaskUpdaterDependencies {
  hasMedia(key: MediaKey): boolean;
  computeMask(request: MaskRequest): Promise<MaskResult>;
  reportFailure(error: unknown): void;
}

function listJobs(scheme: SchemeData): MaskJob[] {
  return scheme.layers.flatMap(layer =>
    listMaskTargets(layer).map(target => ({
      target,
      layer,
      sourceKey: target.getSourceKey(layer, scheme),
    })),
  );
}

/** Identifies everything that the job's result depends on, up to `strokeCount` strokes. */
function serializeInputs(
  { target, layer, sourceKey }: MaskJob,
  strokeCount?: number,
): string {
  const { strokes, isAutomatic } = target.getSettings(layer);
  return JSON.stringify([
    layer.id,
    target.id,
    sourceKey,
    target.getDependencies(layer),
    isAutomatic,
    strokes.slice(0, strokeCount),
  ]);
}

/**
 * Recomputes the masks of a session's layers when their areas or strokes change. A result is cached by
 * its inputs and applied only to a layer that has those inputs, so a stale one never overwrites an
 * edit, and an undo needs no computation.
 */
export class MaskUpdater {
  private readonly session: EditorSession;
  private readonly dependencies: MaskUpdaterDependencies;
  private readonly resultsByInputs = new Map<string, MaskResult>();
  private readonly statusEmitter = new Emitter();
  private runningJob: { inputs: string; controller: AbortController } | null =
    null;
  private recordedData: SchemeData | null = null;
  private isStarted = false;
  private isComputing = false;

  readonly subscribe = this.statusEmitter.subscribe;
  readonly isPending = (): boolean => this.isComputing;

  constructor(session: EditorSession, dependencies: MaskUpdaterDependencies) {
    this.session = session;
    this.dependencies = dependencies;
  }

  /** Subscribes to the session until the returned function is called. */
  start(): Unsubscribe {
    this.isStarted = true;
    const unsubscribe = this.session.subscribe(this.update);
    this.update();
    return () => {
      this.isStarted = false;
      this.runningJob?.controller.abort();
      unsubscribe();
    };
  }

  /** Runs on each edit. Call it also when an image arrives. */
  readonly update = (): void => {
    this.recordStoredResults();
    this.applyKnownResults();
    const { runningJob } = this;
    if (
      runningJob &&
      !this.listCurrentJobs().some(
        job => serializeInputs(job) === runningJob.inputs,
      )
    ) {
      runningJob.controller.abort();
    }
    if (!this.isComputing && this.findNextJob()) {
      this.session.deferSavesUntil(this.computeMissingResults());
    }
  };

  private listCurrentJobs(): MaskJob[] {
    return this.isStarted
      ? listJobs(this.session.getState().editor.scheme)
      : [];
  }

  /** A save waits for its masks, so those of the stored scheme are current. A draft's may not be. */
  private recordStoredResults(): void {
    const { loadedData } = this.session.getState();
    if (!loadedData || loadedData === this.recordedData) {
      return;
    }
    this.recordedData = loadedData;
    for (const job of listJobs(loadedData)) {
      const mediaKey = job.target.getResultKey(job.layer);
      const inputs = serializeInputs(job);
      if (mediaKey) {
        this.resultsByInputs.set(inputs, {
          ...this.resultsByInputs.get(inputs),
          mediaKey,
        });
      }
    }
  }

  /** A mask whose source is not downloaded is absent until it arrives. */
  private findResult(job: MaskJob): MaskResult | undefined {
    const isComputable =
      job.sourceKey && this.dependencies.hasMedia(job.sourceKey);
    return (
      this.resultsByInputs.get(serializeInputs(job)) ??
      (isComputable ? undefined : NO_MASK)
    );
  }

  private findNextJob(): MaskJob | undefined {
    return this.listCurrentJobs().find(job => !this.findResult(job));
  }

  private applyKnownResults(): void {
    const photoSize = getPhotoSize(this.session.getState().editor.scheme);
    for (const job of this.listCurrentJobs()) {
      const { target, layer } = job;
      const result = this.findResult(job);
      const completedLayer = result
        ? target.setResult(layer, result, photoSize)
        : layer;
      if (!isDeepEqual(completedLayer, layer)) {
        // The session then calls `update`, which applies the remaining results.
        this.session.completeLayer(layer.id, () => completedLayer);
        return;
      }
    }
  }

  private findBase(job: MaskJob): MaskRequest['base'] {
    const { length } = job.target.getSettings(job.layer).strokes;
    const minStrokeCount = Math.max(0, length - MAX_RESUMED_STROKE_COUNT);
    for (
      let strokeCount = length - 1;
      strokeCount >= minStrokeCount;
      strokeCount--
    ) {
      const mediaKey = this.resultsByInputs.get(
        serializeInputs(job, strokeCount),
      )?.mediaKey;
      if (mediaKey && this.dependencies.hasMedia(mediaKey)) {
        return { mediaKey, strokeCount };
      }
    }
    return undefined;
  }

  private async runJob(job: MaskJob, sourceKey: MediaKey): Promise<void> {
    const inputs = serializeInputs(job);
    const controller = new AbortController();
    const { signal } = controller;
    this.runningJob = { inputs, controller };
    try {
      const result = await this.dependencies.computeMask({
        ...job,
        sourceKey,
        base: this.findBase(job),
        signal,
      });
      this.resultsByInputs.set(inputs, result);
    } catch (error) {
      if (!signal.aborted) {
        // Without a result, the mask is computed again after the next stroke or the next opening.
        this.resultsByInputs.set(inputs, NO_MASK);
        this.dependencies.reportFailure(error);
      }
    }
    this.runningJob = null;
  }

  private async computeMissingResults(): Promise<void> {
    this.setComputing(true);
    for (
      let job = this.findNextJob();
      job?.sourceKey;
      job = this.findNextJob()
    ) {
      await this.runJob(job, job.sourceKey);
      this.applyKnownResults();
    }
    this.setComputing(false);
  }

  private setComputing(isComputing: boolean): void {
    this.isComputing = isComputing;
    this.statusEmitter.emit();
  }
}
