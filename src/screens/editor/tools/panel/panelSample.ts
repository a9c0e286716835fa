import type { PanelLayer } from '../../../../domain/records';
import type { PanelParams } from '../../../../domain/surface/defaults';
import { createSampleLayer } from '../surface/sampleLayer';

const SAMPLE_SIZE_M = 0.6;
const SAMPLE_GRID_SIZE_M = 0.25;

/** Returns a few cells of one region, at a grid size that suits a thumbnail. */
export function createPanelSample(
  layer: PanelLayer,
  { shape, productId }: PanelParams['center'],
  changes: Partial<PanelParams> = {},
): PanelLayer {
  return createSampleLayer(layer, SAMPLE_SIZE_M, {
    center: { shape, productId, gridSizeM: SAMPLE_GRID_SIZE_M },
    surround: null,
    ...changes,
  });
}
