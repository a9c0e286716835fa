import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Locale } from '../PlatformServices';

export function getLocale(): Locale {
  return {
    languageTag: getLocales()[0].languageTag,
    currencyCode: getCurrencies()[0],
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
  };
}
