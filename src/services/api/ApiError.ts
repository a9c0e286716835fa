/** A request that failed. `status` is null when no usable response arrived. */
export class ApiError extends Error {
  /** @param code The server's error code, or `timeout`, `network`, `cancelled` or `unknown`. */
  constructor(readonly status: number | null, readonly code: string) {
    super(`Request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    statuses.includes(error.status)
  );
}

/** A timeout, a network error, 429 or 5xx: the same request can succeed later. */
export function isServerUnavailable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 429 || error.status >= 500)
  );
}
