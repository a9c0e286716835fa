import type { TemplateMaps } from '../../src/assets/curtain-templates/types';
import type { RgbImage } from './encoding/rgbImage';
import { createTemplateMaps } from './encoding/templateMaps';
import { addContactShadows } from './raster/contactShadows';
import { rasterizeScene } from './raster/rasterize';
import type { Recipe } from './recipe';

export function bakeTemplate({
  template,
  buildScene,
}: Recipe): TemplateMaps<RgbImage> {
  const scene = buildScene();
  const texels = rasterizeScene(template, scene);
  return createTemplateMaps(
    template,
    scene.hasContactShadows ? addContactShadows(template, texels) : texels,
    scene.getReliefM,
  );
}
