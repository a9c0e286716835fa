import Diamond from 'lucide-react-native/icons/diamond';
import { createPanelLayer } from '../../../../domain/surface/createSurfaceLayers';
import { setPanelFinish } from '../../../../domain/surface/panelLayout';
import { placeSurfaceInRoom } from '../../../../domain/surface/placement';
import type { EditorTool } from '../EditorTool';
import { PANEL_CATEGORIES, PanelControls } from './PanelControls';

export const panelTool: EditorTool = {
  id: 'panel',
  icon: Diamond,
  layerKinds: ['panel'],
  productCategories: PANEL_CATEGORIES,
  createLayer: ({ scheme, name, product }) => {
    const layer = placeSurfaceInRoom(createPanelLayer(name), scheme);
    return product ? setPanelFinish(layer, 'center', product) : layer;
  },
  Controls: PanelControls,
};
