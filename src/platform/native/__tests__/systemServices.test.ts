import NetInfo from '@react-native-community/netinfo';
import { PDFDocument } from 'pdf-lib';
import { Linking } from 'react-native';
import NativePrint from 'react-native-print';
import NativeShare from 'react-native-share';
import sharp from 'sharp';
import { createNetworkStatus } from '../createNetworkStatus';
import { files } from '../files';
import { getLocale } from '../getLocale';
import { links } from '../links';
import { printer } from '../printer';
import { share } from '../share';
import { resetDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getCurrencies: () => ['EUR', 'USD'],
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-US' }],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
}));
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../imageResizer', () => ({
  imageResizer:
    require('../../../testing/platform/createSharpImageResizer').createSharpImageResizer(
      require('../files').files,
    ),
}));

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

describe('share', () => {
  async function getShareOptions(paths) {
    await share.shareFiles({ title: 'Quote', paths, mimeType: 'image/png' });
    return NativeShare.open.mock.lastCall[0];
  }

  it('passes one file as url', async () => {
    expect(await getShareOptions(['/cache/Quote 1.png'])).toMatchObject({
      url: 'file:///cache/Quote%201.png',
    });
  });

  it('passes several files as urls', async () => {
    expect(
      await getShareOptions(['/cache/1.png', '/cache/2.png']),
    ).toMatchObject({ urls: ['file:///cache/1.png', 'file:///cache/2.png'] });
  });

  it('turns off rejection on cancel', async () => {
    expect(await getShareOptions(['/cache/1.png'])).toMatchObject({
      failOnCancel: false,
    });
  });
});

describe('printer', () => {
  it('prints a PDF with one A4 page for each image', async () => {
    const pageBytes = await sharp({
      create: { width: 210, height: 297, channels: 3, background: 'white' },
    })
      .png()
      .toBuffer();
    await files.writeBytes('/cache/page.png', pageBytes);

    await printer.printPages({
      title: 'Quote',
      pagePaths: ['/cache/page.png', '/cache/page.png'],
    });

    const pdf = await PDFDocument.load(
      await files.readBytes(NativePrint.print.mock.lastCall[0].filePath),
    );
    const a4Size = {
      width: expect.closeTo(595.3, 1),
      height: expect.closeTo(841.9, 1),
    };
    expect(pdf.getPages().map(page => page.getSize())).toEqual([
      a4Size,
      a4Size,
    ]);
  });
});

describe('links', () => {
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
});

describe('createNetworkStatus', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedStatus) => {
    const network = createNetworkStatus();

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(network.isOnline()).toBe(expectedStatus);
  });

  it('notifies a subscriber of changes only', () => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);

    [true, false, false, true].forEach(isConnected =>
      NetInfo.addEventListener.mock.lastCall[0]({ isConnected }),
    );

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('getLocale', () => {
  it("uses the device's first language and currency", () => {
    expect(getLocale()).toEqual({
      languageTag: 'de-DE',
      countryCode: 'DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      groupingSeparator: '.',
    });
  });
});
