import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CURTAIN_THUMBNAILS } from '../../../../assets/curtain-thumbnails';
import { Text } from '../../../../components/design-system';
import {
  BAY_SIDES,
  canAddBaySide,
  createBaySide,
  type BaySide,
} from '../../../../domain/curtain/bay';
import { setRail } from '../../../../domain/curtain/style';
import type { CurtainLayer } from '../../../../domain/records';
import { spacing } from '../../../../theme/theme';
import { useEditor } from '../../context/EditorContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { ThumbnailTiles } from './ThumbnailTiles';

export function BayControls(): ReactElement {
  const { t } = useTranslation();
  const { scheme, addLayer } = useEditor();
  const { layer, amendLayer } = useLayerEditor<CurtainLayer>();

  function addSide(side: BaySide): void {
    addLayer(createBaySide(layer, side, t(`curtain.bayName.${side}`)));
    // A pole's finials would collide at the corner.
    amendLayer(current => setRail(current, 'track'));
  }

  return (
    <View style={styles.container}>
      <ThumbnailTiles
        testID="curtain-bay"
        options={BAY_SIDES}
        thumbnails={CURTAIN_THUMBNAILS.bay}
        getLabel={side => t(`curtain.bay.${side}`)}
        isDisabled={side => !canAddBaySide(layer, side, scheme.layers)}
        onSelect={addSide}
      />
      <Text variant="caption" color="textSecondary">
        {t('curtain.bayHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
