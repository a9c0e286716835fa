import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getJoinShares } from '../../../../domain/curtain/joins';
import type { CurtainLayer } from '../../../../domain/records';
import {
  getHorizontalJoinPoint,
  getVerticalJoinPoint,
  moveHorizontalJoinTo,
  moveVerticalJoinTo,
} from '../../../../rendering/curtain/layout/joinPoints';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { DragHandle } from '../../overlay';

/** Handles on the first panel. The other panel of a pair mirrors its joins. */
export function JoinHandles(): ReactElement {
  const { t } = useTranslation();
  const { params } = useLayerEditor<CurtainLayer>().layer;
  return (
    <>
      {getJoinShares(params).map((_share, joinIndex) => (
        <DragHandle<CurtainLayer>
          key={joinIndex}
          testID={`curtain-join-handle-${joinIndex}`}
          label={t('curtain.join.verticalHandle', { number: joinIndex + 1 })}
          icon={MoveHorizontal}
          getPosition={layer => {
            'worklet';
            return getVerticalJoinPoint(layer, joinIndex);
          }}
          moveTo={(layer, point) => {
            'worklet';
            return moveVerticalJoinTo(layer, joinIndex, point);
          }}
        />
      ))}
      {params.horizontalBand && (
        <DragHandle<CurtainLayer>
          testID="curtain-join-handle-horizontal"
          label={t(`curtain.join.${params.horizontalBand.edge}`)}
          icon={MoveVertical}
          getPosition={getHorizontalJoinPoint}
          moveTo={moveHorizontalJoinTo}
        />
      )}
    </>
  );
}
