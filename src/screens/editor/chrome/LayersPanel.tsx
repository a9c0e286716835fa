import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import { sortLayers } from '../../../domain/layers';
import type { Layer } from '../../../domain/records';
import { joinTextParts } from '../../../domain/text';
import { colors, radii, sizes, spacing } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import { getToolForLayer } from '../tools/editorTools';
import { LAYERS_PANEL_WIDTH, useIsLayersPanelDocked } from '../useEditorLayout';

const FLOATING_PANEL_WIDTH = 288;

/** The scheme's layers from front to back. */
export function LayersPanel({
  selectedLayerId,
}: {
  selectedLayerId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useEditor();
  const width = useIsLayersPanelDocked()
    ? LAYERS_PANEL_WIDTH
    : FLOATING_PANEL_WIDTH;
  return (
    <ScrollView
      testID="layers-panel"
      style={[styles.panel, { width }]}
      contentContainerStyle={styles.content}
    >
      <Text
        role="heading"
        variant="captionMedium"
        color="editorTextSecondary"
        style={styles.heading}
      >
        {t('editor.layers.title')}
      </Text>
      {sortLayers(scheme.layers)
        .reverse()
        .map(layer => (
          <Fragment key={layer.id}>
            {layer.maskStrokes.length > 0 && <MaskRow layer={layer} />}
            <LayerRow layer={layer} isSelected={layer.id === selectedLayerId} />
          </Fragment>
        ))}
      <View style={styles.row}>
        <View style={styles.summary}>
          <MediaImage
            mediaKey={scheme.photoKey}
            size="thumbnail"
            style={styles.thumbnail}
          />
          <Text variant="label" color="editorText" maxFontSizeMultiplier={1.3}>
            {t('editor.roomPhoto')}
          </Text>
        </View>
        <View style={styles.photoLock}>
          <Icon
            icon={Lock}
            color="editorTextSecondary"
            size={sizes.iconSmall}
          />
        </View>
      </View>
    </ScrollView>
  );
}

/** The part of the photo that the user marked as standing in front of `layer`. */
function MaskRow({ layer }: { layer: Layer }): ReactElement {
  const { t } = useTranslation();
  const { selectLayer, openMaskMode } = useEditor();

  function editMask(): void {
    selectLayer(layer.id);
    openMaskMode();
  }

  return (
    <View style={styles.row}>
      <Touchable
        testID={`layer-mask-${layer.id}`}
        onPress={editMask}
        style={styles.summary}
      >
        <View style={styles.thumbnail}>
          <Icon icon={BringToFront} color="textOnSecondary" />
        </View>
        <Text variant="label" color="editorText" maxFontSizeMultiplier={1.3}>
          {t('editor.layers.keptInFront')}
        </Text>
      </Touchable>
    </View>
  );
}

function LayerRow({
  layer,
  isSelected,
}: {
  layer: Layer;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { selectLayer, updateLayer, openLayerMenu } = useEditor();
  const { id, name, isHidden } = layer;
  const imageKey = layer.productSnapshots[0]?.imageKey;
  const notes = joinTextParts([
    layer.isLocked ? t('editor.layers.locked') : null,
    layer.isExcludedFromQuote ? t('editor.displayOnly') : null,
  ]);
  return (
    <View
      testID="layer-row"
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Touchable
        testID={`layer-select-${id}`}
        aria-expanded={isSelected}
        onPress={() => selectLayer(id)}
        style={styles.summary}
      >
        {imageKey ? (
          <MediaImage
            mediaKey={imageKey}
            size="thumbnail"
            style={styles.thumbnail}
          />
        ) : (
          <View style={styles.thumbnail}>
            <Icon icon={getToolForLayer(layer).icon} color="textOnSecondary" />
          </View>
        )}
        <View style={styles.name}>
          <Text
            variant="label"
            color={isHidden ? 'editorTextSecondary' : 'editorText'}
            numberOfLines={notes ? 1 : 2}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
          {notes ? (
            <Text
              variant="tab"
              color="editorTextSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {notes}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        testID={`layer-visibility-${id}`}
        variant="darkPlain"
        icon={isHidden ? EyeOff : Eye}
        label={t(isHidden ? 'editor.layers.show' : 'editor.layers.hide', {
          name,
        })}
        onPress={() =>
          updateLayer(id, current => ({ ...current, isHidden: !isHidden }))
        }
      />
      <IconButton
        testID={`layer-menu-${id}`}
        variant="darkPlain"
        icon={Ellipsis}
        label={t('editor.layers.menu', { name })}
        onPress={() => openLayerMenu(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    borderRadius: radii.card,
    backgroundColor: colors.editorControl,
  },
  content: { padding: spacing.xs },
  heading: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.tile },
  selectedRow: { backgroundColor: colors.editorBackground },
  summary: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.sm,
  },
  thumbnail: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.secondary,
  },
  name: { flex: 1 },
  photoLock: { width: sizes.touchTarget, alignItems: 'center' },
});
