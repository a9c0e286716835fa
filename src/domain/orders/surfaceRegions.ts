import { createRectangleQuad, type Point } from '../geometry';
import { toPlanePoint } from '../layers';
import type { HardFinishLayer, PanelLayer, PhotoPoint } from '../records';
import { getCenterRectangle } from '../surface/panelLayout';
import { measureCoveredArea } from './coveredArea';

interface SurfaceRegion {
  productId?: string | null;
  areaM2: number;
}

/** The real area of each region of a layer: its outline, less its cut-outs. */
export function measureSurfaceRegions(
  layer: PanelLayer | HardFinishLayer,
): SurfaceRegion[] {
  const toPlanePolygon = (points: PhotoPoint[]): Point[] =>
    points.map(point => toPlanePoint(layer, point));
  const outline = toPlanePolygon(layer.points);
  const cutouts = layer.params.cutouts.map(toPlanePolygon);
  const areaM2 = measureCoveredArea({ inside: [outline], outside: cutouts });
  if (layer.kind !== 'panel') {
    return [{ productId: layer.params.productId, areaM2 }];
  }

  const { center, surround } = layer.params;
  if (!surround) {
    return [{ productId: center.productId, areaM2 }];
  }
  const centerField = createRectangleQuad(getCenterRectangle(layer));
  return [
    {
      productId: center.productId,
      areaM2: measureCoveredArea({
        inside: [outline, centerField],
        outside: cutouts,
      }),
    },
    {
      productId: surround.productId,
      areaM2: measureCoveredArea({
        inside: [outline],
        outside: [...cutouts, centerField],
      }),
    },
  ];
}
