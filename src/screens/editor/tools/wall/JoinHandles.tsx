import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WallLayer } from '../../../../domain/records';
import { getJoinPoint, moveJoin } from '../../../../domain/surface/wallBands';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { DragHandle, OverlayLine } from '../../overlay';

export function JoinHandles(): ReactElement[] {
  const { t } = useTranslation();
  const { bands, bandDirection } = useLayerEditor<WallLayer>().layer.params;
  return bands.slice(1).map((_band, joinIndex) => (
    <Fragment key={joinIndex}>
      <OverlayLine<WallLayer>
        getEnds={layer => {
          'worklet';
          return [
            getJoinPoint(layer, joinIndex, 0),
            getJoinPoint(layer, joinIndex, 1),
          ];
        }}
      />
      <DragHandle<WallLayer>
        testID={`wall-join-handle-${joinIndex}`}
        label={t('surface.wall.joinHandle', { number: joinIndex + 1 })}
        icon={bandDirection === 'vertical' ? MoveHorizontal : MoveVertical}
        getPosition={layer => {
          'worklet';
          // Alternate handles are staggered, so both sides of a narrow band can be dragged.
          return getJoinPoint(
            layer,
            joinIndex,
            joinIndex % 2 === 0 ? 0.36 : 0.64,
          );
        }}
        moveTo={(layer, point) => {
          'worklet';
          return moveJoin(layer, joinIndex, point);
        }}
      />
    </Fragment>
  ));
}
