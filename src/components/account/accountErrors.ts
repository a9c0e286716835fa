import { isPlatformError } from '../../platform/PlatformError';
import { hasErrorCode, isServerUnavailable } from '../../services/api/ApiError';
import { StorageFormatError } from '../../services/storage/storageFormat';

const SERVER_ERROR_CODES = [
  'invalidCredentials',
  'emailTaken',
  'resetCodeInvalid',
  'validationFailed',
  'rateLimited',
] as const;

export type AccountErrorCode =
  | (typeof SERVER_ERROR_CODES)[number]
  | 'unreachable'
  | 'storageFull'
  | 'appOutdated'
  | 'unexpected';

export function getAccountErrorCode(error: unknown): AccountErrorCode {
  const serverErrorCode = SERVER_ERROR_CODES.find(code =>
    hasErrorCode(error, code),
  );
  if (serverErrorCode) {
    return serverErrorCode;
  }
  if (isServerUnavailable(error)) {
    return 'unreachable';
  }
  if (isPlatformError(error, 'diskFull')) {
    return 'storageFull';
  }
  return error instanceof StorageFormatError ? 'appOutdated' : 'unexpected';
}
