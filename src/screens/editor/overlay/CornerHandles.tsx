import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listBaySnapPoints } from '../../../domain/curtain/bay';
import { mapQuad, type Quad } from '../../../domain/geometry';
import { getVisibleLayers, moveLayerCorners } from '../../../domain/layers';
import type { Layer, PhotoPoint } from '../../../domain/records';
import { listSurfaceSnapPoints } from '../../../domain/surface/snapPoints';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';
import { DragHandle } from './DragHandle';
import { OverlayPolygon } from './OverlayLine';

const CORNER_NAMES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;

function getCorners(layer: Layer): Quad {
  'worklet';
  return layer.corners;
}

function findSnapPoints(layer: Layer, layers: readonly Layer[]): PhotoPoint[] {
  const otherLayers = getVisibleLayers(layers).filter(
    ({ id }) => id !== layer.id,
  );
  return layer.kind === 'curtain'
    ? listBaySnapPoints(layer, otherLayers)
    : listSurfaceSnapPoints(layer, otherLayers);
}

/** The quad that sets the selected layer's plane, with a handle on each corner. */
export function CornerHandles(): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useEditor();
  const { layer } = useLayerEditor();
  const snapPoints = findSnapPoints(layer, scheme.layers);
  return (
    <>
      <OverlayPolygon getPolygon={getCorners} />
      {CORNER_NAMES.map((name, cornerIndex) => (
        <DragHandle
          key={name}
          testID={`corner-handle-${cornerIndex}`}
          label={t(`editor.corner.${name}`)}
          snapPoints={snapPoints}
          getPosition={liveLayer => {
            'worklet';
            return liveLayer.corners[cornerIndex];
          }}
          moveTo={(startLayer, point) => {
            'worklet';
            const corners = mapQuad(startLayer.corners, (corner, index) =>
              index === cornerIndex ? point : corner,
            );
            return moveLayerCorners(startLayer, corners);
          }}
        />
      ))}
    </>
  );
}
