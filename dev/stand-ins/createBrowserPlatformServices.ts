import notoSansSc from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import { version } from '../../package.json';
import type {
  NetworkStatus,
  PlatformServices,
} from '../../src/platform/PlatformServices';
import { createFetchFileTransfer } from '../../src/testing/platform/createFetchFileTransfer';
import { SettableNetworkStatus } from '../../src/platform/SettableNetworkStatus';
import { BrowserFileSystem } from './BrowserFileSystem';
import { browserKeyValueStorage, browserSecureStorage } from './browserStorage';
import { createBrowserImageResizer } from './createBrowserImageResizer';
import { createCameraStandIn } from './createCameraStandIn';
import { DatePickerStandIn } from './DatePickerStandIn';
import { hasCondition } from './deviceConditions';
import { getBrowserLocale } from './getBrowserLocale';
import { selectFiles } from './selectFiles';
import { recordSystemAction, type SystemAction } from './systemActions';

const CONDITION_POLL_INTERVAL_MS = 200;

function createNetworkStatus(): NetworkStatus {
  const network = new SettableNetworkStatus();
  const updateStatus = () =>
    network.setOnline(navigator.onLine && !hasCondition('offline'));
  // A `cookieStore` listener that is added at start-up misses changes in Chromium.
  setInterval(updateStatus, CONDITION_POLL_INTERVAL_MS);
  window.addEventListener('online', updateStatus);
  window.addEventListener('offline', updateStatus);
  updateStatus();
  return network;
}

export async function createBrowserPlatformServices(): Promise<PlatformServices> {
  const files = await BrowserFileSystem.open();
  window.browserFileSystem = files;

  function describeFiles(paths: string[]): SystemAction['files'] {
    return paths.map(path => ({
      name: path.slice(path.lastIndexOf('/') + 1),
      uri: files.getUri(path),
    }));
  }

  return {
    appVersion: version,
    camera: createCameraStandIn(files),
    crashReporter: { reportError: error => console.error(error) },
    datePicker: { Dialog: DatePickerStandIn },
    documentPicker: {
      async pickCsvFile() {
        const [file] = await selectFiles('.csv,.tsv,.txt', 1);
        return file
          ? {
              path: files.addTemporaryFile(file, file.name),
              name: file.name,
              sizeBytes: file.size,
            }
          : null;
      },
    },
    fallbackFonts: {
      loadFonts: async () => [
        {
          family: 'Noto Sans SC',
          bytes: await files.readAssetBytes(notoSansSc),
        },
      ],
    },
    files,
    fileTransfer: createFetchFileTransfer(files),
    imageResizer: createBrowserImageResizer(files),
    keyValueStorage: browserKeyValueStorage,
    links: {
      async openDialer(phoneNumber) {
        recordSystemAction('dialer', phoneNumber);
        return true;
      },
      async openMap(address) {
        recordSystemAction('map', address);
        return true;
      },
    },
    locale: getBrowserLocale(),
    network: createNetworkStatus(),
    permissions: {
      requestPermission: async name =>
        hasCondition(`${name}Denied`) ? 'denied' : 'granted',
      openSettings: async () => recordSystemAction('settings', 'Pelmet'),
    },
    photoPicker: {
      async pickPhotos({ limit }) {
        const selectedFiles = await selectFiles('image/*', limit);
        return selectedFiles.map(file =>
          files.addTemporaryFile(file, file.name),
        );
      },
    },
    printer: {
      printPages: async ({ title, pagePaths }) =>
        recordSystemAction('print', title, describeFiles(pagePaths)),
    },
    secureStorage: browserSecureStorage,
    share: {
      shareFiles: async ({ title, paths }) =>
        recordSystemAction('share', title, describeFiles(paths)),
    },
  };
}
