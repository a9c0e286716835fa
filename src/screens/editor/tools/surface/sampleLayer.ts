import { createRectangleQuad, type Quad } from '../../../../domain/geometry';
import { createBaseLayer } from '../../../../domain/layers';
import type { SurfaceLayer } from '../../../../domain/records';
import { DEFAULT_SURFACE_PARAMS } from '../../../../domain/surface/defaults';

const FULL_FRAME = createRectangleQuad({ x: 0, y: 0, width: 1, height: 1 });

/**
 * Returns a square of the layer's pattern, `sizeM` wide. It omits where the layer lies in the photo,
 * so moving or blending the layer renders no thumbnail again.
 */
export function createSampleLayer<L extends SurfaceLayer>(
  layer: L,
  sizeM: number,
  changes: Partial<L['params']> = {},
  corners: Quad = FULL_FRAME,
): L {
  return {
    ...layer,
    ...createBaseLayer({ name: '', corners, heightM: String(sizeM) }),
    id: '',
    maskKey: null,
    productSnapshots: layer.productSnapshots,
    params: { ...layer.params, ...DEFAULT_SURFACE_PARAMS, ...changes },
  };
}
