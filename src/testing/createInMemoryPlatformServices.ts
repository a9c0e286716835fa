import type {
  KeyValueStorage,
  PlatformServices,
  SecureStorage,
} from '../platform/PlatformServices';
import { createFetchFileTransfer } from './platform/createFetchFileTransfer';
import { createSharpImageResizer } from './platform/createSharpImageResizer';
import { InMemoryFileSystem } from './platform/InMemoryFileSystem';
import { InMemoryKeyValueStore } from './platform/InMemoryKeyValueStore';
import { SettableNetworkStatus } from '../platform/SettableNetworkStatus';

export interface InMemoryPlatformServices extends PlatformServices {
  files: InMemoryFileSystem;
  network: SettableNetworkStatus;
}

function createInMemoryKeyValueStorage(): KeyValueStorage {
  const databases: Record<string, InMemoryKeyValueStore> = {};
  return {
    openDatabase: name => (databases[name] ??= new InMemoryKeyValueStore()),
  };
}

function createInMemorySecureStorage(): SecureStorage {
  const store = new InMemoryKeyValueStore();
  return {
    getItem: async key => store.values.get(key) ?? null,
    setItem: (key, value) => store.setMany({ [key]: value }),
    removeItem: key => store.removeMany([key]),
  };
}

/** Pickers cancel and permissions are granted; a test changes a result with `jest.spyOn`. */
export function createInMemoryPlatformServices(
  overrides: Partial<InMemoryPlatformServices> = {},
): InMemoryPlatformServices {
  const files = overrides.files ?? new InMemoryFileSystem();
  return {
    appVersion: '1.0.0',
    camera: { Viewfinder: () => null },
    crashReporter: { reportError: () => {} },
    datePicker: { Dialog: () => null },
    documentPicker: { pickCsvFile: async () => null },
    fallbackFonts: { loadFonts: async () => [] },
    files,
    fileTransfer: createFetchFileTransfer(files),
    imageResizer: createSharpImageResizer(files),
    keyValueStorage: createInMemoryKeyValueStorage(),
    links: { openDialer: async () => true, openMap: async () => true },
    locale: {
      languageTag: 'en-GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
    },
    network: new SettableNetworkStatus(),
    permissions: {
      requestPermission: async () => 'granted',
      openSettings: async () => {},
    },
    photoPicker: { pickPhotos: async () => [] },
    printer: { printPages: async () => {} },
    secureStorage: createInMemorySecureStorage(),
    share: { shareFiles: async () => {} },
    ...overrides,
  };
}
