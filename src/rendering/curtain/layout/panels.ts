import type {
  StripTemplate,
  TieBackTemplate,
} from '../../../assets/curtain-templates/types';
import {
  calculateLowestTop,
  type CurtainProfile,
} from '../../../domain/curtain/profile';
import { clamp } from '../../../domain/geometry';
import {
  findNearestByRatio,
  placeTemplate,
  sortEdges,
  type MainPiece,
  type PanelPosition,
} from './clothPiece';

const HEM_DEPTH_M = 0.09;
/** The span of one fold in a fully open panel. */
const STACKED_PITCH_M = 0.04;
const OPEN_FLARE_SHARE = 0.08;
/** From this opening on, the window lights the leading edge fully. */
const FULL_EXPOSURE_OPENING = 0.4;
/** A strip's valleys are straight, so that it can be cut, at these folds of every twelve. */
const CUT_FOLDS = [0, 2, 5, 8];
const CUT_PERIOD_FOLDS = 12;
const MIN_FOLD_CONTRAST = 0.4;
const MAX_FOLD_CONTRAST = 1.15;

const TIE_BACK_FULLNESS = 2.3;
/** The share of its width that a tied panel's heading can be drawn back. */
const TIE_BACK_TRAVEL_SHARE = 0.7;
/** The leading edge of a wider heading would not reach the tie. */
const MAX_TIED_SPAN_PER_DROP = 1.3;
const TIE_HEIGHT_SHARE = 0.62;
/** Under a shaped top, the tie is at least this share of the way down the shortest drop. */
const SHAPED_TIE_HEIGHT_SHARE = 0.45;
const TIE_BACK_TEMPLATE_DROP_M = 2.5;
/** Below this drop the hem shrinks too. */
const MIN_UNSCALED_DROP_M = 0.7;
/** The template's own hem must stay inside the crop. */
const TIE_BACK_HEM_MARGIN_M = 0.015;

interface PanelInput extends PanelPosition {
  profile: CurtainProfile;
  opening: number;
  fullness: number;
  /** The distance from the outline's top down to the cloth's. */
  headingOffsetM: number;
  /** The top crop, measured from the outline. Above the cloth, it shows the rings. */
  topCropM: number;
}

interface FoldRange {
  firstFold: number;
  foldCount: number;
}

function selectFoldRange(idealFoldCount: number): FoldRange {
  'worklet';
  const ranges: FoldRange[] = [];
  for (const firstFold of CUT_FOLDS) {
    for (const lastFold of CUT_FOLDS) {
      const remainder = lastFold - firstFold;
      const periodCount = Math.round(
        (idealFoldCount - remainder) / CUT_PERIOD_FOLDS,
      );
      const foldCount = remainder + periodCount * CUT_PERIOD_FOLDS;
      if (foldCount > 0) {
        ranges.push({ firstFold, foldCount });
      }
    }
  }
  return findNearestByRatio(ranges, range => range.foldCount, idealFoldCount);
}

/** Shades between the baked gather ratios. A fold's depth grows as sqrt(ratio² - 1). */
function calculateFoldContrast(ratio: number, templateRatio: number): number {
  'worklet';
  const depthRatio = Math.sqrt(
    Math.max(ratio ** 2 - 1, 0) / (templateRatio ** 2 - 1),
  );
  return clamp(Math.sqrt(depthRatio), MIN_FOLD_CONTRAST, MAX_FOLD_CONTRAST);
}

/** Crops a panel from the strip with the nearest gather, mirrored so that its folds lean away from the camera. */
export function layOutHangingPanel(
  strips: readonly StripTemplate[],
  panel: PanelInput,
  cameraXM: number,
): MainPiece {
  'worklet';
  const { outerXM, direction, widthM, opening, headingOffsetM } = panel;
  const idealFoldCount = widthM / strips[0].closedPitchM;
  const spanM = widthM + opening * (idealFoldCount * STACKED_PITCH_M - widthM);
  const gatherRatio = (widthM * panel.fullness) / spanM;
  const template = findNearestByRatio(
    strips,
    strip => strip.gatherRatio,
    gatherRatio,
  );
  const { firstFold, foldCount } = selectFoldRange(idealFoldCount);
  const stretch = spanM / (foldCount * template.pitchM);

  const mirrorSign = cameraXM < outerXM + (direction * widthM) / 2 ? 1 : -1;
  const foldDirection = direction * mirrorSign;
  // The panels of a pair take different folds, so that they are not mirror images.
  const startFold = firstFold + (direction > 0 ? CUT_PERIOD_FOLDS : 0);
  const outerFold = foldDirection > 0 ? startFold : startFold + foldCount;
  const leadingFold = outerFold + foldDirection * foldCount;

  const sliceHeightsM = template.sliceHeightsM.map(y => y + headingOffsetM);
  sliceHeightsM[3] = Math.max(sliceHeightsM[3], panel.profile.heightM);

  return {
    template,
    outerXM,
    leadingXM: outerXM + direction * spanM,
    isPanel: true,
    windowExposure: direction * Math.min(1, opening / FULL_EXPOSURE_OPENING),
    geometry: {
      ...placeTemplate(template, outerXM, mirrorSign * stretch),
      sliceHeightsM,
      anchorColumn: outerFold * template.pitchM * template.columnsPerMetre,
      // A strip's across coordinate starts two folds before its left edge.
      leadingEdgeAcrossM: (leadingFold + 2) * template.flatPitchM,
      acrossScale: -foldDirection * stretch,
      printDirection: -direction,
      flatWidthM: foldCount * template.flatPitchM * stretch,
      sideEdgesM: sortEdges(outerXM, outerXM + direction * spanM),
      topCropM: panel.topCropM,
      hemDepthM: HEM_DEPTH_M,
      flareShare: OPEN_FLARE_SHARE * opening,
      foldContrast: calculateFoldContrast(gatherRatio, template.gatherRatio),
    },
  };
}

/** Stretches the nearest whole-panel template; a fuller curtain takes one with more folds. */
export function layOutTiedPanel(
  templates: readonly TieBackTemplate[],
  panel: PanelInput,
): MainPiece {
  'worklet';
  const { outerXM, direction, fullness, profile } = panel;
  const dropM = profile.heightM;
  const maxSpanM = Math.min(panel.widthM, MAX_TIED_SPAN_PER_DROP * dropM);
  const spanM = maxSpanM * (1 - TIE_BACK_TRAVEL_SHARE * panel.opening);
  const template = findNearestByRatio(
    templates,
    candidate => candidate.spanM,
    spanM * Math.sqrt(fullness / TIE_BACK_FULLNESS),
  );
  const stretch = spanM / template.spanM;

  const lowestTopM = calculateLowestTop(profile);
  const tieYM = Math.max(
    TIE_HEIGHT_SHARE * dropM,
    lowestTopM + SHAPED_TIE_HEIGHT_SHARE * (dropM - lowestTopM),
  );
  const [headingM, tieTopM, tieBottomM, hemTopM] = template.sliceHeightsM;
  const tieRadiusM =
    ((tieBottomM - tieTopM) / 2) * Math.sqrt(dropM / TIE_BACK_TEMPLATE_DROP_M);
  const hemScale = Math.min(1, dropM / MIN_UNSCALED_DROP_M);

  return {
    template,
    outerXM,
    leadingXM: outerXM + direction * spanM,
    isPanel: true,
    windowExposure: direction,
    geometry: {
      ...placeTemplate(template, outerXM, direction * stretch),
      sliceHeightsM: [
        panel.headingOffsetM + headingM,
        tieYM - tieRadiusM,
        tieYM + tieRadiusM,
        dropM - hemScale * (TIE_BACK_TEMPLATE_DROP_M - hemTopM),
      ],
      sliceTopWeights: [1, 0, 0, 0],
      leadingEdgeAcrossM: template.flatWidthM,
      acrossScale: -stretch,
      printDirection: -direction,
      flatWidthM: template.flatWidthM * stretch,
      topCropM: panel.topCropM,
      hemOffsetM: TIE_BACK_HEM_MARGIN_M,
      hemDepthM: HEM_DEPTH_M,
      foldContrast: Math.sqrt(
        calculateFoldContrast(fullness, TIE_BACK_FULLNESS),
      ),
    },
  };
}
