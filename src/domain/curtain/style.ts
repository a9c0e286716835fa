import type { CurtainLayer, CurtainStyle } from '../records';
import type { CurtainParams } from './defaults';
import { calculateLowestTop, createCurtainProfile } from './profile';

/** A top that slopes below this share of the drop leaves no side to tie back. */
const MAX_TIE_BACK_TOP_SHARE = 0.6;

export function setCurtainParams(
  layer: CurtainLayer,
  changes: Partial<CurtainParams>,
): CurtainLayer {
  'worklet';
  return { ...layer, params: { ...layer.params, ...changes } };
}

export function canTieBack(layer: CurtainLayer): boolean {
  const profile = createCurtainProfile(layer);
  return (
    (layer.templateId === 'pinchPleat' || layer.templateId === 'pencilPleat') &&
    calculateLowestTop(profile) <= MAX_TIE_BACK_TOP_SHARE * profile.heightM
  );
}

export function isTiedBack(layer: CurtainLayer): boolean {
  return layer.params.isTiedBack && canTieBack(layer);
}

/** Eyelets thread onto a pole, and a wave heading usually runs on a track. */
export function setCurtainStyle(
  layer: CurtainLayer,
  style: CurtainStyle,
): CurtainLayer {
  const restyledLayer = { ...layer, templateId: style };
  switch (style) {
    case 'eyelet':
      return setCurtainParams(restyledLayer, { hardware: 'pole' });
    case 'wave':
      return setCurtainParams(restyledLayer, { hardware: 'track' });
    default:
      return restyledLayer;
  }
}
