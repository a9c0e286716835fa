import { attachSnapshots, findSnapshot } from '../layers';
import type {
  HardFinishLayer,
  ProductCategory,
  ProductSnapshot,
} from '../records';
import {
  DEFAULT_HARD_FINISH_PARAMS,
  type HardFinishKind,
  type HardFinishLayout,
} from './defaults';

export const HARD_FINISH_KINDS: HardFinishKind[] = [
  'floor',
  'tile',
  'ceiling',
  'featureWall',
];

/** The first category is the kind's own. */
export const HARD_FINISH_CATEGORIES: Record<HardFinishKind, ProductCategory[]> =
  {
    floor: ['flooring'],
    tile: ['tile'],
    ceiling: ['ceiling'],
    featureWall: ['featureWall', 'flooring'],
  };

export const HARD_FINISH_LAYOUTS: Record<HardFinishKind, HardFinishLayout[]> = {
  floor: ['staggered', 'straight', 'herringbone', 'continuous'],
  tile: ['straight', 'diagonal', 'staggered', 'herringbone', 'continuous'],
  ceiling: ['continuous', 'straight', 'staggered'],
  featureWall: ['continuous', 'straight', 'staggered', 'herringbone'],
};

const MIN_HERRINGBONE_RATIO = 2;
const MIN_PIECE_SIZE_M = 0.01;

/** A library texture has no joints, whereas a user's photo usually shows pieces already laid. */
function getUsualLayout(
  kind: HardFinishKind,
  product: ProductSnapshot | undefined,
): HardFinishLayout {
  return product?.textureKey && !product.libraryItemId
    ? 'continuous'
    : DEFAULT_HARD_FINISH_PARAMS[kind].layout;
}

/** The layout follows the product, unless the user has chosen a different one. */
export function setHardFinishProduct(
  layer: HardFinishLayer,
  product: ProductSnapshot,
): HardFinishLayer {
  const { kind, params } = layer;
  const previousProduct = findSnapshot(layer, params.productId);
  const layout =
    params.layout === getUsualLayout(kind, previousProduct)
      ? getUsualLayout(kind, product)
      : params.layout;
  return attachSnapshots(
    { ...layer, params: { ...params, layout, productId: product.productId } },
    [product],
  );
}

/** Herringbone narrows a square piece, which would otherwise lie as a plain diagonal grid. */
export function setHardFinishLayout(
  layer: HardFinishLayer,
  layout: HardFinishLayout,
): HardFinishLayer {
  const { pieceLengthM, pieceWidthM } = layer.params;
  const needsNarrowing =
    layout === 'herringbone' && pieceLengthM === pieceWidthM;
  const narrowWidthM = Math.max(
    pieceLengthM / MIN_HERRINGBONE_RATIO,
    MIN_PIECE_SIZE_M,
  );
  return {
    ...layer,
    params: {
      ...layer.params,
      layout,
      pieceWidthM: needsNarrowing ? narrowWidthM : pieceWidthM,
    },
  };
}
