import type { ReactElement } from 'react';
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

function LayerControls({
  mode,
  layer,
}: {
  mode: EditorMode;
  layer: Layer;
}): ReactElement {
  if (mode.type === 'mask') {
    return <MaskControls />;
  }
  if (mode.type === 'size') {
    return <SizeControls dimension={mode.dimension} />;
  }
  const { Controls } = getToolForLayer(layer);
  return <Controls />;
}

/** The gestures, handles and sheet of the editor's current mode. */
export function ActiveControls({
  mode,
  selectedLayer,
}: ActiveControlsProps): ReactElement {
  if (selectedLayer) {
    return (
      <LayerEditorProvider key={selectedLayer.id} layer={selectedLayer}>
        <LayerControls mode={mode} layer={selectedLayer} />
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
