import PaintRoller from 'lucide-react-native/icons/paint-roller';
import { createWallLayer } from '../../../../domain/surface/createSurfaceLayers';
import type { EditorTool } from '../EditorTool';
import { PlaceholderControls } from '../PlaceholderControls';

export const wallTool: EditorTool = {
  id: 'wall',
  icon: PaintRoller,
  layerKinds: ['wall'],
  productCategories: ['wallpaper', 'wallCloth'],
  createLayer: ({ name }) => createWallLayer(name),
  Controls: PlaceholderControls,
};
