import type { MediaKey } from '../../domain/records';

const MEDIA_KEY_PATTERN = /^[0-9a-f]{64}\.(jpg|png|webp)$/;

export function isMediaKey(value: unknown): value is MediaKey {
  return typeof value === 'string' && MEDIA_KEY_PATTERN.test(value);
}

/** Adds the keys in every field that ends in `Key` or `Keys`, at any depth, to `mediaKeys`. */
export function collectMediaKeys(
  value: unknown,
  mediaKeys = new Set<MediaKey>(),
): Set<MediaKey> {
  if (typeof value !== 'object' || value === null) {
    return mediaKeys;
  }
  for (const [fieldName, fieldValue] of Object.entries(value)) {
    if (fieldName.endsWith('Key') || fieldName.endsWith('Keys')) {
      [fieldValue]
        .flat()
        .filter(isMediaKey)
        .forEach(key => mediaKeys.add(key));
    } else {
      collectMediaKeys(fieldValue, mediaKeys);
    }
  }
  return mediaKeys;
}
