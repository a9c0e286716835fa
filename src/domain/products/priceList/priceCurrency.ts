const CURRENCIES_BY_SIGN: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP', 'FKP', 'GIP', 'LBP', 'SHP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  $: 'USD ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP CVE DOP FJD GYD HKD JMD KYD LRD MOP MXN NAD NIO NZD PAB SBD SGD SRD TTD TWD UYU XCD'.split(
    ' ',
  ),
  US$: ['USD'],
  AU$: ['AUD'],
  CA$: ['CAD'],
  HK$: ['HKD'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  zł: ['PLN'],
  Kč: ['CZK'],
};
const CURRENCY_CODES = [
  ...Object.values(CURRENCIES_BY_SIGN).flat(),
  ...'AED CHF DKK NOK SEK ZAR'.split(' '),
];
const CODE_PATTERN = new RegExp(
  `(?:^|[^a-z])(${CURRENCY_CODES.join('|')})(?![a-z])`,
  'i',
);

/** Whether a price or its header names a widely used currency that cannot be `currency`. */
export function namesOtherCurrency(text: string, currency: string): boolean {
  const code = CODE_PATTERN.exec(text)?.[1];
  if (code) {
    return code.toUpperCase() !== currency;
  }
  return Object.entries(CURRENCIES_BY_SIGN).some(
    ([sign, currencies]) =>
      text.includes(sign) && !currencies.includes(currency),
  );
}
