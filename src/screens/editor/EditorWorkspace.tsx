import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { getPhotoSize } from '../../domain/layers';
import type { ProductSnapshot } from '../../domain/records';
import { useMediaHold } from '../../hooks/useMediaHold';
import { colors } from '../../theme/theme';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorChrome } from './chrome/EditorChrome';
import { useEditorActions } from './chrome/useEditorActions';
import { useViewOptions } from './chrome/useViewOptions';
import { CanvasProvider } from './context/CanvasProvider';
import { EditorContext, type Editor } from './context/EditorContext';
import { SheetLayoutContext } from './context/SheetLayoutContext';
import { LayerMenu } from './layers/LayerMenu';
import { getSelectedLayer, type EditorState } from './state/editorReducer';
import { hasUnsavedChanges, type EditorSession } from './state/EditorSession';
import { useEditorCommands } from './state/useEditorCommands';
import { useEditorPersistence } from './state/useEditorPersistence';
import { ActiveControls } from './tools/ActiveControls';
import type { ToolId } from './tools/EditorTool';
import { findToolForProduct, getToolForLayer } from './tools/editorTools';
import { useMaskUpdates } from './tools/mask/useMaskUpdates';
import { useEditorLayout } from './useEditorLayout';

interface EditorWorkspaceProps {
  session: EditorSession;
  initialProduct?: ProductSnapshot;
}

function getActiveToolId(editorState: EditorState): ToolId | null {
  const selectedLayer = getSelectedLayer(editorState);
  if (selectedLayer) {
    return getToolForLayer(selectedLayer).id;
  }
  return editorState.mode.type === 'newLayer' ? editorState.mode.toolId : null;
}

export function EditorWorkspace({
  session,
  initialProduct,
}: EditorWorkspaceProps): ReactElement {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const hasChanges = useMemo(() => hasUnsavedChanges(state), [state]);
  useEditorPersistence(session, hasChanges);
  useMediaHold(state);

  const { schemeId, editor: editorState } = state;
  const { scheme, mode } = editorState;
  const selectedLayer = getSelectedLayer(editorState);
  const activeToolId = getActiveToolId(editorState);
  const [photoSize] = useState(() => getPhotoSize(scheme));
  const [menuLayerId, setMenuLayerId] = useState<string | null>(null);
  const commands = useEditorCommands(session, setMenuLayerId);
  const isMaskPending = useMaskUpdates(session);
  const editor = useMemo(
    (): Editor => ({
      ...commands,
      schemeId,
      scheme,
      photoSize,
      activeToolId,
      isMaskPending,
    }),
    [commands, schemeId, scheme, photoSize, activeToolId, isMaskPending],
  );

  const actions = useEditorActions(session, state, hasChanges);
  const viewOptions = useViewOptions(editorState);
  const layout = useEditorLayout({
    isSheetOpen: mode.type !== 'browse',
    isLayersPanelOpen: viewOptions.isLayersPanelOpen,
  });

  const startWithProduct = useEffectEvent((product: ProductSnapshot) => {
    const tool = findToolForProduct(product);
    if (tool) {
      commands.startNewLayer(tool.id, product);
    }
  });
  useEffect(() => {
    if (initialProduct) {
      startWithProduct(initialProduct);
    }
  }, [initialProduct]);

  return (
    <EditorContext value={editor}>
      <SheetLayoutContext value={layout.sheetLayout}>
        <CanvasProvider photoSize={photoSize}>
          <KeyboardAvoidingView
            testID="editor-screen"
            behavior="padding"
            style={styles.screen}
          >
            <View
              style={styles.workspace}
              onLayout={event =>
                layout.setEditorHeight(event.nativeEvent.layout.height)
              }
            >
              <EditorChrome
                editorState={editorState}
                layout={layout}
                actions={actions}
                viewOptions={viewOptions}
              />
              <EditorCanvas
                visibleArea={layout.visibleArea}
                selectedLayer={selectedLayer}
                zoomsToLayer={layout.isSheetCollapsed || mode.type === 'mask'}
                isShowingBefore={viewOptions.isShowingBefore}
              />
              <ActiveControls mode={mode} selectedLayer={selectedLayer} />
            </View>
          </KeyboardAvoidingView>
        </CanvasProvider>
      </SheetLayoutContext>
      <LayerMenu layerId={menuLayerId} onClose={() => setMenuLayerId(null)} />
      {actions.sheets}
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.editorBackground },
  workspace: { flex: 1, overflow: 'hidden' },
});
