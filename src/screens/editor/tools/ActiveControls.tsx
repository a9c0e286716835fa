import type { ComponentType, ReactElement } from 'react';
import type { Layer } from '../../../domain/records';
import { LayerEditorProvider } from '../context/LayerEditorProvider';
import { GestureSurface } from '../overlay';
import type { EditorMode } from '../state/editorReducer';
import { EDITOR_TOOLS, getToolForLayer } from './editorTools';
import { MaskControls } from './mask/MaskControls';
import { SizeControls } from './SizeControls';

interface ActiveControlsProps {
  mode: EditorMode;
  selectedLayer: Layer | undefined;
}

function getLayerControls(mode: EditorMode, layer: Layer): ComponentType {
  switch (mode.type) {
    case 'mask':
      return MaskControls;
    case 'size':
      return SizeControls;
    default:
      return getToolForLayer(layer).Controls;
  }
}

/** The gestures, handles and sheet of the editor's current mode. */
export function ActiveControls({
  mode,
  selectedLayer,
}: ActiveControlsProps): ReactElement {
  if (selectedLayer) {
    const Controls = getLayerControls(mode, selectedLayer);
    return (
      <LayerEditorProvider key={selectedLayer.id} layer={selectedLayer}>
        <Controls />
      </LayerEditorProvider>
    );
  }

  const NewLayerSheet =
    mode.type === 'newLayer'
      ? EDITOR_TOOLS[mode.toolId].NewLayerSheet
      : undefined;
  return (
    <>
      <GestureSurface />
      {NewLayerSheet && <NewLayerSheet />}
    </>
  );
}
