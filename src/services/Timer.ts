/** A timeout that runs at most once for each `schedule`; a new schedule replaces the previous one. */
export class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly callback: () => void) {}

  schedule(delayMs: number): void {
    this.cancel();
    this.timeoutId = setTimeout(this.callback, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timeoutId);
  }
}
