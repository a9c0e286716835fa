import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../../components/design-system';
import type { Layer } from '../../../domain/records';
import { joinTextParts } from '../../../domain/text';
import { sizes } from '../../../theme/theme';
import { useEditor } from '../context/EditorContext';
import { getToolForLayer } from '../tools/editorTools';
import { PanelRow, RowSummary } from './PanelRow';
import { LONG_PRESS_DURATION_MS } from './SortableList';

/** A long press starts a drag. With a handler for it, releasing the row is not also a press. */
const LONG_PRESS_PROPS = {
  delayLongPress: LONG_PRESS_DURATION_MS,
  onLongPress: () => {},
};

export function LayerRow({
  layer,
  isSelected,
}: {
  layer: Layer;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { selectLayer, updateLayer, openLayerMenu } = useEditor();
  const { id, name, isHidden } = layer;
  return (
    <PanelRow testID="layer-row" isSelected={isSelected}>
      <Touchable
        {...LONG_PRESS_PROPS}
        testID={`layer-select-${id}`}
        aria-expanded={isSelected}
        onPress={() => selectLayer(id)}
        style={styles.target}
      >
        <RowSummary
          name={name}
          note={joinTextParts([
            layer.isLocked ? t('editor.layers.locked') : null,
            layer.isExcludedFromQuote ? t('editor.displayOnly') : null,
          ])}
          imageKey={layer.productSnapshots[0]?.imageKey}
          icon={getToolForLayer(layer).icon}
          isDimmed={isHidden}
        />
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
    </PanelRow>
  );
}

/** The part of the photo that the user marked as standing in front of `layer`. */
export function MaskRow({ layer }: { layer: Layer }): ReactElement {
  const { t } = useTranslation();
  const { selectLayer, openMaskMode } = useEditor();

  function editMask(): void {
    selectLayer(layer.id);
    openMaskMode();
  }

  return (
    <PanelRow>
      <Touchable
        {...LONG_PRESS_PROPS}
        testID={`layer-mask-${layer.id}`}
        onPress={editMask}
        style={styles.target}
      >
        <RowSummary name={t('editor.layers.keptInFront')} icon={BringToFront} />
      </Touchable>
    </PanelRow>
  );
}

export function PhotoRow(): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useEditor();
  return (
    <PanelRow>
      <RowSummary name={t('editor.roomPhoto')} imageKey={scheme.photoKey} />
      <View style={styles.lock}>
        <Icon icon={Lock} color="editorTextSecondary" size={sizes.iconSmall} />
      </View>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch' },
  lock: { width: sizes.touchTarget, alignItems: 'center' },
});
