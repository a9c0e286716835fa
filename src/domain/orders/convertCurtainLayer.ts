import { findSnapshot } from '../layers';
import type {
  CurtainLayer,
  CurtainLine,
  CurtainPart,
  SettingsData,
} from '../records';
import {
  createCurtainLine,
  createCurtainPart,
  getLayerFields,
} from './createLines';
import { sumByProduct } from './sumByProduct';

function createLayerPart(
  layer: CurtainLayer,
  role: CurtainPart['role'],
  productId?: string | null,
): CurtainPart {
  return {
    ...createCurtainPart(role, findSnapshot(layer, productId)),
    isFromLayer: true,
  };
}

/** The main fabric, followed by the fabrics joined to it. */
function createMainParts(layer: CurtainLayer): CurtainPart[] {
  const { main, verticalBands, horizontalBand } = layer.params;
  const mainProductId = main.productId ?? null;
  const shares = sumByProduct(
    verticalBands.map(band => ({
      productId: band.productId ?? mainProductId,
      value: band.widthShare,
    })),
  );
  const joinedShares = shares.filter(
    share => share.productId !== mainProductId,
  );
  const parts: CurtainPart[] = [];

  const isMainVisible =
    shares.length === 0 || joinedShares.length < shares.length;
  if (isMainVisible) {
    parts.push(createLayerPart(layer, 'main', mainProductId));
  }
  for (const { productId, sum } of joinedShares) {
    parts.push({
      ...createLayerPart(layer, 'main', productId),
      bandWidthShare: sum.toFixed(),
    });
  }
  if (horizontalBand) {
    const productId = horizontalBand.productId ?? mainProductId;
    if (productId !== mainProductId || joinedShares.length > 0) {
      parts.push({
        ...createLayerPart(layer, 'main', productId),
        bandHeightM: horizontalBand.heightM,
      });
    }
  }
  return parts;
}

export function convertCurtainLayer(
  layer: CurtainLayer,
  settings: SettingsData,
): CurtainLine {
  const { sheer, valance, lining, hardware, fullness } = layer.params;
  const parts = createMainParts(layer);
  if (sheer) {
    parts.push(createLayerPart(layer, 'sheer', sheer.productId));
  }
  if (valance) {
    parts.push({
      ...createLayerPart(layer, 'valance', valance.productId),
      depthM: valance.depthM,
    });
  }
  if (lining) {
    parts.push(createLayerPart(layer, 'lining', lining.productId));
  }

  return {
    ...createCurtainLine(layer.name, settings),
    ...getLayerFields(layer),
    style: layer.templateId,
    hardware,
    widthM: layer.widthM,
    dropM: layer.heightM,
    // A blind is priced flat, so its line's fullness serves only a sheer or valance.
    fullness:
      layer.templateId === 'roman' ? settings.defaultFullness : fullness,
    parts,
  };
}
