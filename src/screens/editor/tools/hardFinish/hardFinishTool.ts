import BrickWall from 'lucide-react-native/icons/brick-wall';
import { createHardFinishLayer } from '../../../../domain/surface/createSurfaceLayers';
import type { EditorTool } from '../EditorTool';
import { PlaceholderControls } from '../PlaceholderControls';

export const hardFinishTool: EditorTool = {
  id: 'hardFinish',
  icon: BrickWall,
  layerKinds: ['floor', 'tile', 'ceiling', 'featureWall'],
  productCategories: ['flooring', 'tile', 'ceiling', 'featureWall'],
  createLayer: ({ name }) => createHardFinishLayer('floor', name),
  Controls: PlaceholderControls,
};
