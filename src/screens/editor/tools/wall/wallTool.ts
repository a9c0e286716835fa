import PaintRoller from 'lucide-react-native/icons/paint-roller';
import { createWallLayer } from '../../../../domain/surface/createSurfaceLayers';
import { placeSurfaceInRoom } from '../../../../domain/surface/placement';
import { setBandProduct } from '../../../../domain/surface/wallBands';
import type { EditorTool } from '../EditorTool';
import { WALL_CATEGORIES, WallControls } from './WallControls';

export const wallTool: EditorTool = {
  id: 'wall',
  icon: PaintRoller,
  layerKinds: ['wall'],
  productCategories: WALL_CATEGORIES,
  createLayer: ({ scheme, name, product }) => {
    const layer = placeSurfaceInRoom(createWallLayer(name), scheme);
    return product ? setBandProduct(layer, 0, product) : layer;
  },
  Controls: WallControls,
};
