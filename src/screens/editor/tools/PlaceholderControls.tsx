import type { ReactElement } from 'react';
import { useLayerEditor } from '../context/LayerEditorContext';
import { CornerHandles, LayerGestures, SizeLabels } from '../overlay';
import { EstimateRow, LayerOptions, SizeFields, ToolSheet } from '../sheet';

export function PlaceholderControls(): ReactElement {
  const { layer } = useLayerEditor();
  return (
    <>
      <LayerGestures />
      <CornerHandles />
      <SizeLabels />
      <ToolSheet title={layer.name} aside={<EstimateRow />}>
        <SizeFields />
        <LayerOptions />
      </ToolSheet>
    </>
  );
}
