/** What hanging and tied panels share. */
import type { CurtainProfile } from '../../../domain/curtain/profile';
import { clamp } from '../../../domain/geometry';

export const HEM_DEPTH_M = 0.09;
const MIN_FOLD_CONTRAST = 0.4;
const MAX_FOLD_CONTRAST = 1.15;

export interface PanelPosition {
  /** The x of the edge that stays fixed when the panel opens. */
  outerXM: number;
  /** 1 for a panel on the left, whose leading edge faces right; -1 for a panel on the right. */
  direction: 1 | -1;
  /** The width that it covers when closed. */
  widthM: number;
}

export interface PanelInput extends PanelPosition {
  profile: CurtainProfile;
  opening: number;
  fullness: number;
  /** The distance from the outline's top down to the cloth's. */
  headingOffsetM: number;
  /** The top crop, measured from the outline. Above the cloth, it shows the rings. */
  topCropM: number;
}

/** Shades between the baked gather ratios. A fold's depth grows as sqrt(ratio² - 1). */
export function calculateFoldContrast(
  ratio: number,
  templateRatio: number,
): number {
  'worklet';
  const depthRatio = Math.sqrt(
    Math.max(ratio ** 2 - 1, 0) / (templateRatio ** 2 - 1),
  );
  return clamp(Math.sqrt(depthRatio), MIN_FOLD_CONTRAST, MAX_FOLD_CONTRAST);
}
