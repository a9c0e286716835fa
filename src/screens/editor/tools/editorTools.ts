import type { Layer, ProductSnapshot } from '../../../domain/records';
import { curtainTool } from './curtain/curtainTool';
import type { EditorTool, ToolId } from './EditorTool';
import { furnitureTool } from './furniture/furnitureTool';
import { hardFinishTool } from './hardFinish/hardFinishTool';
import { panelTool } from './panel/panelTool';
import { wallTool } from './wall/wallTool';

/** In tool bar order. */
export const EDITOR_TOOLS: Record<ToolId, EditorTool> = {
  curtain: curtainTool,
  wall: wallTool,
  panel: panelTool,
  hardFinish: hardFinishTool,
  furniture: furnitureTool,
};

export function findToolForProduct({
  category,
}: ProductSnapshot): EditorTool | undefined {
  return Object.values(EDITOR_TOOLS).find(({ productCategories }) =>
    productCategories.includes(category),
  );
}

export function getToolForLayer({ kind }: Layer): EditorTool {
  const tool = Object.values(EDITOR_TOOLS).find(({ layerKinds }) =>
    layerKinds.includes(kind),
  );
  if (!tool) {
    throw new Error(`No tool edits layer kind ${kind}`);
  }
  return tool;
}
