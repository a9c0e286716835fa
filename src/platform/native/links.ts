import { Linking, Platform } from 'react-native';
import type { Links } from '../PlatformServices';

const MAP_URL_PREFIXES = { ios: 'maps:?q=', android: 'geo:0,0?q=' };
// The first run of digits and separators; what follows is an extension, a note or a second number.
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().\u2010-\u2015-]*/;
// In "+44 (0)20 …" the zero is dialled only without the country code.
const TRUNK_PREFIX_PATTERN = /^(\+\d+)\s*\(0\)/;

async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const links: Links = {
  openDialer(phoneNumber) {
    const firstNumber =
      phoneNumber.normalize('NFKC').match(PHONE_NUMBER_PATTERN)?.[0] ?? '';
    const digits = firstNumber
      .replace(TRUNK_PREFIX_PATTERN, '$1')
      .replace(/[^\d+]/g, '');
    return openUrl(`tel:${digits}`);
  },
  openMap: address =>
    openUrl(Platform.select(MAP_URL_PREFIXES) + encodeURIComponent(address)),
};
