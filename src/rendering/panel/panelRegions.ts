import type { Uniforms } from '@shopify/react-native-skia';
import type { Rectangle, Size } from '../../domain/geometry';
import type { PanelLayer } from '../../domain/records';
import type { PanelParams, PanelShape } from '../../domain/surface/defaults';
import {
  fitCellSize,
  getPanelFields,
  PANEL_SHAPES,
  type PanelField,
} from '../../domain/surface/panelLayout';
import { getPlaneSize } from '../../domain/surface/plane';
import {
  UNBOUNDED_M,
  type PlaneBounds,
  type Region,
} from '../surface/pattern/region';
import { createPanelShader } from './panelShader';

const MAX_BUTTON_RADIUS_M = 0.015;
/** As a share of the cell's width. */
const MAX_BUTTON_SHARE = 0.06;
const METAL_TRIM_WIDTH_M = 0.01;
const BEVEL_DEPTH_M = 0.006;
/** A field continues under the next by this share of the panel, so no gap shows between them. */
const FIELD_OVERLAP = 0.03;
const EDGE_TOLERANCE_M = 0.000001;

/** The depth of the padding, as a share of the cell's width. */
const DEPTH_SHARES: Record<PanelShape, number> = {
  diamond: 0.14,
  square: 0.14,
  round: 0.14,
  herringbone: 0.08,
  fluted: 0.2,
  hexagon: 0.12,
};

/** Relies on fields being drawn from the top left. Outer fields extend beyond the plane's corners. */
function getFieldBounds(field: Rectangle, plane: Size): PlaneBounds {
  'worklet';
  const getStart = (startM: number) => (startM > 0 ? startM : -UNBOUNDED_M);
  const getEnd = (endM: number, lengthM: number) =>
    endM < lengthM - EDGE_TOLERANCE_M
      ? endM + FIELD_OVERLAP * lengthM
      : UNBOUNDED_M;
  return [
    getStart(field.x),
    getStart(field.y),
    getEnd(field.x + field.width, plane.width),
    getEnd(field.y + field.height, plane.height),
  ];
}

function getFieldUniforms(
  field: PanelField,
  { construction, trim }: PanelParams,
): Uniforms {
  'worklet';
  const { shape } = field.region;
  const cell = fitCellSize(field);
  const cellWidthM = Math.min(cell.width, cell.height);
  const isRounded = construction === 'upholstered' || shape === 'fluted';
  const hasButtons = trim === 'buttons' && PANEL_SHAPES[shape].acceptsButtons;
  return {
    fieldSizeM: [field.width, field.height],
    cellSizeM: [cell.width, cell.height],
    depthM: isRounded ? DEPTH_SHARES[shape] * cellWidthM : BEVEL_DEPTH_M,
    roundness: Number(isRounded),
    buttonRadiusM: hasButtons
      ? Math.min(MAX_BUTTON_RADIUS_M, MAX_BUTTON_SHARE * cellWidthM)
      : 0,
    trimWidthM: trim === 'metal' ? METAL_TRIM_WIDTH_M : 0,
  };
}

export function getPanelRegions(layer: PanelLayer): Region<PanelLayer>[] {
  const { construction } = layer.params;
  return getPanelFields(layer).map((preparedField, fieldIndex) => ({
    shaderSource: createPanelShader(preparedField.region.shape, construction),
    productId: preparedField.region.productId,
    neutralTexture: construction === 'hard' ? 'oak' : 'linen',
    getPlacement: liveLayer => {
      'worklet';
      // The live layer has fewer fields from a change of surround until it is prepared again.
      const field = getPanelFields(liveLayer)[fieldIndex] ?? preparedField;
      return {
        boundsM: getFieldBounds(field, getPlaneSize(liveLayer)),
        planeToPattern: [1, 0, -field.x, 0, 1, -field.y, 0, 0, 1],
        uniforms: getFieldUniforms(field, liveLayer.params),
      };
    },
  }));
}
