/** What the generator bakes into the maps and the renderer relies on. Regenerate after a change. */

/** The row density above a template's first slice height and below its last. */
export const OUTER_ROWS_PER_METRE = 400;
/** Texels of the other maps per texel of the shadow map, along each axis. */
export const SHADOW_MAP_STEP = 4;
/** The cloth map's code for a point whose distance down the fabric equals its y. */
export const DOWN_CODE_ZERO = 256;

/** A strip's valleys are straight, so that it can be cropped, at these folds of every period. */
export const CUT_FOLDS = [0, 2, 5, 8];
export const CUT_PERIOD_FOLD_COUNT = 12;
/** Folds beyond each end of a strip, which shade it. Its across coordinate starts at the first. */
export const MARGIN_FOLD_COUNT = 2;
/** The span of one fold in a fully open panel. */
export const STACKED_PITCH_M = 0.04;

export const TIED_DROP_M = 2.5;
export const TIED_FULLNESS = 2.3;

export const POLE_RADIUS_M = 0.014;
// The pole's centre line, measured down from the top of the cloth.
export const RING_POLE_Y_M = -0.036;
export const EYELET_POLE_Y_M = 0.042;

/** The y of the blind's bottom fold before it sags. */
export const BLIND_LENGTH_M = 4.1;
export const BLIND_LEFT_ACROSS_M = 0.3;

/** The y at which swags and tails start. */
export const BOARD_TOP_M = -0.04;
export const SWAG_DEPTH_M = 0.44;
