import { Mutex } from 'async-mutex';
import { useEffect, useReducer, useState } from 'react';
import type { MediaKey } from '../../domain/records';
import { usePlatform } from '../../hooks/usePlatform';
import { MissingMediaError } from '../../rendering/scene/MissingMediaError';
import { yieldToEventLoop } from '../../rendering/yieldToEventLoop';
import { useMediaDownloads } from './useMediaDownloads';

/** Draws a scene and shows it. Resolves the keys of the images that it had to do without. */
type SceneTask = (signal: AbortSignal) => Promise<MediaKey[]>;

export type SceneStatus =
  | 'loading'
  | 'ready'
  | 'incomplete'
  | 'missingPhoto'
  | 'failed';

interface TaskOutcome {
  status: SceneStatus;
  missingKeys: readonly MediaKey[];
}

export interface SceneTaskState {
  /** The outcome of the latest finished run. */
  status: SceneStatus;
  /** The current task has not finished. */
  isPending: boolean;
  retry: () => void;
}

// Scenes render on the JS thread. One at a time, with a pause between them, keeps touches responsive.
const renderMutex = new Mutex();

/**
 * Runs `task` when it changes and when a missing image arrives. A superseded task that has not
 * started is skipped. Waiting tasks run in descending order of `priority`.
 */
export function useSceneTask(task: SceneTask, priority = 0): SceneTaskState {
  const { crashReporter } = usePlatform();
  const [runCount, retry] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<TaskOutcome & { task?: SceneTask }>({
    status: 'loading',
    missingKeys: [],
  });
  useMediaDownloads(outcome.missingKeys, retry);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function runTask(): Promise<TaskOutcome> {
      try {
        const missingKeys = await task(signal);
        return {
          status: missingKeys.length > 0 ? 'incomplete' : 'ready',
          missingKeys,
        };
      } catch (error) {
        if (error instanceof MissingMediaError) {
          return { status: 'missingPhoto', missingKeys: error.mediaKeys };
        }
        crashReporter.reportError(error);
        return { status: 'failed', missingKeys: [] };
      }
    }

    renderMutex.runExclusive(async () => {
      await yieldToEventLoop();
      if (!signal.aborted) {
        setOutcome({ ...(await runTask()), task });
      }
    }, priority);
    return () => controller.abort();
  }, [task, priority, runCount, crashReporter]);

  return { status: outcome.status, isPending: outcome.task !== task, retry };
}
