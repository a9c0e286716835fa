import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../../../components/design-system';
import { sortLayers } from '../../../domain/layers';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii, spacing } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import type { EditorTool } from '../tools/EditorTool';
import { EDITOR_TOOLS } from '../tools/editorTools';
import { TOOL_RAIL_WIDTH } from '../useEditorLayout';

/** A tool's button opens its frontmost layer, or starts a new one. */
export function ToolBar({
  placement,
}: {
  placement: 'rail' | 'bottom';
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { scheme, activeToolId, selectLayer, startNewLayer } = useEditor();
  const isRail = placement === 'rail';

  function openTool({ id, layerKinds, NewLayerSheet }: EditorTool): void {
    const frontLayer = sortLayers(scheme.layers)
      .reverse()
      .find(({ kind }) => layerKinds.includes(kind));
    if (!frontLayer || NewLayerSheet) {
      startNewLayer(id);
    } else if (id !== activeToolId) {
      selectLayer(frontLayer.id);
    }
  }

  const buttons = Object.values(EDITOR_TOOLS).map(tool => {
    const isActive = tool.id === activeToolId;
    const color = isRail && !isActive ? 'tabBar' : 'text';
    return (
      <Touchable
        key={tool.id}
        testID={`tool-${tool.id}`}
        aria-label={t(`editor.tools.${tool.id}`)}
        aria-expanded={isActive}
        onPress={() => openTool(tool)}
        style={[
          styles.button,
          !isRail && styles.bottomButton,
          isRail && isTablet && styles.tallButton,
          isActive && styles.activeButton,
        ]}
      >
        <Icon icon={tool.icon} color={color} size={24} />
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {t(`editor.tools.${tool.id}`)}
        </Text>
      </Touchable>
    );
  });

  return isRail ? (
    <ScrollView
      role="toolbar"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
      showsVerticalScrollIndicator={false}
    >
      {buttons}
    </ScrollView>
  ) : (
    <View
      role="toolbar"
      style={[
        styles.bottomBar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    width: TOOL_RAIL_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: colors.editorControl,
  },
  railContent: { padding: spacing.xs + 2 },
  bottomBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  button: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    borderRadius: radii.tile + 2,
  },
  bottomButton: { flexGrow: 1, maxWidth: 120 },
  // Short labels take the width of the longest, which spaces the icons evenly.
  label: { minWidth: 60 },
  tallButton: { minHeight: 72 },
  activeButton: { backgroundColor: colors.editorText },
});
