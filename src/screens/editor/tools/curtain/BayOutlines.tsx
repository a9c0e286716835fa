import type { ReactElement } from 'react';
import {
  listBayNeighbors,
  moveSharedCorner,
} from '../../../../domain/curtain/bay';
import { getVisibleLayers } from '../../../../domain/layers';
import type { CurtainLayer } from '../../../../domain/records';
import { useEditor } from '../../context/EditorContext';
import { useLayerEditor } from '../../context/LayerEditorContext';
import { OverlayPolygon } from '../../overlay';

/** Outlines the curtains that the selected one meets. Only its own cloth is redrawn during a drag. */
export function BayOutlines(): ReactElement[] {
  const { layers } = useEditor().scheme;
  const { layer } = useLayerEditor<CurtainLayer>();
  return listBayNeighbors(layer, getVisibleLayers(layers)).map(neighbor => (
    <OverlayPolygon
      key={neighbor.id}
      getPolygon={liveLayer => {
        'worklet';
        return moveSharedCorner(neighbor, layer, liveLayer).corners;
      }}
    />
  ));
}
