import { yieldToEventLoop } from '../yieldToEventLoop';

const ITEMS_PER_CHUNK = 1024;
/** Shorter than a frame at 60 Hz. */
const TIME_SLICE_MS = 12;

/** Returns the position after the chunk. */
function visitChunk<Item>(
  items: ArrayLike<Item>,
  startPosition: number,
  visit: (item: Item) => void,
): number {
  const endPosition = startPosition + ITEMS_PER_CHUNK;
  let position = startPosition;
  while (position < endPosition && position < items.length) {
    visit(items[position++]);
  }
  return position;
}

/** Runs long loops on the JS thread in time slices. A loop rejects once `signal` is aborted. */
export class ChunkedTask {
  private readonly signal?: AbortSignal;
  private sliceStartMs = Date.now();

  constructor(signal?: AbortSignal) {
    this.signal = signal;
  }

  /** Also visits the items that `visit` appends to `items`. */
  async forEach<Item>(
    items: ArrayLike<Item>,
    visit: (item: Item) => void,
  ): Promise<void> {
    let position = 0;
    while (position < items.length) {
      position = visitChunk(items, position, visit);
      await this.yieldIfDue();
    }
  }

  async filter(
    items: ArrayLike<number>,
    predicate: (item: number) => boolean,
  ): Promise<number[]> {
    const matches: number[] = [];
    await this.forEach(items, item => {
      if (predicate(item)) {
        matches.push(item);
      }
    });
    return matches;
  }

  /** Checks the time after every item, because one item may take longer than a chunk of pixels. */
  async forEachSlowItem<Item>(
    items: readonly Item[],
    visit: (item: Item, position: number) => void,
  ): Promise<void> {
    for (let position = 0; position < items.length; position++) {
      visit(items[position], position);
      if (this.isSliceOver()) {
        await this.yieldIfDue();
      }
    }
  }

  async map<Item, Result>(
    items: readonly Item[],
    transform: (item: Item, position: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await this.forEachSlowItem(items, (item, position) =>
      results.push(transform(item, position)),
    );
    return results;
  }

  /** Lets other work run if the time slice is over. */
  async yieldIfDue(): Promise<void> {
    if (!this.isSliceOver()) {
      return;
    }
    await yieldToEventLoop();
    if (this.signal?.aborted) {
      throw new Error('The task was cancelled through its signal');
    }
    this.sliceStartMs = Date.now();
  }

  private isSliceOver(): boolean {
    return Date.now() - this.sliceStartMs >= TIME_SLICE_MS;
  }
}
