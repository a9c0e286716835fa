import Sofa from 'lucide-react-native/icons/sofa';
import {
  createFurnitureLayer,
  FURNITURE_CATEGORIES,
} from '../../../../domain/furniture/furnitureLayer';
import type { EditorTool } from '../EditorTool';
import { FurnitureControls } from './FurnitureControls';
import { NewFurnitureSheet } from './NewFurnitureSheet';

export const furnitureTool: EditorTool = {
  id: 'furniture',
  icon: Sofa,
  layerKinds: ['furniture'],
  productCategories: FURNITURE_CATEGORIES,
  createLayer: ({ product, scheme }) => {
    if (!product) {
      throw new Error('product is required for a furniture layer');
    }
    return createFurnitureLayer(product, scheme);
  },
  Controls: FurnitureControls,
  NewLayerSheet: NewFurnitureSheet,
};
