import { v4 as createUuid } from 'uuid';

import type { Charge, SettingsData } from '../../domain/records';
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings';

export function buildSettings(
  overrides: Partial<SettingsData> = {},
): SettingsData {
  return {
    ...createDefaultSettings('USD'),
    businessName: 'Alder & Loom',
    ...overrides,
  };
}

export function buildCharge(overrides: Partial<Charge> = {}): Charge {
  return {
    id: createUuid(),
    name: 'Making-up',
    price: '38',
    basis: 'perPanel',
    appliesTo: 'curtains',
    ...overrides,
  };
}
