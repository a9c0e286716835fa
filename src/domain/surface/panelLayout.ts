import type { Rectangle, Size } from '../geometry';
import { attachSnapshots } from '../layers';
import type { PanelLayer, ProductSnapshot } from '../records';
import type { PanelParams, PanelShape } from './defaults';
import { getPlaneSize } from './plane';

type PanelRegion = PanelParams['center'];
type PanelSurround = NonNullable<PanelParams['surround']>;
export type PanelRegionName = 'center' | 'surround';
export type SurroundLayout = PanelSurround['layout'] | 'none';

/** A rectangle on the plane, in metres, that holds a whole number of one region's cells. */
export interface PanelField extends Rectangle {
  region: PanelRegion;
}

interface ShapeProperties {
  /** The size of one repeat, in multiples of the grid size. */
  repeat: Size;
  acceptsButtons: boolean;
}

export const PANEL_SHAPES: Record<PanelShape, ShapeProperties> = {
  diamond: { repeat: { width: 1, height: 1.4 }, acceptsButtons: true },
  square: { repeat: { width: 1, height: 1 }, acceptsButtons: true },
  round: { repeat: { width: 1, height: 1 }, acceptsButtons: true },
  herringbone: { repeat: { width: 1, height: 1 }, acceptsButtons: false },
  fluted: { repeat: { width: 0.5, height: Infinity }, acceptsButtons: false },
  hexagon: { repeat: { width: 1, height: Math.sqrt(3) }, acceptsButtons: true },
};

/** Of the panel's width or height, so that a centre always remains. */
const MAX_SURROUND_SHARE = 0.4;
/** The limit of the record model. */
const MAX_SURROUND_WIDTH_M = 5;

const DEFAULT_SURROUNDS: Record<PanelSurround['layout'], PanelSurround> = {
  border: { layout: 'border', shape: 'square', gridSizeM: 0.6, widthM: 0.3 },
  sides: { layout: 'sides', shape: 'fluted', gridSizeM: 0.25, widthM: 0.7 },
};

/** In whole centimetres. */
export function getMaxSurroundWidthM(
  layer: PanelLayer,
  layout: PanelSurround['layout'],
): number {
  'worklet';
  const { width, height } = getPlaneSize(layer);
  const lengthM = layout === 'sides' ? width : Math.min(width, height);
  return Math.min(
    Math.floor(MAX_SURROUND_SHARE * lengthM * 100) / 100,
    MAX_SURROUND_WIDTH_M,
  );
}

/** Returns the part of the plane, in metres, that the surround leaves for the centre. */
export function getCenterRectangle(layer: PanelLayer): Rectangle {
  'worklet';
  const { surround } = layer.params;
  const { width, height } = getPlaneSize(layer);
  const x = surround
    ? Math.min(surround.widthM, getMaxSurroundWidthM(layer, surround.layout))
    : 0;
  const y = surround?.layout === 'border' ? x : 0;
  return { x, y, width: width - 2 * x, height: height - 2 * y };
}

/** Returns the fields that cover the plane, in rows from the top left. */
export function getPanelFields(layer: PanelLayer): PanelField[] {
  'worklet';
  const { surround } = layer.params;
  const center = { ...getCenterRectangle(layer), region: layer.params.center };
  if (!surround) {
    return [center];
  }

  const side = { ...center, region: surround, width: center.x };
  const middleRow = [
    { ...side, x: 0 },
    center,
    { ...side, x: center.x + center.width },
  ];
  if (surround.layout === 'sides') {
    return middleRow;
  }
  const rail = {
    region: surround,
    x: 0,
    width: getPlaneSize(layer).width,
    height: center.y,
  };
  return [
    { ...rail, y: 0 },
    ...middleRow,
    { ...rail, y: center.y + center.height },
  ];
}

/** Returns the repeat nearest to the region's grid size that divides the field exactly. */
export function fitCellSize({ region, width, height }: PanelField): Size {
  'worklet';
  const { repeat } = PANEL_SHAPES[region.shape];
  const fitLength = (lengthM: number, multiple: number) =>
    lengthM / Math.max(1, Math.round(lengthM / (multiple * region.gridSizeM)));
  return {
    width: fitLength(width, repeat.width),
    height: fitLength(height, repeat.height),
  };
}

export function acceptsButtons({
  construction,
  center,
  surround,
}: PanelParams): boolean {
  return (
    construction === 'upholstered' &&
    [center, surround].some(
      region => region && PANEL_SHAPES[region.shape].acceptsButtons,
    )
  );
}

/** Returns the centre when `name` is a surround that the panel lacks. */
export function getPanelRegion(
  { params }: PanelLayer,
  name: PanelRegionName,
): PanelRegion {
  'worklet';
  return params[name] ?? params.center;
}

export function updatePanelRegion(
  layer: PanelLayer,
  name: PanelRegionName,
  changes: Partial<PanelSurround>,
): PanelLayer {
  'worklet';
  const region = layer.params[name];
  return region
    ? {
        ...layer,
        params: { ...layer.params, [name]: { ...region, ...changes } },
      }
    : layer;
}

/** A new surround starts in the centre's finish. */
export function setSurroundLayout(
  layer: PanelLayer,
  layout: SurroundLayout,
): PanelLayer {
  const { center, surround } = layer.params;
  if (layout === (surround?.layout ?? 'none')) {
    return layer;
  }
  if (layout === 'none') {
    return { ...layer, params: { ...layer.params, surround: null } };
  }
  const defaults = DEFAULT_SURROUNDS[layout];
  const newSurround = {
    ...defaults,
    productId: (surround ?? center).productId,
    widthM: Math.min(defaults.widthM, getMaxSurroundWidthM(layer, layout)),
  };
  return { ...layer, params: { ...layer.params, surround: newSurround } };
}

export function setPanelFinish(
  layer: PanelLayer,
  name: PanelRegionName,
  product: ProductSnapshot,
): PanelLayer {
  const { productId } = product;
  return attachSnapshots(updatePanelRegion(layer, name, { productId }), [
    product,
  ]);
}
