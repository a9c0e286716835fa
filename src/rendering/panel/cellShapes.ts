import type { PanelShape } from '../../domain/surface/defaults';
import { PIECE_LAYOUTS } from '../surface/pattern/pieceLayouts';

export const CELL_DECLARATIONS = `
// The width and height of one repeat of the shape.
uniform float2 cellSizeM;

// Describes one position within a pad or a board.
struct Cell {
  float2 id;
  // The height of the padding, from 0 at a seam to 1.
  float padding;
  float seamDistanceM;
  // From the nearest button.
  float2 buttonOffsetM;
  // Maps the plane so that the finish's grain runs along x.
  float2x2 grainAxes;
};

const float2 NO_BUTTON = float2(1);
// 0.5 would give an elliptical profile, which is vertical at the seams.
const float PADDING_EXPONENT = 0.55;

// fromCenter is 0 at the middle of a pad and 1 at its seams. A higher squareness flattens the top.
float getPadding(float2 fromCenter, float squareness) {
  float2 arch = 1 - pow(clamp(fromCenter, 0.0001, 1), float2(squareness));
  return pow(max(arch.x * arch.y, 0.00001), PADDING_EXPONENT);
}

float getMinimum(float2 values) {
  return min(values.x, values.y);
}
`;

const DIAMOND = `
Cell findCell(float2 pointM) {
  float2 grid = pointM / cellSizeM;
  float2 lattice = float2(grid.x + grid.y, grid.x - grid.y);
  float2 fromCenter = abs(2 * fract(lattice) - 1);
  float seamDistanceM = getMinimum(1 - fromCenter) / (2 * length(1 / cellSizeM));
  float2 fromCorner = lattice - floor(lattice + 0.5);
  float2 buttonOffsetM = float2(fromCorner.x + fromCorner.y, fromCorner.x - fromCorner.y) * cellSizeM / 2;
  return Cell(floor(lattice), getPadding(fromCenter, 2.2), seamDistanceM, buttonOffsetM, SWAP_AXES);
}
`;

const SQUARE = `
Cell findCell(float2 pointM) {
  float2 grid = pointM / cellSizeM;
  float2 fromCornerM = (grid - floor(grid + 0.5)) * cellSizeM;
  float padding = getPadding(abs(2 * fract(grid) - 1), 4);
  return Cell(floor(grid), padding, getMinimum(abs(fromCornerM)), fromCornerM, SWAP_AXES);
}
`;

const ROUND = `
// As a share of half the cell.
const float DISC_RADIUS = 0.96;
const float BACKGROUND_HEIGHT = 0.6;
const float BACKGROUND_STEEPNESS = 6;

// Discs on a lower, padded background.
Cell findCell(float2 pointM) {
  float2 grid = pointM / cellSizeM;
  float2 fromCenterM = (fract(grid) - 0.5) * cellSizeM;
  float discRadiusM = DISC_RADIUS * getMinimum(cellSizeM) / 2;
  float radius = length(fromCenterM) / discRadiusM;
  float disc = getPadding(float2(radius, 0), 4);
  float background = BACKGROUND_HEIGHT * sqrt(saturate(1 - exp(BACKGROUND_STEEPNESS * (1 - radius))));
  float2 id = radius < 1 ? floor(grid) : float2(-1);
  return Cell(id, max(disc, background), abs(radius - 1) * discRadiusM, fromCenterM, SWAP_AXES);
}
`;

const HERRINGBONE = `${PIECE_LAYOUTS}
const float LENGTH_TO_WIDTH = 3;

Cell findCell(float2 pointM) {
  // A piece at 45 degrees spans the width of one cell.
  float2 sizeM = sqrt(2) * cellSizeM.x * float2(1, 1 / LENGTH_TO_WIDTH);
  Piece piece = findHerringbonePiece(pointM, sizeM);
  float2 distancesM = getEdgeDistances(piece, sizeM);
  float padding = getPadding(1 - 2 * distancesM / sizeM.y, 3);
  return Cell(piece.id, padding, getMinimum(distancesM), NO_BUTTON, piece.axes);
}
`;

const FLUTED = `
Cell findCell(float2 pointM) {
  float column = pointM.x / cellSizeM.x;
  float fromCenter = abs(2 * fract(column) - 1);
  float padding = getPadding(float2(fromCenter, 0), 2.2);
  float seamDistanceM = (1 - fromCenter) * cellSizeM.x / 2;
  return Cell(float2(floor(column), 0), padding, seamDistanceM, NO_BUTTON, SWAP_AXES);
}
`;

const HEXAGON = `
// One repeat, measured across the flat sides of a hexagon. It holds two rows.
const float2 REPEAT = float2(1, 1.7320508);

Cell findCell(float2 pointM) {
  float2 grid = pointM / cellSizeM;
  float2 fromEvenRow = (fract(grid) - 0.5) * REPEAT;
  float2 fromOddRow = (fract(grid + 0.5) - 0.5) * REPEAT;
  float2 offset = length(fromEvenRow) < length(fromOddRow) ? fromEvenRow : fromOddRow;
  // One value for each pair of parallel sides: 0 at the middle and 1 on those sides.
  float3 fromCenter = abs(float3(2 * offset.x, offset.x + REPEAT.y * offset.y, offset.x - REPEAT.y * offset.y));
  float padding = getPadding(fromCenter.xy, 4) * getPadding(float2(fromCenter.z, 0), 4);
  float seamDistanceM = min(getMinimum(1 - fromCenter.xy), 1 - fromCenter.z) * cellSizeM.x / 2;
  float2 id = floor(2 * (grid - offset / REPEAT) + 0.5);
  return Cell(id, padding, seamDistanceM, offset / REPEAT * cellSizeM, SWAP_AXES);
}
`;

/** SkSL that defines `Cell findCell(float2 pointM)` for each shape. */
export const CELL_SHAPES: Record<PanelShape, string> = {
  diamond: DIAMOND,
  square: SQUARE,
  round: ROUND,
  herringbone: HERRINGBONE,
  fluted: FLUTED,
  hexagon: HEXAGON,
};
