import { createContext, useContext } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Layer, ProductSnapshot } from '../../../domain/records';

/** Edits the selected layer. Destructure it: a worklet must not capture the whole object. */
export interface LayerEditor<L extends Layer = Layer> {
  /** The committed layer. */
  layer: L;
  /** `layer` with the changes of the gesture in progress, for worklets to read. */
  liveLayer: DerivedValue<L>;
  /** One undo step. `newSnapshots` are the products that `update` starts to name in `params`. */
  updateLayer(
    update: (layer: L) => L,
    newSnapshots?: readonly ProductSnapshot[],
  ): void;
  /** Like `updateLayer`, for fields of `params`. */
  updateParams(
    changes: Partial<L['params']>,
    newSnapshots?: readonly ProductSnapshot[],
  ): void;
  /** Like `updateLayer`, as part of the latest undo step. */
  amendLayer(update: (layer: L) => L): void;
  /** A worklet that draws `layer` during a gesture, without a React render. */
  previewLayer(layer: L): void;
  /** A worklet that ends a gesture and commits the previewed layer as one undo step. */
  commitPreview(): void;
}

export const LayerEditorContext = createContext<LayerEditor | null>(null);

/** `L` is the type of the calling tool's `layerKinds`. */
export function useLayerEditor<L extends Layer = Layer>(): LayerEditor<L> {
  const layerEditor = useContext(LayerEditorContext);
  if (!layerEditor) {
    throw new Error('useLayerEditor requires a selected layer');
  }
  return layerEditor as unknown as LayerEditor<L>;
}
