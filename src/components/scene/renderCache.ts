// Enough for every style thumbnail and for the options of one room at full-screen size.
const MAX_TOTAL_LENGTH = 8_000_000;

/** Data URIs of rendered scenes, least recently used first. */
const urisByKey = new Map<string, string>();

export function getCachedRender(key: string): string | undefined {
  const uri = urisByKey.get(key);
  if (uri) {
    urisByKey.delete(key);
    urisByKey.set(key, uri);
  }
  return uri;
}

export function setCachedRender(key: string, uri: string): void {
  urisByKey.set(key, uri);
  let totalLength = 0;
  for (const [cachedKey, cachedUri] of [...urisByKey].reverse()) {
    totalLength += cachedKey.length + cachedUri.length;
    if (totalLength > MAX_TOTAL_LENGTH) {
      urisByKey.delete(cachedKey);
    }
  }
}
