import type { ReactElement } from 'react';
import { slideLayer } from '../../../../domain/layers';
import type { SurfaceLayer } from '../../../../domain/records';
import {
  MAX_POLYGON_POINT_COUNT,
  replaceCutout,
  slideCutout,
} from '../../../../domain/surface/cutouts';
import {
  CornerHandles,
  GestureSurface,
  LayerGestures,
  OutlineHandles,
  SizeLabels,
} from '../../overlay';

/** A fitted wall or floor fills much of the photo, so a drag on it pans the view unless `isMovable`. */
export function CornersOverlay({
  isMovable,
}: {
  isMovable: boolean;
}): ReactElement {
  return (
    <>
      {isMovable ? (
        <LayerGestures dragLayer={slideLayer} />
      ) : (
        <GestureSurface />
      )}
      <CornerHandles />
      <SizeLabels />
    </>
  );
}

export function OutlineOverlay(): ReactElement {
  return (
    <>
      <GestureSurface />
      <OutlineHandles<SurfaceLayer>
        maxPointCount={MAX_POLYGON_POINT_COUNT}
        getPolygon={layer => {
          'worklet';
          return layer.points;
        }}
        setPolygon={(layer, points) => {
          'worklet';
          return { ...layer, points };
        }}
      />
    </>
  );
}

export function CutoutOverlay({
  cutoutIndex,
}: {
  cutoutIndex: number;
}): ReactElement {
  return (
    <>
      <LayerGestures<SurfaceLayer>
        dragLayer={(layer, start, end) => {
          'worklet';
          return slideCutout(layer, cutoutIndex, start, end);
        }}
      />
      <OutlineHandles<SurfaceLayer>
        testID="cutout"
        maxPointCount={MAX_POLYGON_POINT_COUNT}
        getPolygon={layer => {
          'worklet';
          return layer.params.cutouts[cutoutIndex];
        }}
        setPolygon={(layer, polygon) => {
          'worklet';
          return replaceCutout(layer, cutoutIndex, polygon);
        }}
      />
    </>
  );
}
