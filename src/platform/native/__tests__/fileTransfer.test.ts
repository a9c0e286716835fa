import BlobUtil from 'react-native-blob-util';
import { fileTransfer } from '../fileTransfer';
import { disk, resetDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fetch: jest.fn(),
  wrap: path => `wrapped:${path}`,
}));

const REQUEST = {
  url: 'https://api.example.com/media/a.jpg',
  path: '/documents/a.jpg',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 10_000,
};

/** Starts a transfer on a task that, like the library's, writes every response to its path. */
async function startTransfer(method, requestOverrides = {}) {
  let resolveTask, rejectTask, reportProgress, outputPath;
  const task = Object.assign(
    new Promise(
      (resolve, reject) => ([resolveTask, rejectTask] = [resolve, reject]),
    ),
    {
      cancel: () => rejectTask(new Error('canceled')),
      progress: listener => (reportProgress = listener),
      uploadProgress: listener => (reportProgress = listener),
    },
  );
  BlobUtil.fetch.mockReturnValue(task);
  BlobUtil.config.mockImplementation(({ path }) => {
    outputPath = path;
    disk.base64ByPath.set(path, 'partial');
    return BlobUtil;
  });

  const outcome = fileTransfer[method]({
    ...REQUEST,
    ...requestOverrides,
  }).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);

  function sendResponse(status, body) {
    if (outputPath) {
      disk.base64ByPath.set(outputPath, body);
    }
    resolveTask({ info: () => ({ status }), text: () => body });
  }
  return { outcome, rejectTask, reportProgress, sendResponse };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetDisk();
});

describe('downloadFile', () => {
  it('moves a complete download to the requested path', async () => {
    const { outcome, sendResponse } = await startTransfer('downloadFile');

    sendResponse(200, 'image');
    await outcome;

    expect([...disk.base64ByPath]).toEqual([[REQUEST.path, 'image']]);
  });

  it('resolves the status and body of an error response', async () => {
    const { outcome, sendResponse } = await startTransfer('downloadFile');

    sendResponse(401, '{"code":"tokenInvalid"}');

    expect(await outcome).toEqual({
      status: 401,
      errorBody: '{"code":"tokenInvalid"}',
    });
  });

  it('leaves no file after an error response', async () => {
    const { outcome, sendResponse } = await startTransfer('downloadFile');

    sendResponse(404, '{}');
    await outcome;

    expect(disk.base64ByPath.size).toBe(0);
  });

  it('rejects an interrupted download with network', async () => {
    const { outcome, rejectTask } = await startTransfer('downloadFile');

    rejectTask(new Error('Download interrupted.'));

    expect(await outcome).toMatchObject({ code: 'network' });
  });

  it('rejects with timeout when no bytes arrive within timeoutMs', async () => {
    const { outcome } = await startTransfer('downloadFile');

    jest.advanceTimersByTime(10_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  it('restarts the timeout on progress', async () => {
    const { outcome, reportProgress, sendResponse } = await startTransfer(
      'downloadFile',
    );

    jest.advanceTimersByTime(9_000);
    reportProgress(1, 2);
    jest.advanceTimersByTime(9_000);
    sendResponse(200, 'image');

    expect(await outcome).toMatchObject({ status: 200 });
  });

  it('rejects with cancelled when the signal aborts', async () => {
    const controller = new AbortController();
    const { outcome } = await startTransfer('downloadFile', {
      signal: controller.signal,
    });

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
  });

  it('sends no request for an aborted signal', async () => {
    await startTransfer('downloadFile', { signal: AbortSignal.abort() });

    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });

  it('rejects with diskFull on a full disk', async () => {
    disk.freeSpace = 0;

    const { outcome } = await startTransfer('downloadFile');

    expect(await outcome).toMatchObject({ code: 'diskFull' });
  });
});

describe('uploadFile', () => {
  beforeEach(() => disk.base64ByPath.set(REQUEST.path, 'image'));

  it('sends the file by its path, without a file:// prefix', async () => {
    await startTransfer('uploadFile');

    expect(BlobUtil.fetch).toHaveBeenCalledWith(
      'PUT',
      REQUEST.url,
      REQUEST.headers,
      'wrapped:/documents/a.jpg',
    );
  });

  it('rejects a missing file with fileNotFound', async () => {
    const { outcome } = await startTransfer('uploadFile', {
      path: '/documents/missing.jpg',
    });

    expect(await outcome).toMatchObject({ code: 'fileNotFound' });
  });
});
