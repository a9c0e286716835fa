import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useToast } from '../../../components/design-system';
import { useImageFiles } from '../../../components/scene/useImageFiles';
import { MAX_LAYER_COUNT } from '../../../domain/layers';
import { areStrokesWithinLimits } from '../../../domain/mask/strokes';
import type { Layer, ProductSnapshot } from '../../../domain/records';
import { useSettings } from '../../../hooks/useSettings';
import { readSmallPhotoPixels } from '../../../rendering/scene/renderScene';
import type { EditorCommands } from '../context/EditorContext';
import type { ToolId } from '../tools/EditorTool';
import { EDITOR_TOOLS } from '../tools/editorTools';
import type { LayerMode } from './editorReducer';
import type { EditorSession } from './EditorSession';

/** Returns commands that keep their identity between edits. */
export function useEditorCommands(
  session: EditorSession,
  openLayerMenu: (layerId: string) => void,
): EditorCommands {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const files = useImageFiles();
  const settings = useSettings();

  return useMemo((): EditorCommands => {
    const { dispatch, getState } = session;

    function checkLayerCapacity(): boolean {
      const hasCapacity =
        getState().editor.scheme.layers.length < MAX_LAYER_COUNT;
      if (!hasCapacity) {
        showToast({
          message: t('editor.layers.limit', { count: MAX_LAYER_COUNT }),
          isError: true,
        });
      }
      return hasCapacity;
    }

    function checkDuplicateStrokes(layerId: string): boolean {
      const { layers } = getState().editor.scheme;
      const copies = layers.filter(({ id }) => id === layerId);
      const hasCapacity = areStrokesWithinLimits([...layers, ...copies]);
      if (!hasCapacity) {
        showToast({ message: t('mask.limit'), isError: true });
      }
      return hasCapacity;
    }

    function addLayer(layer: Layer): void {
      if (checkLayerCapacity()) {
        dispatch({ type: 'addLayer', layer });
      }
    }

    async function startNewLayer(
      toolId: ToolId,
      product?: ProductSnapshot,
    ): Promise<void> {
      const tool = EDITOR_TOOLS[toolId];
      if (tool.NewLayerSheet && !product) {
        dispatch({ type: 'setMode', mode: { type: 'newLayer', toolId } });
        return;
      }
      const { scheme } = getState().editor;
      // The canvas reports a photo that cannot be read, and the tool then uses its default corners.
      const photoPixels = await readSmallPhotoPixels({
        scene: scheme,
        files,
      }).catch(() => undefined);
      const name = t(`editor.tools.${toolId}`);
      addLayer(
        tool.createLayer({ scheme, settings, name, product, photoPixels }),
      );
    }

    function setLayerMode(layerMode: LayerMode): void {
      const { mode } = getState().editor;
      if ('layerId' in mode) {
        dispatch({
          type: 'setMode',
          mode: { ...layerMode, layerId: mode.layerId },
        });
      }
    }

    function applyHistoryStep(type: 'undo' | 'redo'): void {
      // A focused field would keep showing its typed text.
      Keyboard.dismiss();
      dispatch({ type });
    }

    return {
      addLayer,
      startNewLayer,
      openLayerMenu,
      updateLayer: (layerId, update) =>
        dispatch({ type: 'updateLayer', layerId, update }),
      amendLayer: (layerId, update) =>
        dispatch({ type: 'amendLayer', layerId, update }),
      duplicateLayer: layerId => {
        if (checkLayerCapacity() && checkDuplicateStrokes(layerId)) {
          dispatch({
            type: 'duplicateLayer',
            layerId,
            newLayerId: createUuid(),
          });
        }
      },
      removeLayer: layerId => dispatch({ type: 'removeLayer', layerId }),
      reorderLayer: (layerId, stepCount) =>
        dispatch({ type: 'reorderLayer', layerId, stepCount }),
      selectLayer: layerId =>
        dispatch({
          type: 'setMode',
          mode: layerId ? { type: 'tool', layerId } : { type: 'browse' },
        }),
      openMaskMode: () => setLayerMode({ type: 'mask' }),
      closeMaskMode: () => setLayerMode({ type: 'tool' }),
      openSizeMode: dimension => setLayerMode({ type: 'size', dimension }),
      undo: () => applyHistoryStep('undo'),
      redo: () => applyHistoryStep('redo'),
    };
  }, [session, openLayerMenu, files, settings, showToast, t]);
}
