import {
  clear,
  createStore,
  delMany,
  getMany,
  keys as getKeys,
  setMany,
} from 'idb-keyval';
import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/platform/PlatformServices';
import { assertDiskSpace } from './assertDiskSpace';

export const browserKeyValueStorage: KeyValueStorage = {
  openDatabase(name) {
    const store = createStore(`pelmet-${name}`, 'values');
    return {
      getAllKeys: () => getKeys<string>(store),
      async getMany(keys) {
        const values = await getMany<string | undefined>(keys, store);
        return Object.fromEntries(
          keys.map((key, index) => [key, values[index] ?? null]),
        );
      },
      async setMany(entries) {
        assertDiskSpace();
        await setMany(Object.entries(entries), store);
      },
      removeMany: keys => delMany(keys, store),
      clear: () => clear(store),
    };
  },
};

export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
