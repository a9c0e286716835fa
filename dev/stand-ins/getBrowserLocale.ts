import type { Locale } from '../../src/platform/PlatformServices';

// A browser does not report its region's currency.
const CURRENCIES_BY_COUNTRY: Record<string, string> = {
  CN: 'CNY',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
};

export function getBrowserLocale(): Locale {
  const { baseName, region = 'US' } = new Intl.Locale(
    new Intl.NumberFormat().resolvedOptions().locale,
  ).maximize();
  const parts = new Intl.NumberFormat(baseName).formatToParts(0.5);
  return {
    languageTag: baseName,
    currencyCode: CURRENCIES_BY_COUNTRY[region] ?? 'USD',
    decimalSeparator: parts.find(part => part.type === 'decimal')?.value ?? '.',
  };
}
