import { findSnapshot } from '../../domain/layers';
import type { SurfaceLayer } from '../../domain/records';
import { getPanelRegions } from '../panel/panelRegions';
import { getRuntimeEffect } from '../scene';
import { loadMaterial, type MaterialContext } from './material/loadMaterial';
import type { PreparedRegion } from './pattern/createRegionShader';
import { getHardFinishRegions } from './pattern/hardFinishRegions';
import type { Region } from './pattern/region';
import { getWallRegions } from './pattern/wallRegions';

function getRegions(layer: SurfaceLayer): Region[] {
  switch (layer.kind) {
    case 'wall':
      return getWallRegions(layer);
    case 'panel':
      return getPanelRegions(layer);
    default:
      return getHardFinishRegions(layer);
  }
}

/** Compiles the shader and loads the material of each of the layer's regions. */
export function prepareRegions(
  layer: SurfaceLayer,
  context: MaterialContext,
): Promise<PreparedRegion[]> {
  return Promise.all(
    getRegions(layer).map(async region => ({
      effect: getRuntimeEffect(region.shaderSource),
      getPlacement: region.getPlacement,
      material: await loadMaterial(
        findSnapshot(layer, region.productId),
        region.neutralTexture,
        context,
      ),
    })),
  );
}
