import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/design-system';
import {
  getEdgeMidpoint,
  moveVertex,
  removeVertex,
  splitEdge,
} from '../../../domain/geometry';
import type { Layer, PhotoPoint } from '../../../domain/records';
import { useLayerEditor } from '../context/LayerEditorContext';
import { DragHandle } from './DragHandle';
import { OverlayPolygon } from './OverlayLine';

interface OutlineHandlesProps<L extends Layer> {
  /** A worklet that returns a clockwise polygon of the layer. */
  getPolygon: (layer: L) => readonly PhotoPoint[];
  /** A worklet that receives only valid polygons. It returns null to refuse one. */
  setPolygon: (layer: L, polygon: PhotoPoint[]) => L | null;
  maxPointCount: number;
  /** Handles are `<testID>-point-<index>` and `<testID>-add-<edge index>`. */
  testID?: string;
}

/** Edits a polygon: drag a point to move it, tap it to remove it, and tap or drag a "+" to add one. */
export function OutlineHandles<L extends Layer>({
  getPolygon,
  setPolygon,
  maxPointCount,
  testID = 'outline',
}: OutlineHandlesProps<L>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { layer, updateLayer } = useLayerEditor<L>();
  const polygon = getPolygon(layer);
  const splitPolygons =
    polygon.length < maxPointCount
      ? polygon.map((_point, index) => splitEdge(polygon, index))
      : [];

  /** While a dragged "+" adds a point, the other handles keep their committed positions. */
  function getHandlePolygon(liveLayer: L): readonly PhotoPoint[] {
    'worklet';
    const livePolygon = getPolygon(liveLayer);
    return livePolygon.length === polygon.length ? livePolygon : polygon;
  }

  function commitPolygon(nextPolygon: PhotoPoint[] | null): void {
    const nextLayer = nextPolygon && setPolygon(layer, nextPolygon);
    if (nextLayer) {
      updateLayer(() => nextLayer);
    } else {
      showToast({ message: t('editor.outline.refused'), isError: true });
    }
  }

  return (
    <>
      <OverlayPolygon getPolygon={getPolygon} />
      {splitPolygons.map(
        (splitPolygon, index) =>
          splitPolygon && (
            <DragHandle<L>
              key={index}
              testID={`${testID}-add-${index}`}
              label={t('editor.outline.addPoint', { number: index + 1 })}
              icon={Plus}
              isSmall
              getPosition={liveLayer => {
                'worklet';
                return getEdgeMidpoint(getHandlePolygon(liveLayer), index);
              }}
              moveTo={(startLayer, point) => {
                'worklet';
                const movedPolygon = moveVertex(splitPolygon, index + 1, point);
                return movedPolygon && setPolygon(startLayer, movedPolygon);
              }}
              onPress={() => commitPolygon(splitPolygon)}
            />
          ),
      )}
      {polygon.map((_point, index) => (
        <DragHandle<L>
          key={index}
          testID={`${testID}-point-${index}`}
          label={t('editor.outline.point', { number: index + 1 })}
          getPosition={liveLayer => {
            'worklet';
            return getHandlePolygon(liveLayer)[index];
          }}
          moveTo={(startLayer, point) => {
            'worklet';
            const movedPolygon = moveVertex(
              getPolygon(startLayer),
              index,
              point,
            );
            return movedPolygon && setPolygon(startLayer, movedPolygon);
          }}
          onPress={() => commitPolygon(removeVertex(polygon, index))}
        />
      ))}
    </>
  );
}
