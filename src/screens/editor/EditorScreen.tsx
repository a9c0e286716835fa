import type { StaticScreenProps } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenStatusBar,
  UnavailableScreen,
} from '../../components/design-system';
import { useSchemeRenderer } from '../../components/scene/useSchemeRenderer';
import type { ProductSnapshot } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useRecord } from '../../hooks/useRecord';
import { EditorWorkspace } from './EditorWorkspace';
import { openEditorSession } from './state/EditorSession';

type EditorParams = {
  /** A stored scheme, or the draft of a new design. */
  schemeId: string;
  /** Starts the matching tool with this product. */
  initialProduct?: ProductSnapshot;
};

export function EditorScreen({
  route,
}: StaticScreenProps<EditorParams>): ReactElement {
  return <SchemeEditor key={route.params.schemeId} {...route.params} />;
}

function SchemeEditor({
  schemeId,
  initialProduct,
}: EditorParams): ReactElement {
  const { t } = useTranslation();
  const { recordStore, draftStore } = useAccountServices();
  const { renderThumbnail } = useSchemeRenderer();
  const isReadOnly = useRecord('scheme', schemeId)?.isReadOnly;
  const [session] = useState(() =>
    openEditorSession(schemeId, { recordStore, draftStore, renderThumbnail }),
  );

  if (!session || isReadOnly) {
    const reason = isReadOnly ? 'readOnly' : 'notFound';
    return (
      <UnavailableScreen
        testID={`editor-${reason}`}
        icon={ImageOff}
        title={t(`editor.${reason}.title`)}
        message={t(`editor.${reason}.message`)}
      />
    );
  }
  return (
    <>
      <ScreenStatusBar appearance="light" />
      <EditorWorkspace session={session} initialProduct={initialProduct} />
    </>
  );
}
