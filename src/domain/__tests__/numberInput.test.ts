import * as fc from 'fast-check';
import { formatDecimalInput, parseDecimalInput } from '../numberInput';

describe('parseDecimalInput', () => {
  it.each([
    ['2,55', '.', '2.55'],
    ['2.55', ',', '2.55'],
    [' 2.5 ', '.', '2.5'],
    ['２．５', '.', '2.5'],
    ['٢٫٥', '.', '2.5'],
    ['.5', '.', '0.5'],
    ['3.', '.', '3'],
    ['007', '.', '7'],
    ['£54', '.', '54'],
    ['48,50 €', ',', '48.50'],
    ['0,530', '.', '0.530'],
    ['1,234.50', ',', '1234.50'],
    ['1.234,50', '.', '1234.50'],
    ['1\u202f234,5', ',', '1234.5'],
    ['1’234.50', '.', '1234.50'],
    ['12,34,567', '.', '1234567'],
    ['1.234.567', '.', '1234567'],
  ])(
    'parses %j with the device separator %j as %s',
    (text, decimalSeparator, expected) => {
      expect(parseDecimalInput(text, decimalSeparator)).toBe(expected);
    },
  );

  it.each([
    ['.', '1200'],
    [',', '1.200'],
  ])(
    'resolves "1,200" by the device separator %j',
    (decimalSeparator, expected) => {
      expect(parseDecimalInput('1,200', decimalSeparator)).toBe(expected);
    },
  );

  it.each(['', '.', 'abc', '1e3', '-2', '1.2.3', '1 2', '2,,5', '1,234,5'])(
    'rejects %j',
    text => {
      expect(parseDecimalInput(text, '.')).toBeNull();
    },
  );

  it('parses every value as the field displays it', async () => {
    const decimals = fc.stringMatching(/^[1-9]\d{0,6}(\.\d{1,3})?$/);
    await fc.assert(
      fc.property(decimals, fc.constantFrom('.', ','), (value, separator) => {
        expect(
          parseDecimalInput(formatDecimalInput(value, separator), separator),
        ).toBe(value);
      }),
      { seed: 1 },
    );
  });
});
