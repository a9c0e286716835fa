import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/design-system';
import type { SurfaceLayer } from '../../../../domain/records';
import {
  dragPattern,
  getPlaneSize,
  projectPlaneFraction,
} from '../../../../domain/surface/plane';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { DragHandle, LayerGestures } from '../../overlay';
import { ParamSlider, ScrollRow } from '../../sheet';

/** Dragging the surface, or the handle at its centre, offsets the pattern. */
export function PatternOverlay(): ReactElement {
  const { t } = useTranslation();
  const { layer } = useLayerEditor<SurfaceLayer>();
  const { offsetXM, offsetYM } = layer.params;
  const center = projectPlaneFraction(layer, { x: 0.5, y: 0.5 });
  return (
    <>
      <LayerGestures<SurfaceLayer> dragLayer={dragPattern} />
      <DragHandle<SurfaceLayer>
        testID="pattern-handle"
        label={t('surface.pattern.move')}
        icon={Move}
        getPosition={liveLayer => {
          'worklet';
          const { width, height } = getPlaneSize(liveLayer);
          return projectPlaneFraction(liveLayer, {
            x: 0.5 + (liveLayer.params.offsetXM - offsetXM) / width,
            y: 0.5 + (liveLayer.params.offsetYM - offsetYM) / height,
          });
        }}
        moveTo={(startLayer, point) => {
          'worklet';
          return dragPattern(startLayer, center, point);
        }}
      />
    </>
  );
}

export function PatternActions(): ReactElement {
  const { t } = useTranslation();
  const { layer, updateParams } = useLayerEditor<SurfaceLayer>();
  const { offsetXM, offsetYM, rotationDegrees } = layer.params;
  const turnedDegrees =
    rotationDegrees > 90 ? rotationDegrees - 270 : rotationDegrees + 90;
  return (
    <ScrollRow>
      <Chip
        testID="pattern-turn"
        icon={RotateCw}
        label={t('surface.pattern.turn')}
        onPress={() => updateParams({ rotationDegrees: turnedDegrees })}
      />
      <Chip
        testID="pattern-reset"
        icon={Undo2}
        label={t('surface.pattern.reset')}
        isDisabled={offsetXM === 0 && offsetYM === 0 && rotationDegrees === 0}
        onPress={() =>
          updateParams({ offsetXM: 0, offsetYM: 0, rotationDegrees: 0 })
        }
      />
    </ScrollRow>
  );
}

export function RotationSlider(): ReactElement {
  const { t } = useTranslation();
  return (
    <ParamSlider<SurfaceLayer>
      testID="pattern-rotation"
      label={t('surface.pattern.rotate')}
      param="rotationDegrees"
      minimum={-180}
      maximum={180}
      step={5}
      formatValue={value => t('surface.degrees', { value })}
    />
  );
}
