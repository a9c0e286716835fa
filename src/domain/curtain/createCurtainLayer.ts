import { createRectangleQuad, type Quad } from '../geometry';
import { attachSnapshots, createBaseLayer } from '../layers';
import type { CurtainLayer, DecimalString, ProductSnapshot } from '../records';
import { DEFAULT_CURTAIN_PARAMS } from './defaults';
import { setPartFabric } from './parts';

const DEFAULT_BOUNDS = { x: 0.24, y: 0.16, width: 0.52, height: 0.64 };

interface CurtainLayerInput {
  name: string;
  corners?: Quad;
  fullness?: DecimalString;
  /** The first fabric. A sheer goes behind the neutral main cloth. */
  product?: ProductSnapshot;
}

export function createCurtainLayer({
  name,
  corners = createRectangleQuad(DEFAULT_BOUNDS),
  fullness = DEFAULT_CURTAIN_PARAMS.fullness,
  product,
}: CurtainLayerInput): CurtainLayer {
  const layer: CurtainLayer = {
    ...createBaseLayer({ name, corners }),
    kind: 'curtain',
    templateId: 'pinchPleat',
    params: { ...DEFAULT_CURTAIN_PARAMS, fullness },
  };
  if (!product) {
    return layer;
  }
  const role = product.category === 'sheer' ? 'sheer' : 'main';
  return attachSnapshots(setPartFabric(layer, role, product), [product]);
}
