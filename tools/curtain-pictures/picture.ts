import type { CurtainLayer } from '../../src/domain/records';

/** Curtains on a photo, to be saved as one of the app's images. */
export interface Picture {
  /** Relative to the repository's root. */
  outputPath: string;
  photoBytes: Uint8Array;
  layers: CurtainLayer[];
  longEdgePx: number;
}
