import { t } from 'i18next';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import { createHardFinishLayer } from '../../../../domain/surface/createSurfaceLayers';
import {
  HARD_FINISH_CATEGORIES,
  HARD_FINISH_KINDS,
  setHardFinishProduct,
} from '../../../../domain/surface/hardFinish';
import { placeSurfaceInRoom } from '../../../../domain/surface/placement';
import type { EditorTool } from '../EditorTool';
import { HardFinishControls } from './HardFinishControls';
import { NewHardFinishSheet } from './NewHardFinishSheet';

export const hardFinishTool: EditorTool = {
  id: 'hardFinish',
  icon: BrickWall,
  layerKinds: HARD_FINISH_KINDS,
  productCategories: HARD_FINISH_KINDS.map(
    kind => HARD_FINISH_CATEGORIES[kind][0],
  ),
  createLayer: ({ scheme, product }) => {
    const kind =
      HARD_FINISH_KINDS.find(
        item => HARD_FINISH_CATEGORIES[item][0] === product?.category,
      ) ?? 'floor';
    const name = t(`surface.hardFinish.kind.${kind}`);
    const layer = placeSurfaceInRoom(createHardFinishLayer(kind, name), scheme);
    return product ? setHardFinishProduct(layer, product) : layer;
  },
  Controls: HardFinishControls,
  NewLayerSheet: NewHardFinishSheet,
};
