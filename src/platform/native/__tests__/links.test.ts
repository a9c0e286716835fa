import { Linking } from 'react-native';
import { links } from '../links';

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['(020) 7946-0018', 'tel:02079460018'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['020 7946 0018 ext. 12', 'tel:02079460018'],
  ['07700 900123 / 07700 900456', 'tel:07700900123'],
  ['＋８６ １３８００１３８０００', 'tel:+8613800138000'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await links.openDialer(phoneNumber);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('encodes an address in the map link', async () => {
  await links.openMap('Rose & Crown #2');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'maps:?q=Rose%20%26%20Crown%20%232',
  );
});

it('resolves false on a tablet that cannot make calls', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await links.openDialer('123')).toBe(false);
});
