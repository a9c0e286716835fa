import {
  TIED_DROP_M,
  TIED_FULLNESS,
} from '../../../assets/curtain-templates/constants';
import type { TieBackTemplate } from '../../../assets/curtain-templates/types';
import { calculateLowestTop } from '../../../domain/curtain/profile';
import { placeTemplate, type MainPiece } from './clothPiece';
import { findNearestByRatio } from './findNearestByRatio';
import { calculateFoldContrast, HEM_DEPTH_M, type PanelInput } from './panel';

/** The share of its width that a tied panel's heading can be drawn back. */
const TIE_BACK_TRAVEL_SHARE = 0.7;
/** The leading edge of a wider heading would not reach the tie. */
const MAX_TIED_SPAN_PER_DROP = 1.3;
const TIE_HEIGHT_SHARE = 0.62;
/** Under a shaped top, the tie is at least this share of the way down the shortest drop. */
const SHAPED_TIE_HEIGHT_SHARE = 0.45;
/** Below this drop the hem shrinks too. */
const MIN_UNSCALED_DROP_M = 0.7;
/** The template's own hem must stay inside the crop. */
const TIE_BACK_HEM_MARGIN_M = 0.015;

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
    spanM * Math.sqrt(fullness / TIED_FULLNESS),
  );
  const stretch = spanM / template.spanM;

  const lowestTopM = calculateLowestTop(profile);
  const tieYM = Math.max(
    TIE_HEIGHT_SHARE * dropM,
    lowestTopM + SHAPED_TIE_HEIGHT_SHARE * (dropM - lowestTopM),
  );
  const [headingM, tieTopM, tieBottomM, hemTopM] = template.sliceHeightsM;
  const tieRadiusM =
    ((tieBottomM - tieTopM) / 2) * Math.sqrt(dropM / TIED_DROP_M);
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
        dropM - hemScale * (TIED_DROP_M - hemTopM),
      ],
      sliceTopWeights: [1, 0, 0, 0],
      leadingEdgeAcrossM: template.flatWidthM,
      acrossScale: -stretch,
      printDirection: -direction,
      flatWidthM: template.flatWidthM * stretch,
      topCropM: panel.topCropM,
      hemOffsetM: TIE_BACK_HEM_MARGIN_M,
      hemDepthM: HEM_DEPTH_M,
      foldContrast: Math.sqrt(calculateFoldContrast(fullness, TIED_FULLNESS)),
    },
  };
}
