import type { MediaKey } from '../../domain/records';

/** A scene needs images that are not on the device. */
export class MissingMediaError extends Error {
  readonly mediaKeys: readonly MediaKey[];

  constructor(mediaKeys: readonly MediaKey[]) {
    super(`mediaKeys ${mediaKeys.join(', ')} have no local file`);
    this.mediaKeys = mediaKeys;
  }
}
