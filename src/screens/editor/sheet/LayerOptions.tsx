import BringToFront from 'lucide-react-native/icons/bring-to-front';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, ListRow, SwitchRow } from '../../../components/design-system';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';

/** The options that every layer kind has: "Keep in front" and "Display only". */
export function LayerOptions(): ReactElement {
  const { t } = useTranslation();
  const { openMaskMode } = useEditor();
  const { layer, updateLayer } = useLayerEditor();
  return (
    <View>
      <ListRow
        testID="layer-keep-in-front"
        icon={BringToFront}
        title={t('editor.keepInFront')}
        subtitle={t('editor.keepInFrontHint')}
        onPress={openMaskMode}
      />
      <Divider />
      <SwitchRow
        testID="layer-display-only"
        icon={ReceiptText}
        title={t('editor.displayOnly')}
        subtitle={t('editor.displayOnlyHint')}
        value={layer.isExcludedFromQuote}
        onChange={isExcludedFromQuote =>
          updateLayer(current => ({ ...current, isExcludedFromQuote }))
        }
      />
    </View>
  );
}
