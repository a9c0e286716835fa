import { getLocale } from '../getLocale';

jest.mock('react-native-localize', () => ({
  getCurrencies: () => ['EUR', 'USD'],
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-US' }],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
}));

it("uses the device's first language and currency", () => {
  expect(getLocale()).toEqual({
    languageTag: 'de-DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  });
});
