import { createRectangleQuad } from '../../domain/geometry';
import { translateLayer } from '../../domain/layers';
import type { Layer, ProductSnapshot } from '../../domain/records';
import { buildCurtainLayer } from './curtainLayer';
import { buildFurnitureLayer } from './furnitureLayer';
import {
  buildHardFinishLayer,
  buildPanelLayer,
  buildWallLayer,
} from './surfaceLayers';

/** The benchmarks' room: a ceiling, a floor, a wall, a panel, two curtains and two pieces of furniture. */
export function buildEightLayers(
  fabric: ProductSnapshot,
  furniture: ProductSnapshot,
): Layer[] {
  const productSnapshots = [fabric];
  const curtains = [0.05, 0.65].map(x =>
    buildCurtainLayer({
      productSnapshots,
      corners: createRectangleQuad({ x, y: 0.15, width: 0.28, height: 0.65 }),
    }),
  );
  const pieces = [0, 0.3].map(x =>
    translateLayer(buildFurnitureLayer({ productSnapshots: [furniture] }), {
      x,
      y: 0,
    }),
  );
  return [
    buildHardFinishLayer({ productSnapshots, kind: 'ceiling' }),
    buildHardFinishLayer({ productSnapshots, kind: 'floor' }),
    buildWallLayer({ productSnapshots }),
    buildPanelLayer({ productSnapshots }),
    ...curtains,
    ...pieces,
  ].map((layer, z) => ({ ...layer, z }));
}
