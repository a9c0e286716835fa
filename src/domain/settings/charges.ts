import { v4 as createUuid } from 'uuid';

import type { Charge } from '../records';

/** The list limits of the record models in `server/pelmet/records`. */
export const MAX_SETTINGS_CHARGE_COUNT = 30;
export const MAX_LINE_CHARGE_COUNT = 60;

export const CHARGE_BASES: readonly Charge['basis'][] = [
  'perPanel',
  'perWidthMetre',
  'perWindow',
];
export const CHARGE_TARGETS: readonly Charge['appliesTo'][] = [
  'everyWindow',
  'curtains',
  'sheers',
  'blinds',
  'poles',
  'tracks',
];

/** The charges that most shops have, offered as starting points. */
export const CHARGE_PRESETS = [
  { key: 'making', basis: 'perPanel', appliesTo: 'curtains' },
  { key: 'pole', basis: 'perWidthMetre', appliesTo: 'poles' },
  { key: 'track', basis: 'perWidthMetre', appliesTo: 'tracks' },
  { key: 'fitting', basis: 'perWindow', appliesTo: 'everyWindow' },
] as const;

/** The initial values of the form for a new charge. */
export function createBlankCharge(): Charge {
  return {
    id: createUuid(),
    name: '',
    price: '',
    basis: 'perWindow',
    appliesTo: 'everyWindow',
  };
}
