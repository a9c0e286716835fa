import type { CurtainLayer, CurtainStyle } from '../records';
import type { CurtainParams } from './defaults';
import { calculateLowestTop, createCurtainProfile } from './profile';

export const CURTAIN_STYLES: readonly CurtainStyle[] = [
  'pinchPleat',
  'pencilPleat',
  'eyelet',
  'wave',
  'roman',
];

/** A pole in one of its finishes, or a track. */
export const RAIL_OPTIONS = ['iron', 'brass', 'steel', 'track'] as const;
export type RailOption = (typeof RAIL_OPTIONS)[number];

export const HANGING_OPTIONS = {
  pair: { arrangement: 'pair', isTiedBack: false },
  tiedPair: { arrangement: 'pair', isTiedBack: true },
  left: { arrangement: 'left', isTiedBack: false },
  right: { arrangement: 'right', isTiedBack: false },
  tiedLeft: { arrangement: 'left', isTiedBack: true },
  tiedRight: { arrangement: 'right', isTiedBack: true },
} as const;
export type HangingOption = keyof typeof HANGING_OPTIONS;

/** A top that slopes below this share of the drop leaves no side to tie back. */
const MAX_TIE_BACK_TOP_SHARE = 0.6;

export function setCurtainParams(
  layer: CurtainLayer,
  changes: Partial<CurtainParams>,
): CurtainLayer {
  'worklet';
  return { ...layer, params: { ...layer.params, ...changes } };
}

export function isPleated(
  style: CurtainStyle,
): style is 'pinchPleat' | 'pencilPleat' {
  'worklet';
  return style === 'pinchPleat' || style === 'pencilPleat';
}

function canTieBack(layer: CurtainLayer): boolean {
  const profile = createCurtainProfile(layer);
  return (
    isPleated(layer.templateId) &&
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

export function listHangingOptions(layer: CurtainLayer): HangingOption[] {
  const options = Object.keys(HANGING_OPTIONS) as HangingOption[];
  return canTieBack(layer)
    ? options
    : options.filter(option => !HANGING_OPTIONS[option].isTiedBack);
}

export function findHangingOption(
  layer: CurtainLayer,
): HangingOption | undefined {
  return listHangingOptions(layer).find(
    option =>
      HANGING_OPTIONS[option].arrangement === layer.params.arrangement &&
      HANGING_OPTIONS[option].isTiedBack === isTiedBack(layer),
  );
}

export function listRailOptions(layer: CurtainLayer): RailOption[] {
  return RAIL_OPTIONS.filter(
    option => option !== 'track' || layer.templateId !== 'eyelet',
  );
}

export function getRailOption({ params }: CurtainLayer): RailOption {
  return params.hardware === 'pole' ? params.poleFinish : 'track';
}

/** Leaves the layer unchanged when its style cannot take `option`. */
export function setRail(layer: CurtainLayer, option: RailOption): CurtainLayer {
  if (!listRailOptions(layer).includes(option)) {
    return layer;
  }
  return option === 'track'
    ? setCurtainParams(layer, { hardware: 'track' })
    : setCurtainParams(layer, { hardware: 'pole', poleFinish: option });
}
