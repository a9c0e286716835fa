import type { SettingsData } from '../records';

export function createDefaultSettings(currency: string): SettingsData {
  return {
    businessName: '',
    currency,
    taxRate: '0',
    defaultFullness: '2',
    allowances: { sideHemM: '0.2', topBottomAllowanceM: '0.3' },
    charges: [],
  };
}
