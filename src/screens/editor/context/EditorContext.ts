import { createContext, useContext } from 'react';
import type { Size } from '../../../domain/geometry';
import type { Dimension } from '../../../domain/layers';
import type {
  Layer,
  ProductSnapshot,
  SchemeData,
} from '../../../domain/records';
import type { ToolId } from '../tools/EditorTool';

/** Each command that changes the scheme is one undo step. */
export interface EditorCommands {
  /** Adds and selects `layer`, numbering its name when another layer has it. */
  addLayer(layer: Layer): void;
  /** Afterwards drops unused snapshots and estimates the sizes that are not measured. */
  updateLayer(layerId: string, update: (layer: Layer) => Layer): void;
  /** Like `updateLayer`, as part of the latest undo step. */
  amendLayer(layerId: string, update: (layer: Layer) => Layer): void;
  duplicateLayer(layerId: string): void;
  removeLayer(layerId: string): void;
  /** Moves the layer `stepCount` positions toward the front; a negative count moves it back. */
  reorderLayer(layerId: string, stepCount: number): void;
  /** Null closes the sheet. */
  selectLayer(layerId: string | null): void;
  /** Adds the tool's default layer, or opens its `NewLayerSheet`. */
  startNewLayer(toolId: ToolId, product?: ProductSnapshot): void;
  /** Shows "Keep in front" for the selected layer instead of its tool. */
  openMaskMode(): void;
  closeMaskMode(): void;
  /** Shows the selected layer's size fields instead of its tool, with the focus on `dimension`. */
  openSizeMode(dimension: Dimension): void;
  openLayerMenu(layerId: string): void;
  undo(): void;
  redo(): void;
}

export interface Editor extends EditorCommands {
  schemeId: string;
  /** The draft, with every committed edit. */
  scheme: SchemeData;
  photoSize: Size;
  /** The tool whose sheet is open. */
  activeToolId: ToolId | null;
  /** A foreground mask or a furniture cut-out is being computed. */
  isMaskPending: boolean;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('useEditor requires an EditorContext provider');
  }
  return editor;
}
