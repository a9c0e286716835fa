import Big, { type BigSource } from 'big.js';

import { getMaximum, getMinimum } from '../decimal';
import { groupByKey } from '../grouping';
import { findSnapshot } from '../layers';
import type { SpaceLines } from '../pricing/priceOrder';
import type {
  DecimalString,
  FurnitureLayer,
  HardFinishLayer,
  ItemLine,
  Layer,
  PanelLayer,
  SettingsData,
  WallLayer,
  WallLine,
} from '../records';
import { calculateSurfaceUsage } from '../usage';
import { SIZE_RULE } from '../validation';
import { convertCurtainLayer } from './convertCurtainLayer';
import { createItemLine, createWallLine, getLayerFields } from './createLines';
import { sumByProduct } from './sumByProduct';
import { measureSurfaceRegions } from './surfaceRegions';

const FLOOR_WASTE_SHARE = '0.1';
// Drops floating-point error, which would otherwise round 100 m² up to 100.1.
const AREA_FRACTION_DIGITS = 6;

/** A share of a size, to the millimetre and within the range that a line accepts. */
export function scaleSize(
  sizeM: BigSource,
  share?: DecimalString | null,
): DecimalString {
  const scaledM = Big(sizeM)
    .times(share ?? 1)
    .round(3);
  return getMinimum(
    getMaximum(scaledM, SIZE_RULE.minimum),
    SIZE_RULE.maximum,
  ).toFixed();
}

function convertWallLayer(layer: WallLayer): WallLine[] {
  const { bands, bandDirection } = layer.params;
  const shares = sumByProduct(
    bands.map(({ productId, share }) => ({ productId, value: share })),
  );

  return shares.map(({ productId, sum }) => {
    const widthShare = bandDirection === 'vertical' ? sum.toFixed() : null;
    const heightShare = bandDirection === 'horizontal' ? sum.toFixed() : null;
    return {
      ...createWallLine(layer.name, findSnapshot(layer, productId)),
      ...getLayerFields(layer),
      wallWidthM: scaleSize(layer.widthM, widthShare),
      wallHeightM: scaleSize(layer.heightM, heightShare),
      widthShare,
      heightShare,
    };
  });
}

function convertAreaLayer(layer: PanelLayer | HardFinishLayer): ItemLine[] {
  const areas = sumByProduct(
    measureSurfaceRegions(layer).map(({ productId, areaM2 }) => ({
      productId,
      value: areaM2,
    })),
  );

  return areas.map(({ productId, sum }) => {
    const product = findSnapshot(layer, productId);
    const unit = product?.unit ?? 'm2';
    const hasWaste = product
      ? product.category === 'flooring' || product.category === 'tile'
      : layer.kind === 'floor' || layer.kind === 'tile';
    const quantityM2 = calculateSurfaceUsage({
      areaM2: sum.toFixed(AREA_FRACTION_DIGITS),
      wasteShare: hasWaste ? FLOOR_WASTE_SHARE : '0',
    });
    return {
      ...createItemLine(product?.name ?? layer.name, product),
      unit,
      layerId: layer.id,
      ...(unit === 'm2' && { ...getLayerFields(layer), quantity: quantityM2 }),
    };
  });
}

function convertFurnitureLayers(layers: FurnitureLayer[]): ItemLine[] {
  const layersByProductId = groupByKey(layers, layer => layer.params.productId);
  return [...layersByProductId].map(([productId, copies]) => {
    const [layer] = copies;
    const product = findSnapshot(layer, productId);
    return {
      ...createItemLine(product?.name ?? layer.name, product),
      layerId: layer.id,
      quantity: String(copies.length),
    };
  });
}

function isLayerQuoted(layer: Layer): boolean {
  return !layer.isHidden && !layer.isExcludedFromQuote;
}

/** The order lines of every visible layer that is not "Display only". */
export function convertLayersToLines({
  layers,
  settings,
}: {
  layers: readonly Layer[];
  settings: SettingsData;
}): SpaceLines {
  const lines: SpaceLines = { curtainLines: [], wallLines: [], itemLines: [] };
  const furnitureLayers: FurnitureLayer[] = [];

  for (const layer of layers.filter(isLayerQuoted)) {
    switch (layer.kind) {
      case 'curtain':
        lines.curtainLines.push(convertCurtainLayer(layer, settings));
        break;
      case 'wall':
        lines.wallLines.push(...convertWallLayer(layer));
        break;
      case 'furniture':
        furnitureLayers.push(layer);
        break;
      case 'panel':
      case 'floor':
      case 'tile':
      case 'ceiling':
      case 'featureWall':
        lines.itemLines.push(...convertAreaLayer(layer));
    }
  }
  lines.itemLines.push(...convertFurnitureLayers(furnitureLayers));
  return lines;
}
