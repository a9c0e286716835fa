import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { PlatformError } from '../PlatformError';

// More than the largest image that the app stores, 20 MB.
const MIN_FREE_BYTES = 32 * 1024 * 1024;

export async function assertFreeDiskSpace(): Promise<void> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < MIN_FREE_BYTES) {
    throw new PlatformError(
      'diskFull',
      `freeSpace must be at least ${MIN_FREE_BYTES} bytes, received ${freeSpace}`,
    );
  }
}

/** The libraries have no common code for a full disk (iOS reports ENOENT), so the free space decides. */
export async function rethrowWriteError(error: unknown): Promise<never> {
  await assertFreeDiskSpace();
  throw error;
}
