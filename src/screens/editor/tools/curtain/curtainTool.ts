import Blinds from 'lucide-react-native/icons/blinds';
import { DEFAULT_CURTAIN_PARAMS } from '../../../../domain/curtain/defaults';
import { createRectangleQuad } from '../../../../domain/geometry';
import { createBaseLayer } from '../../../../domain/layers';
import type { EditorTool } from '../EditorTool';
import { PlaceholderControls } from '../PlaceholderControls';

export const curtainTool: EditorTool = {
  id: 'curtain',
  icon: Blinds,
  layerKinds: ['curtain'],
  productCategories: ['curtainFabric', 'sheer'],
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
    kind: 'curtain',
    templateId: 'pinchPleat',
    params: DEFAULT_CURTAIN_PARAMS,
  }),
  Controls: PlaceholderControls,
};
