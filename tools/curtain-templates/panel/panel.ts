/** Knots alternate along a row: even indices are valleys, and odd indices are crests. */
export const COLUMNS_PER_KNOT = 18;
export const COLUMNS_PER_FOLD = 2 * COLUMNS_PER_KNOT;

/** A position in the horizontal cross-section of a panel, in metres. */
export interface SectionPoint {
  x: number;
  z: number;
}

/** A point of freely hanging cloth, and its position within its fold. */
export interface FoldPoint extends SectionPoint {
  y: number;
  foldIndex: number;
  /** -1 at the valley on the left, 0 at the crest and 1 at the valley on the right. */
  crestOffset: number;
  crestXM: number;
  /** The horizontal distance from the crest to the valley on this point's side. */
  flankWidthM: number;
  /** The mean `flankWidthM` of the row. */
  knotSpacingM: number;
}

export interface Heading {
  /** The span of one fold when the curtain is closed. */
  closedPitchM: number;
  /** Scales every random variation of the folds; about 1. */
  irregularity: number;
  /** The distance over which the folds lose the heading's regularity. */
  relaxationLengthM: number;
  /** Moves a point of freely hanging cloth to where the heading holds it. */
  constrainPoint: (point: FoldPoint, panel: Panel) => SectionPoint;
  /** The depth by which the renderer displaces the cloth for parallax. */
  getReliefM: (z: number, y: number) => number;
}

export interface Panel {
  heading: Heading;
  foldCount: number;
  /** The width of the heading. */
  spanM: number;
  flatWidthM: number;
  seed: number;
}

export interface PanelRow {
  y: number;
  widthM: number;
  /** 0 where the cloth hangs freely, and 1 where a tie-back compresses it. */
  compression: number;
  /** Scales the fold depth that would preserve the cloth's length. */
  depthScale: number;
}
