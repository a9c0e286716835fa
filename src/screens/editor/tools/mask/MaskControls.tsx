import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../context/EditorContext';
import { GestureSurface } from '../../overlay';
import { ToolSheet } from '../../sheet';

export function MaskControls(): ReactElement {
  const { t } = useTranslation();
  const { closeMaskMode } = useEditor();
  return (
    <>
      <GestureSurface />
      <ToolSheet title={t('editor.keepInFront')} onDone={closeMaskMode} />
    </>
  );
}
