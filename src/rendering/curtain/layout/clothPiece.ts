import type { CurtainTemplate } from '../../../assets/curtain-templates/types';

/** Longer than any curtain, and small enough for exact float arithmetic on a GPU. */
export const UNBOUNDED_M = 999;

/** The shader's geometry uniforms; its stages document each one. */
export interface PieceGeometry {
  sliceHeightsM: number[];
  sliceTopWeights: number[];
  anchorXM: number;
  anchorColumn: number;
  columnsPerMetre: number;
  leadingEdgeAcrossM: number;
  acrossScale: number;
  printDirection: number;
  flatWidthM: number;
  sideEdgesM: [left: number, right: number];
  topCropM: number;
  hemOffsetM: number;
  maxLengthM: number;
  hemDepthM: number;
  flareShare: number;
  foldContrast: number;
}

/** One template placed on the curtain's plane: a panel, a blind, a run of swags or a tail. */
export interface ClothPiece {
  template: CurtainTemplate;
  geometry: PieceGeometry;
  /** How much daylight grazes it, from -1 (all from its left) to 1 (all from its right). */
  windowExposure: number;
  /** Whether it hangs the full drop, in folds deep enough to light each other. */
  isPanel: boolean;
}

/** A piece in the main fabric. Its vertical bands run from `leadingXM` to `outerXM`. */
export interface MainPiece extends ClothPiece {
  leadingXM: number;
  outerXM: number;
}

export function sortEdges(firstXM: number, secondXM: number): [number, number] {
  'worklet';
  return [Math.min(firstXM, secondXM), Math.max(firstXM, secondXM)];
}

/** Places a whole template with its x = 0 at `anchorXM`. A negative `stretch` mirrors it. */
export function placeTemplate(
  template: CurtainTemplate,
  anchorXM: number,
  stretch: number,
): PieceGeometry {
  'worklet';
  const { leftM, widthPx, columnsPerMetre } = template;
  const rightM = leftM + widthPx / columnsPerMetre;
  return {
    sliceHeightsM: template.sliceHeightsM,
    sliceTopWeights: [1, 1, 1, 1],
    anchorXM,
    anchorColumn: -leftM * columnsPerMetre,
    columnsPerMetre: columnsPerMetre / stretch,
    leadingEdgeAcrossM: 0,
    // Stretching the cloth coordinate with the folds keeps the print at its true scale.
    acrossScale: Math.abs(stretch),
    printDirection: Math.sign(stretch),
    flatWidthM: UNBOUNDED_M,
    sideEdgesM: sortEdges(
      anchorXM + stretch * leftM,
      anchorXM + stretch * rightM,
    ),
    topCropM: 0,
    hemOffsetM: 0,
    maxLengthM: UNBOUNDED_M,
    hemDepthM: 0,
    flareShare: 0,
    foldContrast: 1,
  };
}
