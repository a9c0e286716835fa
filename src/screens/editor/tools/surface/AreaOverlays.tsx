import type { ReactElement } from 'react';
import { addPoints, subtractPoints } from '../../../../domain/geometry';
import type { SurfaceLayer } from '../../../../domain/records';
import {
  MAX_POLYGON_POINT_COUNT,
  replaceCutout,
} from '../../../../domain/surface/cutouts';
import { useLayerEditor } from '../../context/LayerEditorContext';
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
      {isMovable ? <LayerGestures /> : <GestureSurface />}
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
  const cutout =
    useLayerEditor<SurfaceLayer>().layer.params.cutouts[cutoutIndex];
  return (
    <>
      <LayerGestures<SurfaceLayer>
        dragLayer={(layer, start, end) => {
          'worklet';
          const offset = subtractPoints(end, start);
          return replaceCutout(
            layer,
            cutoutIndex,
            cutout.map(point => addPoints(point, offset)),
          );
        }}
      />
      <OutlineHandles<SurfaceLayer>
        testID="cutout"
        maxPointCount={MAX_POLYGON_POINT_COUNT}
        getPolygon={layer => {
          'worklet';
          // The live layer receives a new cut-out one frame after the committed layer.
          return layer.params.cutouts[cutoutIndex] ?? cutout;
        }}
        setPolygon={(layer, polygon) => {
          'worklet';
          return replaceCutout(layer, cutoutIndex, polygon);
        }}
      />
    </>
  );
}
