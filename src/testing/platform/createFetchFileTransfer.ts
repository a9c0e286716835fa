import { PlatformError } from '../../platform/PlatformError';
import type {
  FileSystem,
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../../platform/PlatformServices';

async function sendRequest(
  { url, headers, timeoutMs, signal }: TransferRequest,
  body?: Uint8Array,
): Promise<{ response: TransferResponse; bytes?: Uint8Array }> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: body ? 'PUT' : 'GET',
      headers,
      body: body && new Uint8Array(body),
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    const { status } = response;
    if (!response.ok) {
      return { response: { status, errorBody: await response.text() } };
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { response: { status, errorBody: '' }, bytes };
  } catch (error) {
    if (signal?.aborted) {
      throw new PlatformError('cancelled', `Request to ${url} was cancelled`);
    }
    const code = timeoutSignal.aborted ? 'timeout' : 'network';
    throw new PlatformError(code, `Request to ${url} failed`, error);
  }
}

/** Transfers files with `fetch`, under Node or in a browser. */
export function createFetchFileTransfer(files: FileSystem): FileTransfer {
  return {
    async uploadFile(request) {
      const body = await files.readBytes(request.path);
      const { response } = await sendRequest(request, body);
      return response;
    },
    async downloadFile(request) {
      const { response, bytes } = await sendRequest(request);
      if (bytes) {
        await files.writeBytes(request.path, bytes);
      }
      return response;
    },
  };
}
