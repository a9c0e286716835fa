import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../PlatformServices';
import { rethrowWriteError } from './diskSpace';
import { convertUriToPath } from './fileUri';

const LOCAL_FILE_NAME = 'import.csv';

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    try {
      const [{ uri, name }] = await pick({
        type: [types.csv, types.plainText].flat(),
      });
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: LOCAL_FILE_NAME }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      const path = convertUriToPath(copy.localUri);
      const { size } = await stat(path);
      return { path, name: name ?? LOCAL_FILE_NAME, sizeBytes: size };
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return isCancelled ? null : rethrowWriteError(error);
    }
  },
};
