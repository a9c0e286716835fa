import {
  BOARD_TOP_M,
  SWAG_DEPTH_M,
} from '../../../assets/curtain-templates/constants';
import { CURTAIN_TEMPLATES } from '../../../assets/curtain-templates';
import type { CurtainTemplate } from '../../../assets/curtain-templates/types';
import type { CurtainValance } from '../../../domain/curtain/parts';
import type { CurtainProfile } from '../../../domain/curtain/profile';
import { placeTemplate, type ClothPiece } from './clothPiece';
import { findNearestByRatio } from './findNearestByRatio';
import { layOutHangingPanel } from './hangingPanel';

/** A valance returns around the curtains on each side. */
const OVERHANG_M = 0.015;
const GATHERED_HEM_DEPTH_M = 0.03;
/** Tails narrow in proportion on a window less wide than this. */
const FULL_TAIL_WINDOW_WIDTH_M = 1.6;

function layOutGatheredValance(
  profile: CurtainProfile,
  depthM: number,
  fullness: number,
  cameraXM: number,
): ClothPiece {
  'worklet';
  // An arch ends nearly vertically, where an overhang would stick out as a step.
  const overhangM = profile.archRiseM > 0 ? 0 : OVERHANG_M;
  const panel = layOutHangingPanel(
    CURTAIN_TEMPLATES.strips.pencilPleat,
    {
      profile,
      outerXM: -overhangM,
      direction: 1,
      widthM: profile.widthM + 2 * overhangM,
      opening: 0,
      fullness,
      headingOffsetM: 0,
      topCropM: 0,
    },
    cameraXM,
  );
  // Short cloth opens into its folds sooner than the top of a full-length panel does.
  const [headingM] = panel.geometry.sliceHeightsM;
  const sliceHeightsM = panel.geometry.sliceHeightsM.map(
    y => headingM + (y - headingM) / 3,
  );
  return {
    ...panel,
    isPanel: false,
    geometry: {
      ...panel.geometry,
      sliceHeightsM,
      maxLengthM: depthM,
      hemDepthM: GATHERED_HEM_DEPTH_M,
    },
  };
}

function placeSwagPiece(
  template: CurtainTemplate,
  anchorXM: number,
  stretch: number,
  depthScale: number,
): ClothPiece {
  'worklet';
  const sliceHeightsM = template.sliceHeightsM.map(
    y => y * depthScale - BOARD_TOP_M,
  );
  return {
    template,
    isPanel: false,
    windowExposure: 0,
    geometry: {
      ...placeTemplate(template, anchorXM, stretch),
      sliceHeightsM,
      maxLengthM: sliceHeightsM[3],
    },
  };
}

/** An odd number of swags, so that the overlaps are symmetrical, and a tail at each end. */
function layOutSwags({ widthM }: CurtainProfile, depthM: number): ClothPiece[] {
  'worklet';
  const { swag, swagTail } = CURTAIN_TEMPLATES;
  const depthScale = depthM / SWAG_DEPTH_M;
  // A shallower swag is narrower too, or it would look pulled flat.
  const idealSwagCount = widthM / (swag.spanM * Math.sqrt(depthScale));
  const lowerOddCount = Math.max(2 * Math.round(idealSwagCount / 2) - 1, 1);
  const swagCount = findNearestByRatio(
    [lowerOddCount, lowerOddCount + 2],
    count => count,
    idealSwagCount,
  );
  const swagWidthM = widthM / swagCount;
  // The template's second swag is the one in front, and belongs in the centre.
  const anchorXM = (widthM - 3 * swagWidthM) / 2;
  const swags = placeSwagPiece(
    swag,
    anchorXM,
    swagWidthM / swag.spanM,
    depthScale,
  );
  swags.geometry.sideEdgesM = [0, widthM];

  const tailStretch = Math.min(1, widthM / FULL_TAIL_WINDOW_WIDTH_M);
  return [
    swags,
    placeSwagPiece(swagTail, 0, tailStretch, depthScale),
    placeSwagPiece(swagTail, widthM, -tailStretch, depthScale),
  ];
}

export function layOutValance(
  valance: CurtainValance,
  profile: CurtainProfile,
  fullness: number,
  cameraXM: number,
): ClothPiece[] {
  'worklet';
  const depthM = Math.min(Number(valance.depthM), profile.heightM);
  return valance.style === 'swag'
    ? layOutSwags(profile, depthM)
    : [layOutGatheredValance(profile, depthM, fullness, cameraXM)];
}
