import { SHADOW_MAP_STEP } from '../../../src/assets/curtain-templates/constants';
import type { CurtainTemplate } from '../../../src/assets/curtain-templates/types';
import { mix } from '../math/scalar';
import { blurPlane, type PlaneAxes } from '../raster/blur';
import {
  createRowToHeight,
  getTexelIndex,
  SHADOW_PADDING_PX,
} from '../raster/templateGrid';
import { createRgbImage, MAX_BYTE, type RgbImage } from './rgbImage';

const CONTACT_SIGMA_M = 0.013;
const PENUMBRA_SIGMA_M = 0.045;
const AMBIENT_SIGMA_M = 0.11;
const AMBIENT_SHARE = 0.4;
const RELIEF_SIGMA_M = 0.005;
/** The blue channel spans this depth, centred on 0. */
const RELIEF_RANGE_M = 0.5;

/** The full-size position of each texel of a padded shadow map along one axis. */
function listSamplePositions(sizePx: number): number[] {
  return Array.from(
    { length: sizePx / SHADOW_MAP_STEP + 2 * SHADOW_PADDING_PX },
    (_, index) => (index - SHADOW_PADDING_PX + 0.5) * SHADOW_MAP_STEP,
  );
}

export function createShadowMap(
  template: CurtainTemplate,
  coverage: Float32Array,
  reliefM: Float32Array,
): RgbImage {
  const columns = listSamplePositions(template.widthPx);
  const rows = listSamplePositions(template.heightPx);
  const axes: PlaneAxes = {
    columnsM: columns.map(column => column / template.columnsPerMetre),
    rowsM: rows.map(createRowToHeight(template)),
  };
  const texelIndices = rows.flatMap(row =>
    columns.map(column => getTexelIndex(template, column, row)),
  );
  const sampledCoverage = Float32Array.from(
    texelIndices,
    index => coverage[index],
  );
  const sampledReliefM = Float32Array.from(
    texelIndices,
    index => reliefM[index],
  );

  const contact = blurPlane(sampledCoverage, axes, CONTACT_SIGMA_M);
  const penumbra = blurPlane(sampledCoverage, axes, PENUMBRA_SIGMA_M);
  const ambient = blurPlane(sampledCoverage, axes, AMBIENT_SIGMA_M);
  const blurredReliefM = blurPlane(sampledReliefM, axes, RELIEF_SIGMA_M);

  // A periodic template is padded only for the blur, so that its shadow tiles.
  const croppedColumnCount = SHADOW_PADDING_PX - template.shadowPaddingPx.x;
  const widthPx = columns.length - 2 * croppedColumnCount;
  return createRgbImage({ widthPx, heightPx: rows.length }, croppedIndex => {
    const row = Math.floor(croppedIndex / widthPx);
    const column = (croppedIndex % widthPx) + croppedColumnCount;
    const index = row * columns.length + column;
    return [
      MAX_BYTE * mix(penumbra[index], ambient[index], AMBIENT_SHARE),
      MAX_BYTE * contact[index],
      MAX_BYTE * (0.5 + blurredReliefM[index] / RELIEF_RANGE_M),
    ];
  });
}
