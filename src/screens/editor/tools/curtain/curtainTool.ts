import Blinds from 'lucide-react-native/icons/blinds';
import { createCurtainLayer } from '../../../../domain/curtain/createCurtainLayer';
import { detectWindow } from '../../../../rendering/curtain/analysis/detectWindow';
import type { EditorTool } from '../EditorTool';
import { CurtainControls } from './CurtainControls';

export const curtainTool: EditorTool = {
  id: 'curtain',
  icon: Blinds,
  layerKinds: ['curtain'],
  productCategories: ['curtainFabric', 'sheer'],
  createLayer: ({ scheme, settings, name, product, photoPixels }) => {
    const coveredAreas = scheme.layers
      .filter(layer => layer.kind === 'curtain')
      .map(layer => layer.corners);
    return createCurtainLayer({
      name,
      product,
      fullness: settings.defaultFullness,
      corners: photoPixels && detectWindow(photoPixels, coveredAreas),
    });
  },
  Controls: CurtainControls,
};
