import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/design-system';
import { sortLayers } from '../../../domain/layers';
import type { Layer } from '../../../domain/records';
import { colors, radii, spacing } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import { LAYERS_PANEL_WIDTH, useIsLayersPanelDocked } from '../useEditorLayout';
import { LayerRow, MaskRow, PhotoRow } from './LayerRows';
import { MAX_FONT_SCALE, useRowHeight } from './PanelRow';
import { SortableList } from './SortableList';

const FLOATING_PANEL_WIDTH = 288;

function hasMaskRow(layer: Layer): boolean {
  return layer.maskStrokes.length > 0;
}

/** The scheme's layers from front to back. A layer's menu reorders it without a drag. */
export function LayersPanel({
  selectedLayerId,
}: {
  selectedLayerId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { scheme, reorderLayer } = useEditor();
  const rowHeight = useRowHeight();
  const width = useIsLayersPanelDocked()
    ? LAYERS_PANEL_WIDTH
    : FLOATING_PANEL_WIDTH;
  const layers = sortLayers(scheme.layers).reverse();

  function renderRow(index: number): ReactElement {
    const layer = layers[index];
    return (
      <>
        {hasMaskRow(layer) && <MaskRow layer={layer} />}
        <LayerRow layer={layer} isSelected={layer.id === selectedLayerId} />
      </>
    );
  }

  return (
    <ScrollView
      testID="layers-panel"
      style={[styles.panel, { width }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="captionMedium"
          color="editorText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('editor.layers.title')}
        </Text>
        {layers.length > 1 && (
          <Text
            variant="tab"
            color="editorTextSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('editor.layers.reorderHint')}
          </Text>
        )}
      </View>
      <SortableList
        rows={layers.map(layer => ({
          id: layer.id,
          height: hasMaskRow(layer) ? 2 * rowHeight : rowHeight,
        }))}
        renderRow={renderRow}
        onMove={(fromIndex, toIndex) =>
          reorderLayer(layers[fromIndex].id, fromIndex - toIndex)
        }
      />
      <PhotoRow />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    borderRadius: radii.card,
    backgroundColor: colors.editorControl,
  },
  content: { padding: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
