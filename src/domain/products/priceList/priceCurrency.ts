const CURRENCIES_BY_SIGN: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP', 'LBP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  $: 'USD ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP CVE DOP FJD GYD HKD JMD MOP MXN NAD NIO NZD PAB SGD TTD TWD UYU XCD'.split(
    ' ',
  ),
};
const CURRENCY_CODES = [
  ...Object.values(CURRENCIES_BY_SIGN).flat(),
  ...'AED CHF CZK DKK NOK PLN SEK ZAR'.split(' '),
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
