import { v4 as createUuid } from 'uuid';

import {
  DEFAULT_CURTAIN_PARAMS,
  type CurtainParams,
} from '../../domain/curtain/defaults';
import type { CurtainLayer } from '../../domain/records';

type CurtainLayerOverrides = Partial<Omit<CurtainLayer, 'params'>> & {
  params?: Partial<CurtainParams>;
};

const DEFAULT_CORNERS: CurtainLayer['corners'] = [
  { x: 0.2, y: 0.15 },
  { x: 0.8, y: 0.15 },
  { x: 0.8, y: 0.85 },
  { x: 0.2, y: 0.85 },
];

/**
 * Builds a measured 3 x 2.7 m pair of pinch pleats. `points` defaults to `corners`, and the main
 * fabric to the first of `productSnapshots`.
 */
export function buildCurtainLayer({
  corners = DEFAULT_CORNERS,
  productSnapshots = [],
  params,
  ...overrides
}: CurtainLayerOverrides = {}): CurtainLayer {
  const productIds = productSnapshots.map(snapshot => snapshot.productId);
  return {
    id: createUuid(),
    kind: 'curtain',
    templateId: 'pinchPleat',
    name: 'Curtain',
    z: 0,
    corners,
    points: corners,
    widthM: '3',
    heightM: '2.7',
    isWidthMeasured: true,
    isHeightMeasured: true,
    productIds,
    productSnapshots,
    maskStrokes: [],
    isMaskAutomatic: false,
    isHidden: false,
    isLocked: false,
    isExcludedFromQuote: false,
    params: {
      ...DEFAULT_CURTAIN_PARAMS,
      main: { productId: productIds[0], finish: 'matte' },
      ...params,
    },
    ...overrides,
  };
}
