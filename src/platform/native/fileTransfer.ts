import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import { PlatformError, type PlatformErrorCode } from '../PlatformError';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../PlatformServices';
import { assertFreeDiskSpace } from './diskSpace';
import { assertFileExists, files } from './files';

function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Applies the timeout from a timer, because the library sets no read timeout on Android downloads. */
async function runTask(
  { url, timeoutMs, signal }: TransferRequest,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<TransferResponse> {
  if (signal?.aborted) {
    throw new PlatformError('cancelled', `Request to ${url} was cancelled`);
  }
  const task = startTask();
  let errorCode: PlatformErrorCode = 'network';
  let timer = setTimeout(() => cancelTask('timeout'), timeoutMs);

  function cancelTask(code: PlatformErrorCode): void {
    errorCode = code;
    task.cancel();
  }

  function handleAbort(): void {
    cancelTask('cancelled');
  }

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => cancelTask('timeout'), timeoutMs);
  }

  task.progress(restartTimer);
  task.uploadProgress(restartTimer);
  signal?.addEventListener('abort', handleAbort);
  try {
    const response = await task;
    const { status } = response.info();
    return {
      status,
      errorBody: isSuccessStatus(status) ? '' : await response.text(),
    };
  } catch (error) {
    throw new PlatformError(
      errorCode,
      `Request to ${url} failed: ${errorCode}`,
      error,
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
  }
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const { url, headers, path } = request;
    // The library sends an empty body for a missing file.
    await assertFileExists(path);
    return runTask(request, () =>
      BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(path)),
    );
  },

  async downloadFile(request) {
    // On iOS the library ignores write errors, so a full disk would give a truncated file.
    await assertFreeDiskSpace();
    // The library also writes error bodies and partial responses to its path.
    const temporaryPath = `${files.cacheDirectory}/${generateUuid()}.download`;
    try {
      const response = await runTask(request, () =>
        BlobUtil.config({ path: temporaryPath }).fetch(
          'GET',
          request.url,
          request.headers,
        ),
      );
      if (isSuccessStatus(response.status)) {
        await files.moveFile(temporaryPath, request.path);
      }
      return response;
    } finally {
      await files.remove(temporaryPath);
    }
  },
};
