import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  rotateFurnitureToPoint,
  scaleFurnitureToPoint,
  transformFurniture,
} from '../../../../domain/furniture/furnitureBox';
import type { FurnitureLayer } from '../../../../domain/records';
import { useEditor } from '../../context/EditorContext';
import { DragHandle, LayerGestures, OverlayPolygon } from '../../overlay';

/** One finger moves the piece. Two fingers, or its two handles, scale and rotate it. */
export function FurnitureHandles(): ReactElement {
  const { t } = useTranslation();
  const { photoSize } = useEditor();
  return (
    <>
      <LayerGestures<FurnitureLayer>
        pinchLayer={(layer, scale, rotationRadians) => {
          'worklet';
          return transformFurniture(layer, scale, rotationRadians, photoSize);
        }}
      />
      <OverlayPolygon<FurnitureLayer>
        getPolygon={layer => {
          'worklet';
          return layer.corners;
        }}
      />
      <DragHandle<FurnitureLayer>
        testID="furniture-rotate-handle"
        icon={RotateCw}
        label={t('furniture.rotate')}
        getPosition={layer => {
          'worklet';
          return layer.corners[1];
        }}
        moveTo={(layer, point) => {
          'worklet';
          return rotateFurnitureToPoint(layer, point, photoSize);
        }}
      />
      <DragHandle<FurnitureLayer>
        testID="furniture-scale-handle"
        icon={MoveDiagonal}
        label={t('furniture.resize')}
        getPosition={layer => {
          'worklet';
          return layer.corners[2];
        }}
        moveTo={(layer, point) => {
          'worklet';
          return scaleFurnitureToPoint(layer, point, photoSize);
        }}
      />
    </>
  );
}
