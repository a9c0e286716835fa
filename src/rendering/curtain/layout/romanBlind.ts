import type { SizedTemplate } from '../../../assets/curtain-templates/types';
import type { CurtainProfile } from '../../../domain/curtain/profile';
import { placeTemplate, type MainPiece } from './clothPiece';

/** The y of the lowest point of the template's bottom fold. */
const TEMPLATE_LENGTH_M = 4.12;
/** The template's across coordinate at its left edge. */
const TEMPLATE_LEFT_ACROSS_M = 0.3;
const RAISED_LENGTH_M = 0.36;
/** The template's own bottom edge must stay inside the crop. */
const HEM_MARGIN_M = 0.03;

/** Anchors the template at the blind's bottom fold, and crops it at the outline's top. */
export function layOutRomanBlind(
  template: SizedTemplate,
  { widthM, heightM }: CurtainProfile,
  opening: number,
): MainPiece {
  'worklet';
  const travelM = Math.max(heightM - RAISED_LENGTH_M, 0);
  const lengthM = heightM - opening * travelM;
  const sliceHeightsM = template.sliceHeightsM.map(
    y => y + lengthM - TEMPLATE_LENGTH_M,
  );
  // A blind longer than the template stretches its first slice.
  sliceHeightsM[0] = Math.min(sliceHeightsM[0], 0);

  return {
    template,
    leadingXM: 0,
    outerXM: widthM,
    isPanel: false,
    windowExposure: 0,
    geometry: {
      ...placeTemplate(template, 0, widthM / template.spanM),
      sliceHeightsM,
      sliceTopWeights: [0, 0, 0, 0],
      leadingEdgeAcrossM: TEMPLATE_LEFT_ACROSS_M,
      flatWidthM: widthM,
      hemOffsetM: lengthM - heightM + HEM_MARGIN_M,
    },
  };
}
