import type { AccountDatabase } from './AccountDatabase';

const KEY_PREFIX = 'local:';

/** JSON values that belong to one account on this device and never sync. */
export class LocalValueStore {
  constructor(private readonly database: AccountDatabase) {}

  getValue<Value>(name: string): Value | undefined {
    return this.database.getLocalValue(KEY_PREFIX + name);
  }

  /** `null` or `undefined` removes the value. */
  async setValue(name: string, value: unknown): Promise<void> {
    await this.database.runTransaction(() => ({
      localValues: { [KEY_PREFIX + name]: value ?? null },
    }));
  }
}
