import {
  MAX_KEYS_PER_CALL,
  type KeyValueStore,
} from '../../platform/PlatformServices';

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new RangeError(
      `keys.length must be at most ${MAX_KEYS_PER_CALL}, received ${keys.length}`,
    );
  }
}

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount(keys);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    assertKeyCount(Object.keys(entries));
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }

  async clear(): Promise<void> {
    this.values.clear();
  }
}
