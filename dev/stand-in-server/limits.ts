export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_RECORDS_PER_BATCH = 500;
export const MAX_RECORD_BYTES = 256 * 1024;
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const MAX_MISSING_KEYS = 1000;

export function countJsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}
