import {
  BLIND_LEFT_ACROSS_M,
  BLIND_LENGTH_M,
  OUTER_ROWS_PER_METRE,
} from '../../../assets/curtain-templates/constants';
import type { SizedTemplate } from '../../../assets/curtain-templates/types';
import {
  calculateLowestTop,
  type CurtainProfile,
} from '../../../domain/curtain/profile';
import { MIN_SLICE_HEIGHT_M } from '../shader/placementStage';
import { placeTemplate, type MainPiece } from './clothPiece';

/** The y of the lowest point of the template's bottom fold, which sags. */
const TEMPLATE_LENGTH_M = BLIND_LENGTH_M + 0.02;
const RAISED_LENGTH_M = 0.36;
/** The template's own bottom edge must stay inside the crop. */
const HEM_MARGIN_M = 0.03;

/**
 * The template's slices span its face. The first is redefined to skip the rows that a blind of
 * `lengthM` does not need; a blind longer than the template stretches the face instead.
 */
function shortenFace(
  { sliceHeightsM, sliceRows }: SizedTemplate,
  lengthM: number,
): Pick<SizedTemplate, 'sliceHeightsM' | 'sliceRows'> {
  'worklet';
  const headrailM = sliceHeightsM[0];
  const faceRowsPerMetre =
    (sliceRows[3] - sliceRows[0]) / (sliceHeightsM[3] - headrailM);
  const foldsTopM = sliceHeightsM[3] + lengthM - TEMPLATE_LENGTH_M;
  const topM = headrailM + MIN_SLICE_HEIGHT_M;
  const bottomM = Math.max(foldsTopM, topM);
  const bottomRow = sliceRows[3] + (bottomM - foldsTopM) * OUTER_ROWS_PER_METRE;
  const topRow = Math.max(
    bottomRow - (bottomM - topM) * faceRowsPerMetre,
    sliceRows[0],
  );
  return {
    sliceHeightsM: [headrailM, topM, bottomM, bottomM],
    sliceRows: [sliceRows[0], topRow, bottomRow, bottomRow],
  };
}

/** Anchors the template's headrail at the top of the blind, and its folds at the bottom. */
export function layOutRomanBlind(
  template: SizedTemplate,
  profile: CurtainProfile,
  opening: number,
): MainPiece {
  'worklet';
  const { widthM, heightM } = profile;
  // The rods span the full width, so the folds stack below a shaped top.
  const raisedLengthM = calculateLowestTop(profile) + RAISED_LENGTH_M;
  const travelM = Math.max(heightM - raisedLengthM, 0);
  const lengthM = heightM - opening * travelM;
  const { sliceHeightsM, sliceRows } = shortenFace(template, lengthM);

  return {
    template: { ...template, sliceRows },
    leadingXM: 0,
    outerXM: widthM,
    isPanel: false,
    windowExposure: 0,
    geometry: {
      ...placeTemplate(template, 0, widthM / template.spanM),
      sliceHeightsM,
      sliceTopWeights: [0, 0, 0, 0],
      leadingEdgeAcrossM: BLIND_LEFT_ACROSS_M,
      flatWidthM: widthM,
      hemOffsetM: lengthM - heightM + HEM_MARGIN_M,
    },
  };
}
