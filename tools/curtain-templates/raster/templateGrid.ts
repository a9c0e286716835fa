/** The mapping between metres and the texels of a template. */
import {
  OUTER_ROWS_PER_METRE,
  SHADOW_MAP_STEP,
} from '../../../src/assets/curtain-templates/constants';
import type { CurtainTemplate } from '../../../src/assets/curtain-templates/types';
import { clamp } from '../../../src/domain/geometry/point';
import { interpolatePiecewise, wrapIndex } from '../math/scalar';

/** Shadow map texels that hold the widest blur. */
export const SHADOW_PADDING_PX = 40;
const COLUMNS_PER_METRE = 500;
/** Leaves room for rings above the cloth. */
const TOP_M = -0.075;

interface TemplateBounds {
  name: string;
  leftM: number;
  rightM: number;
  bottomM: number;
  sliceHeightsM: [number, number, number, number];
  /** The row density between consecutive slice heights. */
  sliceRowsPerMetre: [number, number, number];
  isPeriodic?: boolean;
  clothPeriodM?: number;
}

type Slices = Pick<CurtainTemplate, 'sliceHeightsM' | 'sliceRows'>;

function extendEnds(values: number[], distance: number): number[] {
  return [
    values[0] - distance,
    ...values,
    values[values.length - 1] + distance,
  ];
}

/** Returns a function from y in metres to a fractional row. */
export function createHeightToRow(slices: Slices): (y: number) => number {
  const heightsM = extendEnds(slices.sliceHeightsM, 1);
  const rows = extendEnds(slices.sliceRows, OUTER_ROWS_PER_METRE);
  return y => interpolatePiecewise(heightsM, rows, y);
}

/** Returns the inverse of `createHeightToRow`. */
export function createRowToHeight(slices: Slices): (row: number) => number {
  const heightsM = extendEnds(slices.sliceHeightsM, 1);
  const rows = extendEnds(slices.sliceRows, OUTER_ROWS_PER_METRE);
  return row => interpolatePiecewise(rows, heightsM, row);
}

export function createTemplate({
  name,
  leftM,
  rightM,
  bottomM,
  sliceHeightsM,
  sliceRowsPerMetre,
  isPeriodic = false,
  clothPeriodM = 0,
}: TemplateBounds): CurtainTemplate {
  const sliceRows = [(sliceHeightsM[0] - TOP_M) * OUTER_ROWS_PER_METRE];
  sliceRowsPerMetre.forEach((rowsPerMetre, index) => {
    const sliceHeightM = sliceHeightsM[index + 1] - sliceHeightsM[index];
    sliceRows.push(sliceRows[index] + rowsPerMetre * sliceHeightM);
  });
  const bottomRow = createHeightToRow({ sliceHeightsM, sliceRows })(bottomM);
  const widthM = rightM - leftM;
  const widthPx =
    SHADOW_MAP_STEP *
    Math.round((widthM * COLUMNS_PER_METRE) / SHADOW_MAP_STEP);
  return {
    name,
    widthPx,
    heightPx: SHADOW_MAP_STEP * Math.ceil(bottomRow / SHADOW_MAP_STEP),
    leftM,
    columnsPerMetre: widthPx / widthM,
    sliceHeightsM,
    sliceRows,
    isPeriodic,
    clothPeriodM,
    shadowPaddingPx: {
      x: isPeriodic ? 0 : SHADOW_PADDING_PX,
      y: SHADOW_PADDING_PX,
    },
  };
}

/** The index of a texel that may lie outside the template, as the renderer's sampler tiles it. */
export function getTexelIndex(
  { widthPx, heightPx, isPeriodic }: CurtainTemplate,
  column: number,
  row: number,
): number {
  const tiledColumn = isPeriodic
    ? wrapIndex(column, widthPx)
    : clamp(column, 0, widthPx - 1);
  return clamp(row, 0, heightPx - 1) * widthPx + tiledColumn;
}
