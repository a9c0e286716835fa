import type { FabricFinish } from '../../domain/curtain/parts';
import type { RailOption } from '../../domain/curtain/style';
import { findSnapshot } from '../../domain/layers';
import type { CurtainLayer } from '../../domain/records';

/** The parts that are drawn. A lining only blocks the light. */
export type VisibleRole = 'sheer' | 'main' | 'valance';

interface Reflectance {
  diffuseGain: number;
  rimGain: number;
  satinGain: number;
  pileGain: number;
}

/** The shader's uniforms for one part's cloth. */
export interface ClothMaterial extends Reflectance {
  translucency: number;
  sheerness: number;
  faceOpacity: number;
  shadowStrength: number;
}

const REFLECTANCES: Record<FabricFinish, Reflectance> = {
  matte: { diffuseGain: 1, rimGain: 0.07, satinGain: 0, pileGain: 0 },
  satin: { diffuseGain: 0.72, rimGain: 0, satinGain: 0.26, pileGain: 0 },
  velvet: { diffuseGain: 0.46, rimGain: 0, satinGain: 0, pileGain: 0.66 },
};

const UNLINED_TRANSLUCENCIES: Record<FabricFinish, number> = {
  matte: 0.65,
  satin: 0.4,
  velvet: 0.15,
};

/** A blind's flat face would pass more light than folds do, but it has rods and a backing. */
const BLIND_TRANSLUCENCY_SHARE = 0.4;
const SHEER_FACE_OPACITY = 0.68;

/** In sRGB. */
export const RAIL_COLORS: Record<RailOption, number[]> = {
  iron: [0.2, 0.18, 0.16],
  brass: [0.74, 0.61, 0.38],
  steel: [0.66, 0.66, 0.67],
  track: [0.96, 0.95, 0.92],
};

export function createClothMaterial(
  layer: CurtainLayer,
  role: VisibleRole,
): ClothMaterial {
  const { productId, finish } = layer.params[role] ?? layer.params.main;
  const isLined = role !== 'sheer' && Boolean(layer.params.lining);
  const isSheerFabric = findSnapshot(layer, productId)?.category === 'sheer';

  if (role === 'sheer' || (isSheerFabric && !isLined)) {
    return {
      ...REFLECTANCES[finish],
      translucency: 1,
      sheerness: 1,
      // The sheer's own template has its opacity baked in.
      faceOpacity: role === 'sheer' ? 1 : SHEER_FACE_OPACITY,
      shadowStrength: 0.3,
    };
  }

  const isFlat = layer.templateId === 'roman' || role === 'valance';
  const unlinedTranslucency =
    UNLINED_TRANSLUCENCIES[finish] * (isFlat ? BLIND_TRANSLUCENCY_SHARE : 1);
  return {
    ...REFLECTANCES[finish],
    translucency: isLined ? 0 : unlinedTranslucency,
    sheerness: 0,
    faceOpacity: 1,
    shadowStrength: isFlat ? 0.65 : 0.82,
  };
}
