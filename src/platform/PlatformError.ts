export type PlatformErrorCode =
  | 'cancelled'
  | 'diskFull'
  | 'fileNotFound'
  | 'network'
  | 'permissionDenied'
  | 'timeout'
  | 'unreadableImage';

/** A failure of a platform service that callers handle; any other failure is a plain `Error`. */
export class PlatformError extends Error {
  readonly code: PlatformErrorCode;

  constructor(code: PlatformErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'PlatformError';
    this.code = code;
  }
}

export function isPlatformError(
  error: unknown,
  code: PlatformErrorCode,
): boolean {
  return error instanceof PlatformError && error.code === code;
}
