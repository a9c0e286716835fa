import {
  CUT_FOLDS,
  CUT_PERIOD_FOLD_COUNT,
  MARGIN_FOLD_COUNT,
  STACKED_PITCH_M,
} from '../../../assets/curtain-templates/constants';
import type { StripTemplate } from '../../../assets/curtain-templates/types';
import { placeTemplate, sortEdges, type MainPiece } from './clothPiece';
import { findNearestByRatio } from './findNearestByRatio';
import { calculateFoldContrast, HEM_DEPTH_M, type PanelInput } from './panel';

const OPEN_FLARE_SHARE = 0.08;
/** From this opening on, the window lights the leading edge fully. */
const FULL_EXPOSURE_OPENING = 0.4;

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
        (idealFoldCount - remainder) / CUT_PERIOD_FOLD_COUNT,
      );
      const foldCount = remainder + periodCount * CUT_PERIOD_FOLD_COUNT;
      if (foldCount > 0) {
        ranges.push({ firstFold, foldCount });
      }
    }
  }
  return findNearestByRatio(ranges, range => range.foldCount, idealFoldCount);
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
  const startFold = firstFold + (direction > 0 ? CUT_PERIOD_FOLD_COUNT : 0);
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
      leadingEdgeAcrossM:
        (leadingFold + MARGIN_FOLD_COUNT) * template.flatPitchM,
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
