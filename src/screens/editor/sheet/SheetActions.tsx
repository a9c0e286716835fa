import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/design-system';
import type { Layer } from '../../../domain/records';
import { useLayout } from '../../../hooks/useLayout';
import { useEditor } from '../context/EditorContext';

/** The buttons of a sheet's header that act on its layer as a whole. */
export function SheetActions({ layer }: { layer: Layer }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { activeToolId, updateLayer, startNewLayer, openLayerMenu } =
    useEditor();
  const { id, name } = layer;
  return (
    <>
      {layer.isHidden && (
        <IconButton
          testID="tool-sheet-show"
          variant="plain"
          icon={EyeOff}
          label={t('editor.layers.show', { name })}
          onPress={() =>
            updateLayer(id, current => ({ ...current, isHidden: false }))
          }
        />
      )}
      {layer.isLocked && (
        <IconButton
          testID="tool-sheet-unlock"
          variant="plain"
          icon={Lock}
          label={t('editor.layers.unlock')}
          onPress={() =>
            updateLayer(id, current => ({ ...current, isLocked: false }))
          }
        />
      )}
      {isTablet && activeToolId && (
        <IconButton
          testID="tool-sheet-add"
          variant="plain"
          icon={Plus}
          label={t(`editor.addAnother.${activeToolId}`)}
          onPress={() => startNewLayer(activeToolId)}
        />
      )}
      <IconButton
        testID="tool-sheet-menu"
        variant="plain"
        icon={Ellipsis}
        label={t('editor.layers.menu', { name })}
        onPress={() => openLayerMenu(id)}
      />
    </>
  );
}
