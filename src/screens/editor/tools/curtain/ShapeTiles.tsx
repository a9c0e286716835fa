import Pentagon from 'lucide-react-native/icons/pentagon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURTAIN_THUMBNAILS } from '../../../../assets/curtain-thumbnails';
import {
  Icon,
  OptionTile,
  useToast,
} from '../../../../components/design-system';
import {
  findWindowShape,
  setWindowShape,
  WINDOW_SHAPES,
} from '../../../../domain/curtain/outline';
import type { CurtainLayer } from '../../../../domain/records';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ThumbnailTiles } from './ThumbnailTiles';

const IRREGULAR_ICON_SIZE = 36;

export function ShapeTiles(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { layer, updateLayer, updateParams } = useLayerEditor<CurtainLayer>();
  const selectedShape = findWindowShape(layer);

  function startIrregularMode(): void {
    updateParams({ isIrregular: true });
    showToast({ message: t('curtain.irregularHint') });
  }

  return (
    <ThumbnailTiles
      testID="curtain-shape"
      options={WINDOW_SHAPES}
      thumbnails={CURTAIN_THUMBNAILS.shape}
      getLabel={shape => t(`curtain.shape.${shape}`)}
      isSelected={shape => shape === selectedShape}
      onSelect={shape => updateLayer(current => setWindowShape(current, shape))}
    >
      <OptionTile
        testID="curtain-shape-irregular"
        label={t('curtain.shape.irregular')}
        isSelected={!selectedShape}
        onPress={startIrregularMode}
      >
        <Icon icon={Pentagon} size={IRREGULAR_ICON_SIZE} />
      </OptionTile>
    </ThumbnailTiles>
  );
}
