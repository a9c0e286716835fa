import { v4 as createUuid } from 'uuid';
import type { Quad } from '../geometry';
import type { DecimalString, Layer } from '../records';
import { TYPICAL_WALL_HEIGHT_M } from './roomScale';

/** The fields that every layer kind has. */
export type BaseLayer = Omit<Layer, 'kind' | 'params'>;

interface BaseLayerInput {
  name: string;
  corners: Quad;
  widthM?: DecimalString;
  heightM?: DecimalString;
}

/** The editor sets `z` and estimates the width from `corners` when it adds the layer. */
export function createBaseLayer({
  name,
  corners,
  heightM = String(TYPICAL_WALL_HEIGHT_M),
  widthM = heightM,
}: BaseLayerInput): BaseLayer {
  return {
    id: createUuid(),
    name,
    z: 0,
    corners,
    points: [...corners],
    widthM,
    heightM,
    isWidthMeasured: false,
    isHeightMeasured: false,
    productIds: [],
    productSnapshots: [],
    maskStrokes: [],
    isMaskAutomatic: false,
    isHidden: false,
    isLocked: false,
    isExcludedFromQuote: false,
  };
}
