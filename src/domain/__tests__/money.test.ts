import { formatDecimal, formatMoney, formatPrice, roundMoney } from '../money';

describe('roundMoney', () => {
  it.each([
    ['1.005', 'USD', '1.01'],
    ['1.004', 'USD', '1.00'],
    ['12.5', 'JPY', '13'],
    ['1.2345', 'KWD', '1.235'],
  ])('rounds %s %s to %s', (amount, currency, expected) => {
    expect(roundMoney({ amount, currency })).toBe(expected);
  });
});

describe('formatMoney', () => {
  it.each([
    ['8', 'JPY', 'en-US', '¥8'],
    ['1785.3', 'USD', 'en-US', '$1,785.30'],
    ['1785.3', 'EUR', 'de-DE', '1.785,30\u00a0€'],
  ])('formats %s %s in %s', (amount, currency, locale, expected) => {
    expect(formatMoney({ amount, currency, locale })).toBe(expected);
  });
});

describe('formatDecimal', () => {
  it.each([
    ['3.3', '3.30'],
    ['3.305', '3.305'],
  ])('pads %s without rounding', (value, expected) => {
    expect(
      formatDecimal({ value, locale: 'en-US', minimumFractionDigits: 2 }),
    ).toBe(expected);
  });
});

describe('formatPrice', () => {
  it.each([
    ['1280.00', '$1,280'],
    ['48.5', '$48.50'],
  ])('formats %s as %s', (amount, expectedText) => {
    expect(formatPrice({ amount, currency: 'USD', locale: 'en-US' })).toBe(
      expectedText,
    );
  });
});
