import { namesOtherCurrency } from '../priceList/priceCurrency';

it.each([
  ['US$48', 'AUD'],
  ['Price (NZ$)', 'AUD'],
  ['48 zł', 'EUR'],
  ['480 kr', 'EUR'],
  ['Price (HUF)', 'EUR'],
])('detects that "%s" is not in %s', (text, currency) => {
  expect(namesOtherCurrency(text, currency)).toBe(true);
});

it.each([
  ['$48', 'AUD'],
  ['AU$48', 'AUD'],
  ['$48', 'KYD'],
  ['£48', 'GIP'],
  ['480 kr', 'SEK'],
  ['Preis Mikrofaser', 'EUR'],
  ['Price, all sizes', 'EUR'],
])('accepts "%s" as %s', (text, currency) => {
  expect(namesOtherCurrency(text, currency)).toBe(false);
});
