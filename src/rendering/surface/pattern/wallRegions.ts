import type { WallLayer } from '../../../domain/records';
import {
  createPlaneToPattern,
  getPlaneSize,
} from '../../../domain/surface/plane';
import { getBandEdges } from '../../../domain/surface/wallBands';
import { UNBOUNDED_M, type PlaneBounds, type Region } from './region';
import { SHEET_SHADER } from './sheetShader';

/** A band continues under the next by this share of the wall, so the old wall never shows at a join. */
const JOIN_OVERLAP = 0.03;

function getBandBounds(layer: WallLayer, bandIndex: number): PlaneBounds {
  'worklet';
  const { bands, bandDirection } = layer.params;
  const { width, height } = getPlaneSize(layer);
  const lengthM = bandDirection === 'vertical' ? width : height;
  const edges = getBandEdges(bands);
  const startM = bandIndex === 0 ? -UNBOUNDED_M : edges[bandIndex] * lengthM;
  const endM =
    bandIndex === bands.length - 1
      ? UNBOUNDED_M
      : (edges[bandIndex + 1] + JOIN_OVERLAP) * lengthM;
  return bandDirection === 'vertical'
    ? [startM, -UNBOUNDED_M, endM, UNBOUNDED_M]
    : [-UNBOUNDED_M, startM, UNBOUNDED_M, endM];
}

export function getWallRegions(layer: WallLayer): Region<WallLayer>[] {
  return layer.params.bands.map(({ productId }, bandIndex) => ({
    shaderSource: SHEET_SHADER,
    productId,
    neutralTexture: 'linen',
    getPlacement: liveLayer => {
      'worklet';
      const { bands, patternMatch } = liveLayer.params;
      // The live layer has fewer bands from a removal until it is prepared again.
      const liveIndex = Math.min(bandIndex, bands.length - 1);
      return {
        boundsM: getBandBounds(liveLayer, liveIndex),
        planeToPattern: createPlaneToPattern(liveLayer, 0),
        uniforms: { columnDrop: patternMatch === 'halfDrop' ? 0.5 : 0 },
      };
    },
  }));
}
