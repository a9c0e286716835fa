import type { MediaKey } from '../../domain/records';
import { calculateRetryDelayMs } from '../backoff';
import { Timer } from '../Timer';

// About two screens of tiles; older requests are for images that have scrolled out of view.
const MAX_VISIBLE_KEYS = 100;

type KeyPredicate = (key: MediaKey) => boolean;

/** The images that this device lacks. */
export class DownloadQueue {
  /** Most recently requested first. */
  private visibleKeys: MediaKey[] = [];
  private prefetchKeys = new Set<MediaKey>();
  private unavailableKeys = new Set<MediaKey>();
  private readonly retries = new Map<
    MediaKey,
    { failureCount: number; timer: Timer }
  >();

  constructor(private readonly onRetryDue: () => void) {}

  getCounts(): { downloadCount: number; unavailableCount: number } {
    return {
      downloadCount: this.prefetchKeys.size,
      unavailableCount: this.unavailableKeys.size,
    };
  }

  hasKey(key: MediaKey): boolean {
    return this.prefetchKeys.has(key) || this.visibleKeys.includes(key);
  }

  addVisibleKey(key: MediaKey): void {
    this.visibleKeys = [...new Set([key, ...this.visibleKeys])].slice(
      0,
      MAX_VISIBLE_KEYS,
    );
  }

  replacePrefetchKeys(absentKeys: MediaKey[], missingMedia: MediaKey[]): void {
    const missingKeys = new Set(missingMedia);
    this.prefetchKeys = new Set(
      absentKeys.filter(key => !missingKeys.has(key)),
    );
    this.unavailableKeys = new Set(
      absentKeys.filter(key => missingKeys.has(key)),
    );
  }

  findVisibleKey(predicate: KeyPredicate): MediaKey | undefined {
    return this.visibleKeys.find(predicate);
  }

  findPrefetchKey(predicate: KeyPredicate): MediaKey | undefined {
    for (const key of this.prefetchKeys) {
      if (predicate(key)) {
        return key;
      }
    }
    return undefined;
  }

  removeKey(key: MediaKey): void {
    this.visibleKeys = this.visibleKeys.filter(
      visibleKey => visibleKey !== key,
    );
    this.prefetchKeys.delete(key);
    this.unavailableKeys.delete(key);
    this.retries.get(key)?.timer.cancel();
    this.retries.delete(key);
  }

  /** After a 404, a visible image is retried with backoff, and any other after the next pull. */
  deferKey(key: MediaKey): void {
    const isVisible = this.visibleKeys.includes(key);
    const failureCount = (this.retries.get(key)?.failureCount ?? 0) + 1;
    this.removeKey(key);
    this.unavailableKeys.add(key);
    if (isVisible) {
      const timer = new Timer(() => {
        this.addVisibleKey(key);
        this.onRetryDue();
      });
      timer.schedule(calculateRetryDelayMs(failureCount));
      this.retries.set(key, { failureCount, timer });
    }
  }

  cancelRetries(): void {
    this.retries.forEach(({ timer }) => timer.cancel());
  }
}
