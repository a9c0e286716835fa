import Diamond from 'lucide-react-native/icons/diamond';
import { createPanelLayer } from '../../../../domain/surface/createSurfaceLayers';
import type { EditorTool } from '../EditorTool';
import { PlaceholderControls } from '../PlaceholderControls';

export const panelTool: EditorTool = {
  id: 'panel',
  icon: Diamond,
  layerKinds: ['panel'],
  productCategories: ['panelFinish'],
  createLayer: ({ name }) => createPanelLayer(name),
  Controls: PlaceholderControls,
};
