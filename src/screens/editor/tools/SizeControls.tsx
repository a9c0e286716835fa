import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../context/EditorContext';
import { useLayerEditor } from '../context/LayerEditorContext';
import { CornerHandles, GestureSurface } from '../overlay';
import { SizeFields, ToolSheet } from '../sheet';

/** What a tap on a size label opens. */
export function SizeControls(): ReactElement {
  const { t } = useTranslation();
  const { selectLayer } = useEditor();
  const { layer } = useLayerEditor();
  return (
    <>
      <GestureSurface />
      <CornerHandles />
      <ToolSheet
        title={t('editor.size.title')}
        subtitle={layer.name}
        onDone={() => selectLayer(layer.id)}
      >
        <SizeFields autoFocus />
      </ToolSheet>
    </>
  );
}
