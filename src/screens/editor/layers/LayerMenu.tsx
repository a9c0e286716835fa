import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/design-system';
import { FormSheet, FormTextField } from '../../../components/forms';
import { sortLayers } from '../../../domain/layers';
import type { Layer } from '../../../domain/records';
import { NAME_SCHEMA } from '../../../domain/validation';
import { useEditor } from '../context/EditorContext';
import { getToolForLayer } from '../tools/editorTools';

const RENAME_SCHEMA = object({ name: NAME_SCHEMA });

interface LayerMenuProps {
  /** Null closes the menu. */
  layerId: string | null;
  onClose: () => void;
}

export function LayerMenu({ layerId, onClose }: LayerMenuProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const [renamedLayer, setRenamedLayer] = useState<Layer | null>(null);
  const stack = sortLayers(editor.scheme.layers);
  const menuLayer = stack.find(({ id }) => id === layerId);

  function createActions(layer: Layer): SheetAction[] {
    const { id, isLocked } = layer;
    const toolId = getToolForLayer(layer).id;
    return [
      {
        testID: 'layer-add-another',
        icon: Plus,
        label: t(`editor.addAnother.${toolId}`),
        onPress: () => editor.startNewLayer(toolId),
      },
      {
        testID: 'layer-duplicate',
        icon: Copy,
        label: t('common.duplicate'),
        onPress: () => editor.duplicateLayer(id),
      },
      {
        testID: 'layer-menu-keep-in-front',
        icon: BringToFront,
        label: t('editor.keepInFront'),
        onPress: () => {
          editor.selectLayer(id);
          editor.openMaskMode();
        },
      },
      {
        testID: 'layer-rename',
        icon: Pencil,
        label: t('common.rename'),
        onPress: () => setRenamedLayer(layer),
      },
      {
        testID: 'layer-bring-forward',
        icon: ArrowUp,
        label: t('editor.layers.bringForward'),
        isHidden: layer === stack[stack.length - 1],
        onPress: () => editor.reorderLayer(id, 1),
      },
      {
        testID: 'layer-send-backward',
        icon: ArrowDown,
        label: t('editor.layers.sendBackward'),
        isHidden: layer === stack[0],
        onPress: () => editor.reorderLayer(id, -1),
      },
      {
        testID: 'layer-lock',
        icon: isLocked ? LockOpen : Lock,
        label: t(isLocked ? 'editor.layers.unlock' : 'editor.layers.lock'),
        onPress: () =>
          editor.updateLayer(id, current => ({
            ...current,
            isLocked: !isLocked,
          })),
      },
      {
        testID: 'layer-delete',
        icon: Trash,
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => editor.removeLayer(id),
      },
    ];
  }

  async function renameLayer({ name }: { name: string }): Promise<void> {
    if (renamedLayer) {
      editor.updateLayer(renamedLayer.id, current => ({
        ...current,
        name: name.trim(),
      }));
    }
  }

  return (
    <>
      <ActionSheet
        testID="layer-menu"
        isVisible={menuLayer !== undefined}
        title={menuLayer?.name ?? ''}
        actions={menuLayer ? createActions(menuLayer) : []}
        onClose={onClose}
      />
      <FormSheet
        testID="layer-rename-sheet"
        isVisible={renamedLayer !== null}
        title={t('editor.layers.rename')}
        subtitle={t('editor.layers.renameHint')}
        schema={RENAME_SCHEMA}
        initialValues={{ name: renamedLayer?.name ?? '' }}
        onSave={renameLayer}
        onClose={() => setRenamedLayer(null)}
      >
        <FormTextField
          testID="layer-name"
          name="name"
          label={t('common.name')}
          selectTextOnFocus
        />
      </FormSheet>
    </>
  );
}
