/**
 * The four maps of a template; docs/rendering-curtains.md lists their channels.
 *
 * Every map is lossless WebP, which Android's resource compiler copies unchanged (it recompresses
 * PNG) and Skia reads as raw bytes, without density scaling.
 */
export interface TemplateMaps<Image> {
  cloth: Image;
  light: Image;
  surface: Image;
  shadow: Image;
}

/** Positions are metres from the piece's top left corner: x runs right and y down. */
export interface CurtainTemplate {
  /** The key in `TEMPLATE_MAP_ASSETS`, and the prefix of the map files. */
  name: string;
  widthPx: number;
  heightPx: number;
  /** The x of the maps' left edge. */
  leftM: number;
  columnsPerMetre: number;
  /** Rows are piecewise linear in y: these four heights lie at the four `sliceRows`. */
  sliceHeightsM: number[];
  sliceRows: number[];
  /** The maps tile horizontally. */
  isPeriodic: boolean;
  /** The flat fabric width of one tile of a strip; 0 for every other template. */
  clothPeriodM: number;
  /** Texels that the quarter-size shadow map adds on each side. */
  shadowPaddingPx: { x: number; y: number };
}

/** A periodic run of folds, from which hanging panels are cropped. */
export interface StripTemplate extends CurtainTemplate {
  /** Flat fabric width divided by the span that it covers. */
  gatherRatio: number;
  /** The span of one fold in this strip. */
  pitchM: number;
  /** The flat fabric width of one fold. */
  flatPitchM: number;
  /** The span of one fold of this heading when the curtain is closed. */
  closedPitchM: number;
}

export interface SizedTemplate extends CurtainTemplate {
  /** The width of the heading, of the blind or of one swag. */
  spanM: number;
}

/** A whole panel whose outer edge is at x = 0. The renderer mirrors it for the right side. */
export interface TieBackTemplate extends SizedTemplate {
  flatWidthM: number;
}

export type StripHeading =
  | 'pinchPleat'
  | 'pencilPleat'
  | 'eyelet'
  | 'wave'
  | 'sheer';
export type TieBackHeading = 'pinchPleat' | 'pencilPleat';

export interface CurtainTemplates {
  strips: Record<StripHeading, StripTemplate[]>;
  tieBacks: Record<TieBackHeading, Record<'left' | 'right', TieBackTemplate[]>>;
  romanBlind: SizedTemplate;
  swag: SizedTemplate;
  swagTail: CurtainTemplate;
}
