import BringToFront from 'lucide-react-native/icons/bring-to-front';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Divider,
  ListRow,
  SwitchRow,
} from '../../../components/design-system';
import { spacing } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';

interface LayerOptionsProps {
  /** One row without hints, for a tab that has other controls above it. */
  isCompact?: boolean;
}

/** The options that every layer kind has: "Keep in front" and "Display only". */
export function LayerOptions({ isCompact }: LayerOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { openMaskMode } = useEditor();
  const { layer, updateLayer } = useLayerEditor();
  const keepInFrontProps = {
    testID: 'layer-keep-in-front',
    icon: BringToFront,
    onPress: openMaskMode,
  };
  const displayOnlyProps = {
    testID: 'layer-display-only',
    title: t('editor.displayOnly'),
    value: layer.isExcludedFromQuote,
    onChange: (isExcludedFromQuote: boolean) =>
      updateLayer(current => ({ ...current, isExcludedFromQuote })),
  };

  return isCompact ? (
    <View style={styles.compactRow}>
      <Chip {...keepInFrontProps} label={t('editor.keepInFront')} />
      <View style={styles.compactSwitch}>
        <SwitchRow {...displayOnlyProps} />
      </View>
    </View>
  ) : (
    <View>
      <ListRow
        {...keepInFrontProps}
        title={t('editor.keepInFront')}
        subtitle={t('editor.keepInFrontHint')}
      />
      <Divider />
      <SwitchRow
        {...displayOnlyProps}
        icon={ReceiptText}
        subtitle={t('editor.displayOnlyHint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  compactRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  compactSwitch: { flex: 1, maxWidth: '48%' },
});
