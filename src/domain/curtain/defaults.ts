import type { CurtainLayer } from '../records';

export type CurtainParams = CurtainLayer['params'];

export const DEFAULT_CURTAIN_PARAMS: CurtainParams = {
  arrangement: 'pair',
  isTiedBack: false,
  hardware: 'pole',
  poleFinish: 'iron',
  opening: 0.6,
  fullness: '2',
  brightness: 1,
  main: { finish: 'matte' },
  verticalBands: [],
  isIrregular: false,
  archRiseShare: 0,
};
