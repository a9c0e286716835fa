/** Joins the knots of one row into the cross-section of freely hanging cloth. */
import { createNoise } from '../math/noise';
import { calculateGaussian, mix, smoothstep } from '../math/scalar';
import { calculateRelaxation, layOutKnots } from './knotLayout';
import { isCrest, type KnotTraits } from './knotTraits';
import {
  COLUMNS_PER_KNOT,
  type FoldPoint,
  type Panel,
  type PanelRow,
  type SectionPoint,
} from './panel';

const CREST_HANDLE_SHARE = 0.66;
const VALLEY_HANDLE_SHARE = 0.46;
/** Folds deeper than this many knot spacings lean less, so that they do not intersect. */
const FULL_LEAN_DEPTH_RATIO = 1.7;
const GROOVE_FADE_LENGTH_M = 1;
/** In knot spacings. */
const GROOVE_DEPTH_SHARE = 0.3;
/** In flank widths. */
const GROOVE_WIDTH_SHARE = 0.15;

// Sampled by knot index and y.
const sampleLean = createNoise('lean', {
  amplitude: 0.55,
  xFrequency: 0.21,
  yFrequency: 0.4,
});
const sampleRoundness = createNoise('roundness', {
  amplitude: 0.42,
  xFrequency: 1.7,
  yFrequency: 0.9,
  skew: 0.3,
});
const sampleGrooveOffset = createNoise('groove offset', {
  amplitude: 0.2,
  xFrequency: 2.3,
  yFrequency: 0.7,
});

interface Knot extends SectionPoint {
  /** The length of the horizontal Bézier handles, in flank widths. */
  handleShare: number;
  /** The shear of x by z, which makes a fold overhang its neighbour. */
  lean: number;
  grooveDepthM: number;
  grooveOffset: number;
}

function createKnots(
  panel: Panel,
  traits: KnotTraits[],
  row: PanelRow,
): Knot[] {
  const { seed } = panel;
  const { y } = row;
  const relaxation = calculateRelaxation(panel, row);
  const spacingM = row.widthM / (traits.length - 1);
  const depthRatio =
    row.depthScale * Math.sqrt((panel.flatWidthM / row.widthM) ** 2 - 1);
  const leanScale = Math.min(FULL_LEAN_DEPTH_RATIO / depthRatio, 1);

  return layOutKnots(panel, traits, row).map(({ x, z }, index) => {
    const { hasGroove, grooveStartM, grooveOffset } = traits[index];
    const meanHandleShare = isCrest(index)
      ? CREST_HANDLE_SHARE
      : VALLEY_HANDLE_SHARE;
    const grooveWeight = hasGroove
      ? smoothstep(0, GROOVE_FADE_LENGTH_M, y - grooveStartM)
      : 0;
    return {
      x,
      z,
      handleShare:
        meanHandleShare * (1 + relaxation * sampleRoundness(seed, index, y)),
      lean: leanScale * relaxation * sampleLean(seed, index, y),
      grooveDepthM: grooveWeight * GROOVE_DEPTH_SHARE * spacingM,
      grooveOffset: grooveOffset + sampleGrooveOffset(seed, index, y),
    };
  });
}

/** The x of the cubic Bézier curve between two knots, at curve parameter `progress`. */
function interpolateFlankX(start: Knot, end: Knot, progress: number): number {
  const remainder = 1 - progress;
  const weight =
    3 * remainder * remainder * progress * start.handleShare +
    3 * remainder * progress * progress * (1 - end.handleShare) +
    progress * progress * progress;
  return mix(start.x, end.x, weight);
}

/** Returns one point for each column of the panel's mesh. */
export function traceFoldProfile(
  panel: Panel,
  traits: KnotTraits[],
  row: PanelRow,
): FoldPoint[] {
  const knots = createKnots(panel, traits, row);
  const flankCount = knots.length - 1;
  const columnCount = flankCount * COLUMNS_PER_KNOT + 1;

  return Array.from({ length: columnCount }, (_, column) => {
    const knotPosition = column / COLUMNS_PER_KNOT;
    const flankIndex = Math.min(Math.floor(knotPosition), flankCount - 1);
    const progress = knotPosition - flankIndex;
    const start = knots[flankIndex];
    const end = knots[flankIndex + 1];
    const crestIndex = isCrest(flankIndex) ? flankIndex : flankIndex + 1;
    const crest = knots[crestIndex];
    const crestOffset = knotPosition - crestIndex;

    const grooveM =
      crest.grooveDepthM *
      calculateGaussian(crestOffset - crest.grooveOffset, GROOVE_WIDTH_SHARE);
    const z = mix(start.z, end.z, smoothstep(0, 1, progress)) - grooveM;
    const leanM = z * mix(start.lean, end.lean, progress);
    return {
      x: interpolateFlankX(start, end, progress) + leanM,
      y: row.y,
      z,
      foldIndex: Math.floor(flankIndex / 2),
      crestOffset,
      crestXM: crest.x,
      flankWidthM: end.x - start.x,
      knotSpacingM: row.widthM / flankCount,
    };
  });
}
