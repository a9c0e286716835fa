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
  kr: ['DKK', 'ISK', 'NOK', 'SEK'],
  '₪': ['ILS'],
  '₩': ['KRW'],
  '₦': ['NGN'],
  '₱': ['PHP'],
  '₽': ['RUB'],
  '฿': ['THB'],
  '₺': ['TRY'],
  '₴': ['UAH'],
  '₫': ['VND'],
};
// ALL is omitted, because a header can say "all sizes".
const OTHER_CODES = `
  AED AFN AMD AOA AWG AZN BAM BDT BHD BIF BOB BTN BWP BYN CDF CHF CRC DJF DZD
  ETB GEL GHS GMD GNF GTQ HNL HTG HUF IDR IQD IRR JOD KES KGS KHR KWD KZT LAK
  LKR LYD MAD MDL MGA MKD MMK MNT MUR MVR MWK MYR MZN NPR OMR PEN PGK PKR PYG
  QAR RON RSD RWF SAR SCR TJS TND TZS UGX UZS VES XAF XOF XPF ZAR ZMW
`;
const CURRENCY_CODES = [
  ...Object.values(CURRENCIES_BY_SIGN).flat(),
  ...OTHER_CODES.trim().split(/\s+/),
];
const CODE_PATTERN = new RegExp(
  `(?:^|[^a-z])(${CURRENCY_CODES.join('|')})(?![a-z])`,
  'i',
);

/** A sign made of letters counts only as a whole word. */
function containsSign(text: string, sign: string): boolean {
  return (
    text.includes(sign) &&
    (/\P{L}/u.test(sign) || text.split(/\P{L}+/u).includes(sign))
  );
}

/** Whether a price or its header names a currency that cannot be `currency`. */
export function namesOtherCurrency(text: string, currency: string): boolean {
  const code = CODE_PATTERN.exec(text)?.[1];
  if (code) {
    return code.toUpperCase() !== currency;
  }
  return Object.entries(CURRENCIES_BY_SIGN).some(
    ([sign, currencies]) =>
      containsSign(text, sign) && !currencies.includes(currency),
  );
}
