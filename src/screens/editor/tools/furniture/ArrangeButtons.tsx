import Copy from 'lucide-react-native/icons/copy';
import LayersArrowDown from 'lucide-react-native/icons/layers-arrow-down';
import LayersArrowUp from 'lucide-react-native/icons/layers-arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findOverlapStepCount } from '../../../../domain/furniture/layerOrder';
import type { FurnitureLayer } from '../../../../domain/records';
import { useEditor } from '../../context/EditorContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ToolButtonRow, type ToolButton } from '../../sheet';

export function ArrangeButtons(): ReactElement {
  const { t } = useTranslation();
  const { scheme, startNewLayer, duplicateLayer, reorderLayer, removeLayer } =
    useEditor();
  const { layer, updateParams } = useLayerEditor<FurnitureLayer>();
  const forwardStepCount = findOverlapStepCount(
    scheme.layers,
    layer,
    'forward',
  );
  const backwardStepCount = findOverlapStepCount(
    scheme.layers,
    layer,
    'backward',
  );

  const buttons: ToolButton[] = [
    {
      testID: 'furniture-add',
      icon: Plus,
      label: t('furniture.add'),
      onPress: () => startNewLayer('furniture'),
    },
    {
      testID: 'furniture-flip',
      icon: FlipHorizontal,
      label: t('furniture.flip'),
      onPress: () => updateParams({ isFlipped: !layer.params.isFlipped }),
    },
    {
      testID: 'furniture-duplicate',
      icon: Copy,
      label: t('furniture.duplicate'),
      onPress: () => duplicateLayer(layer.id),
    },
    {
      testID: 'furniture-forward',
      icon: LayersArrowUp,
      label: t('furniture.forward'),
      isDisabled: forwardStepCount === 0,
      onPress: () => reorderLayer(layer.id, forwardStepCount),
    },
    {
      testID: 'furniture-backward',
      icon: LayersArrowDown,
      label: t('furniture.backward'),
      isDisabled: backwardStepCount === 0,
      onPress: () => reorderLayer(layer.id, -backwardStepCount),
    },
    {
      testID: 'furniture-delete',
      icon: Trash,
      label: t('common.delete'),
      onPress: () => removeLayer(layer.id),
    },
  ];
  return <ToolButtonRow buttons={buttons} />;
}
