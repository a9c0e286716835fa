import { colors } from '../../src/theme/theme';

/** The side of the square in which the mark's coordinates lie. */
export const MARK_SIZE = 1024;

interface MarkShape {
  pathData: string;
  color: string;
}

/** The x coordinates of one edge of a fold of the left curtain. */
interface FoldEdge {
  topX: number;
  tieX: number;
  hemX: number;
}

const TOP_Y = 290;
const TIE_Y = 630;
const HEM_Y = 812;
const PELMET_PATH =
  'M228 216H796Q812 216 812 232V344C756 344 736 312 668 312C600 312 566 340 512 340C458 340 424 312 356 312C288 312 268 344 212 344V232Q212 216 228 216Z';
const TIE_BACKS_PATH =
  'M238 618H334a12 12 0 0 1 0 24H238a12 12 0 0 1 0 -24ZM690 618H786a12 12 0 0 1 0 24H690a12 12 0 0 1 0 -24Z';

const FOLDS: { outer: FoldEdge; inner: FoldEdge; color: string }[] = [
  {
    outer: { topX: 236, tieX: 236, hemX: 236 },
    inner: { topX: 312, tieX: 260, hemX: 278 },
    color: '#8A3D22',
  },
  {
    outer: { topX: 326, tieX: 270, hemX: 290 },
    inner: { topX: 402, tieX: 294, hemX: 332 },
    color: colors.accent,
  },
  {
    outer: { topX: 416, tieX: 304, hemX: 344 },
    inner: { topX: 496, tieX: 328, hemX: 386 },
    color: '#C46F4A',
  },
];

/** An edge sweeps from the pelmet to the tie-back, then flares to the hem: two cubic curves. */
function listEdgePoints(
  { topX, tieX, hemX }: FoldEdge,
  isMirrored: boolean,
): string[] {
  const points = [
    [topX, TOP_Y],
    [topX, TOP_Y + 180],
    [tieX + 0.6 * (topX - tieX), TIE_Y - 56],
    [tieX, TIE_Y],
    [tieX + 0.6 * (hemX - tieX), TIE_Y + 40],
    [hemX, HEM_Y - 64],
    [hemX, HEM_Y],
  ];
  return points.map(
    ([x, y]) => `${Math.round(isMirrored ? MARK_SIZE - x : x)} ${y}`,
  );
}

function createCurtainShapes(isMirrored: boolean): MarkShape[] {
  return FOLDS.map(({ outer, inner, color }) => {
    const [outerStart, ...outerCurves] = listEdgePoints(outer, isMirrored);
    const [innerStart, ...innerCurves] = listEdgePoints(
      inner,
      isMirrored,
    ).reverse();
    return {
      pathData: `M${outerStart}C${outerCurves.join(
        ' ',
      )}L${innerStart}C${innerCurves.join(' ')}Z`,
      color,
    };
  });
}

/** A shaped pelmet over a pair of tied-back curtains. */
export const MARK_SHAPES: MarkShape[] = [
  ...createCurtainShapes(false),
  ...createCurtainShapes(true),
  { pathData: TIE_BACKS_PATH, color: colors.primary },
  { pathData: PELMET_PATH, color: colors.primary },
];
