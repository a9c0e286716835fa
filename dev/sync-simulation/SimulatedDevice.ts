import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/services/api/ApiError';
import type { SyncApi } from '../../src/services/api/types';
import { RecordSynchronizer } from '../../src/services/sync/RecordSynchronizer';
import { openStores, type Stores } from '../../src/testing/openStores';
import { InMemoryKeyValueStore } from '../../src/testing/platform/InMemoryKeyValueStore';
import type { SimulatedServer } from './SimulatedServer';

export class ProcessKilledError extends Error {}

class KillableStore extends InMemoryKeyValueStore {
  remainingWriteCount = Infinity;

  override async setMany(entries: Record<string, string>): Promise<void> {
    if (this.remainingWriteCount === 0) {
      throw new ProcessKilledError();
    }
    this.remainingWriteCount -= 1;
    await super.setMany(entries);
  }
}

/** Simulates the network: `deliverRequest` makes the server handle the request. */
type Transport = <Response>(
  deliverRequest: () => Response,
) => Promise<Response>;

export function throwTimeout(): never {
  throw new ApiError(null, 'timeout');
}

/** The app's real stores and sync rules, over a network, a clock and a disk that a test controls. */
export class SimulatedDevice {
  stores!: Stores;
  clockSkewMs = 0;
  transport: Transport = async deliverRequest => deliverRequest();
  readonly api: SyncApi = {
    pushRecords: request =>
      this.transport(() => this.server.pushRecords(request)),
    pullRecords: query => this.transport(() => this.server.pullRecords(query)),
  };
  private readonly storage = new KillableStore();
  private synchronizer!: RecordSynchronizer;

  private constructor(private readonly server: SimulatedServer) {}

  static async start(server: SimulatedServer): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(server);
    await device.restart();
    return device;
  }

  /** Discards everything in memory and loads the stored state. */
  async restart(): Promise<void> {
    this.storage.remainingWriteCount = Infinity;
    this.stores = await openStores(this.storage, {
      getTimeMs: () => Date.now() + this.clockSkewMs,
      createId: () => randomUUID(),
    });
    this.synchronizer = new RecordSynchronizer(this.stores.database, this.api);
    await this.synchronizer.retryRejectedRecords();
  }

  /** Every later write throws `ProcessKilledError`, until `restart`. */
  killAfterWrites(writeCount: number): void {
    this.storage.remainingWriteCount = writeCount;
  }

  async syncRecords(): Promise<void> {
    await this.synchronizer.syncRecords();
  }
}
