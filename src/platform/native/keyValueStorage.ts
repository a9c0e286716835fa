import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../PlatformServices';
import { rethrowWriteError } from './diskSpace';

export const keyValueStorage: KeyValueStorage = {
  openDatabase(name) {
    const storage = createAsyncStorage(name);
    return {
      getAllKeys: () => storage.getAllKeys(),
      getMany: keys => storage.getMany(keys),
      setMany: entries => storage.setMany(entries).catch(rethrowWriteError),
      removeMany: keys => storage.removeMany(keys),
      clear: () => storage.clear(),
    };
  },
};
