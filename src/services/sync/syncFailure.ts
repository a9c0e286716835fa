import { isPlatformError } from '../../platform/PlatformError';
import type { CrashReporter } from '../../platform/PlatformServices';
import { hasErrorStatus, isServerUnavailable } from '../api/ApiError';

export type SyncFailure =
  | 'offline'
  | 'unreachable'
  | 'storageFull'
  | 'unexpected';

/** Names the failure for Sync status, and sends an unexpected error to `crashReporter`. */
export function reportSyncFailure(
  error: unknown,
  crashReporter: CrashReporter,
): SyncFailure {
  if (isServerUnavailable(error) || hasErrorStatus(error, 401)) {
    return 'unreachable';
  }
  if (isPlatformError(error, 'diskFull')) {
    return 'storageFull';
  }
  crashReporter.reportError(error);
  return 'unexpected';
}
