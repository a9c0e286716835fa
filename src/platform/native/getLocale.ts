import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Locale } from '../PlatformServices';

export function getLocale(): Locale {
  return {
    languageTag: getLocales()[0].languageTag,
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0],
    ...getNumberFormatSettings(),
  };
}
