/** Well below the number of arguments that a call can take. */
const BYTES_PER_CHUNK = 8192;

/** Returns null unless `bytes` is UTF-8 text. React Native provides no `TextDecoder`. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    const chunk = bytes.subarray(offset, offset + BYTES_PER_CHUNK);
    chunks.push(escape(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  try {
    // UTF-16 without a byte order mark is valid UTF-8, with a zero byte beside each letter.
    return bytes.includes(0) ? null : decodeURIComponent(chunks.join(''));
  } catch {
    return null;
  }
}
