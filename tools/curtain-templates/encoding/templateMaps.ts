/** Packs texels into the four maps whose channels docs/rendering-curtains.md lists. */
import type {
  CurtainTemplate,
  TemplateMaps,
} from '../../../src/assets/curtain-templates/types';
import { createDilation } from '../raster/dilate';
import { createRowToHeight } from '../raster/templateGrid';
import { extractChannel, type Texels } from '../raster/texels';
import type { Scene } from '../recipe';
import { encodeClothTexel } from './clothCode';
import { createRgbImage, MAX_BYTE, type RgbImage } from './rgbImage';
import { createShadowMap } from './shadowMap';

const MAX_IRRADIANCE = 2;
/** Coarser steps compress better, and do not show in sheen or backlight. */
const SURFACE_BYTE_STEP = 5;

/** The square root gives shadows more of the 256 levels. */
function encodeIrradiance(irradiance: number): number {
  return MAX_BYTE * Math.sqrt(irradiance / MAX_IRRADIANCE);
}

function encodeSurfaceValue(value: number): number {
  return SURFACE_BYTE_STEP * Math.round((MAX_BYTE * value) / SURFACE_BYTE_STEP);
}

export function createTemplateMaps(
  template: CurtainTemplate,
  texels: Texels,
  getReliefM: Scene['getReliefM'],
): TemplateMaps<RgbImage> {
  const coverage = extractChannel(texels, 'opacity');
  const dilateShading = createDilation(template, index => coverage[index] > 0);
  const leftLight = dilateShading(extractChannel(texels, 'leftLight'));
  const rightLight = dilateShading(extractChannel(texels, 'rightLight'));
  const rim = dilateShading(extractChannel(texels, 'rim'));
  const transmission = dilateShading(extractChannel(texels, 'transmission'));
  const hardwareMask = dilateShading(extractChannel(texels, 'hardwareMask'));

  const dilateCloth = createDilation(template, index =>
    Number.isFinite(texels.clothDepthM[index]),
  );
  const acrossM = dilateCloth(texels.acrossM);
  const downOffsetM = dilateCloth(texels.downOffsetM);
  const mapRowToHeight = createRowToHeight(template);
  const rowHeightsM = Array.from({ length: template.heightPx }, (_, row) =>
    mapRowToHeight(row + 0.5),
  );
  const reliefM = dilateCloth(texels.clothDepthM).map((z, index) =>
    getReliefM(z, rowHeightsM[Math.floor(index / template.widthPx)]),
  );

  return {
    cloth: createRgbImage(template, index =>
      encodeClothTexel(acrossM[index], downOffsetM[index]),
    ),
    light: createRgbImage(template, index => [
      encodeIrradiance(leftLight[index]),
      encodeIrradiance(rightLight[index]),
      MAX_BYTE * coverage[index],
    ]),
    surface: createRgbImage(template, index => [
      encodeSurfaceValue(rim[index]),
      encodeSurfaceValue(transmission[index]),
      encodeSurfaceValue(hardwareMask[index]),
    ]),
    shadow: createShadowMap(template, coverage, reliefM),
  };
}
