/** SkSL that finds the rectangular piece at a position. Sizes are (length, width) in metres. */
export const PIECE_LAYOUTS = `
struct Piece {
  float2 id;
  // From the piece's corner, along its length and across its width.
  float2 positionM;
  // Maps a direction on the plane to those two axes.
  float2x2 axes;
};

// Rows run along the y axis. Each starts rowShift of a length after the previous one.
Piece findRowPiece(float2 pointM, float2 sizeM, float rowShift) {
  float2 grid = pointM.yx / sizeM;
  grid.x -= floor(grid.y) * rowShift;
  return Piece(floor(grid), fract(grid) * sizeM, SWAP_AXES);
}

// Measured in piece widths, a staircase of pieces steps by (1, 1) and repeats every (ratio, -ratio).
// Between two staircases, positionM.x of the result is outside the piece.
Piece findStaircasePiece(float2 grid, float2 sizeM, float2x2 axes) {
  float ratio = sizeM.x / sizeM.y;
  float staircase = floor((grid.x - grid.y - (ratio - 1) / 2) / (2 * ratio) + 0.5);
  grid -= staircase * float2(ratio, -ratio);
  float row = floor(grid.y);
  return Piece(float2(2 * staircase, row), (grid - row) * sizeM.y, axes);
}

// Two interlocking sets of staircases, whose spines run along the y axis.
Piece findHerringbonePiece(float2 pointM, float2 sizeM) {
  float2 grid = ROTATE_45_DEGREES * pointM / sizeM.y;
  Piece piece = findStaircasePiece(grid, sizeM, ROTATE_45_DEGREES);
  if (piece.positionM.x < 0 || piece.positionM.x >= sizeM.x) {
    piece = findStaircasePiece(grid.yx - float2(1, 0), sizeM, SWAP_AXES * ROTATE_45_DEGREES);
    piece.id.x += 1;
  }
  return piece;
}

float2 getEdgeDistances(Piece piece, float2 sizeM) {
  return min(piece.positionM, sizeM - piece.positionM);
}
`;
