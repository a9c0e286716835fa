import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type {
  Layer,
  LayerKind,
  ProductCategory,
  ProductSnapshot,
  SchemeData,
  SettingsData,
} from '../../../domain/records';
import type { PixelBuffer } from '../../../rendering/scene';

export type ToolId = 'curtain' | 'wall' | 'panel' | 'hardFinish' | 'furniture';

export interface NewLayerInput {
  scheme: SchemeData;
  settings: SettingsData;
  /** The tool's label. The editor numbers a name that the scheme already uses: "Curtain 2". */
  name: string;
  /** The product to start with, from "Try in a room". */
  product?: ProductSnapshot;
  /** The photo at 480 pixels on its long edge. Absent until the photo is downloaded. */
  photoPixels?: PixelBuffer;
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
