import Sofa from 'lucide-react-native/icons/sofa';
import { v4 as createUuid } from 'uuid';
import { createRectangleQuad } from '../../../../domain/geometry';
import { createBaseLayer } from '../../../../domain/layers';
import type { EditorTool } from '../EditorTool';
import { PlaceholderControls } from '../PlaceholderControls';

export const furnitureTool: EditorTool = {
  id: 'furniture',
  icon: Sofa,
  layerKinds: ['furniture'],
  productCategories: ['furniture', 'accessory'],
  createLayer: ({ name }) => ({
    ...createBaseLayer({
      name,
      corners: createRectangleQuad({
        x: 0.25,
        y: 0.15,
        width: 0.5,
        height: 0.7,
      }),
    }),
    kind: 'furniture',
    params: {
      productId: createUuid(),
      isFlipped: false,
      brightness: 1,
      cutoutStrokes: [],
    },
  }),
  Controls: PlaceholderControls,
};
