import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { attachSnapshots } from '../../../domain/layers';
import type { Layer } from '../../../domain/records';
import { useCanvasValues } from './CanvasContext';
import { useEditor } from './EditorContext';
import { LayerEditorContext, type LayerEditor } from './LayerEditorContext';

type LayerCommands = Omit<LayerEditor, 'layer' | 'liveLayer' | 'previewLayer'>;

export function LayerEditorProvider({
  layer,
  children,
}: PropsWithChildren<{ layer: Layer }>): ReactElement {
  const { updateLayer: updateLayerById, amendLayer: amendLayerById } =
    useEditor();
  const { previewedLayer, isGestureActive, magnifiedPoint } = useCanvasValues();
  const layerId = layer.id;

  // A gesture whose view unmounts gets no end event.
  useEffect(
    () => () => {
      isGestureActive.set(false);
      magnifiedPoint.set(null);
    },
    [isGestureActive, magnifiedPoint],
  );

  const commands = useMemo((): LayerCommands => {
    const updateLayer: LayerEditor['updateLayer'] = (update, newSnapshots) =>
      updateLayerById(layerId, current =>
        attachSnapshots(update(current), newSnapshots),
      );

    // A mask that finished computing during the gesture is newer than the gesture's copy.
    const commitLayer = (result: Layer): void =>
      updateLayer(({ maskKey }) =>
        maskKey === result.maskKey ? result : { ...result, maskKey },
      );

    return {
      updateLayer,
      updateParams: (changes, newSnapshots) =>
        updateLayer(
          current =>
            ({
              ...current,
              params: { ...current.params, ...changes },
            } as Layer),
          newSnapshots,
        ),
      amendLayer: update => amendLayerById(layerId, update),
      commitPreview: () => {
        'worklet';
        const result = previewedLayer.get();
        if (isGestureActive.get() && result) {
          scheduleOnRN(commitLayer, result);
        }
        isGestureActive.set(false);
      },
    };
  }, [
    layerId,
    updateLayerById,
    amendLayerById,
    previewedLayer,
    isGestureActive,
  ]);

  const layerEditor = useMemo((): LayerEditor => {
    // Each committed layer has its own shared value, so a worklet never reads a layer with other
    // bands or outline points than the render that created the worklet.
    const liveLayer = makeMutable(layer);
    return {
      ...commands,
      layer,
      liveLayer,
      previewLayer: nextLayer => {
        'worklet';
        isGestureActive.set(true);
        liveLayer.set(nextLayer);
        previewedLayer.set(nextLayer);
      },
    };
  }, [layer, commands, previewedLayer, isGestureActive]);

  return (
    <LayerEditorContext value={layerEditor}>{children}</LayerEditorContext>
  );
}
