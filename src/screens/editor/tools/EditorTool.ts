import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type {
  Layer,
  LayerKind,
  ProductCategory,
  ProductSnapshot,
  SchemeData,
} from '../../../domain/records';

export type ToolId = 'curtain' | 'wall' | 'panel' | 'hardFinish' | 'furniture';

export interface NewLayerInput {
  scheme: SchemeData;
  /** The tool's label, numbered when the scheme already uses it: "Curtain 2". */
  name: string;
  /** The product to start with, from "Try in a room". */
  product?: ProductSnapshot;
}

export interface EditorTool {
  id: ToolId;
  icon: LucideIcon;
  layerKinds: readonly LayerKind[];
  /** "Try in a room" starts this tool for a product of these categories. */
  productCategories: readonly ProductCategory[];
  createLayer(input: NewLayerInput): Layer;
  /**
   * Edits the selected layer through `useLayerEditor`, and is mounted anew for each layer. It renders
   * its gestures, then its handles, then one `ToolSheet`.
   */
  Controls: ComponentType;
  /**
   * For a tool that needs a choice before it has a layer: a `ToolSheet` that calls `addLayer`. The
   * editor then calls `createLayer` only with a `product`.
   */
  NewLayerSheet?: ComponentType;
}
