import { attachSnapshots } from '../../domain/layers';
import type {
  HardFinishLayer,
  PanelLayer,
  SurfaceLayer,
  WallLayer,
} from '../../domain/records';
import {
  createHardFinishLayer,
  createPanelLayer,
  createWallLayer,
} from '../../domain/surface/createSurfaceLayers';
import { DEFAULT_PANEL_PARAMS } from '../../domain/surface/defaults';

type Overrides<L extends SurfaceLayer> = Partial<Omit<L, 'params'>> & {
  params?: Partial<L['params']>;
};

/** The layer is measured at 4 x 2.6 m and has no automatic mask. `points` defaults to `corners`. */
function buildSurfaceLayer<L extends SurfaceLayer>(
  layer: L,
  productParams: Partial<L['params']>,
  overrides: Overrides<L>,
): L {
  return attachSnapshots({
    ...layer,
    points: overrides.corners ?? layer.corners,
    widthM: '4',
    heightM: '2.6',
    isWidthMeasured: true,
    isHeightMeasured: true,
    isMaskAutomatic: false,
    ...overrides,
    params: { ...layer.params, ...productParams, ...overrides.params },
  });
}

/** The one band uses the first of `productSnapshots`. */
export function buildWallLayer(
  overrides: Overrides<WallLayer> = {},
): WallLayer {
  const productId = overrides.productSnapshots?.[0]?.productId;
  return buildSurfaceLayer(
    createWallLayer('Wall'),
    { bands: [{ productId, share: '1' }] },
    overrides,
  );
}

/** The centre uses the first of `productSnapshots`. */
export function buildPanelLayer(
  overrides: Overrides<PanelLayer> = {},
): PanelLayer {
  const productId = overrides.productSnapshots?.[0]?.productId;
  return buildSurfaceLayer(
    createPanelLayer('Panel'),
    { center: { ...DEFAULT_PANEL_PARAMS.center, productId } },
    overrides,
  );
}

/** Builds a floor unless `kind` is given. It uses the first of `productSnapshots`. */
export function buildHardFinishLayer(
  overrides: Overrides<HardFinishLayer> = {},
): HardFinishLayer {
  return buildSurfaceLayer(
    createHardFinishLayer(overrides.kind ?? 'floor', 'Floor'),
    { productId: overrides.productSnapshots?.[0]?.productId },
    overrides,
  );
}
