/** The limit in `server/pelmet/core/limits.py`. The server rejects a larger record. */
export const MAX_RECORD_BYTES = 256 * 1024;

/** The size of `value` as JSON in UTF-8. */
export function countJsonBytes(value: object): number {
  // Percent-encoding writes each byte as one character or one escape.
  return encodeURIComponent(JSON.stringify(value)).replace(/%../g, '%').length;
}
