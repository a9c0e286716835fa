import { PDFDocument } from 'pdf-lib';
import NativePrint from 'react-native-print';
import sharp from 'sharp';
import { files } from '../files';
import { printer } from '../printer';
import { resetDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('../imageResizer', () => ({
  imageResizer:
    require('../../../testing/platform/createSharpImageResizer').createSharpImageResizer(
      require('../files').files,
    ),
}));

const REQUEST = {
  title: 'Quote',
  pagePaths: ['/documents/page.png', '/documents/page.png'],
};

beforeEach(async () => {
  resetDisk();
  NativePrint.print.mockReset();
  const pageBytes = await sharp({
    create: { width: 210, height: 297, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
  await files.writeBytes('/documents/page.png', pageBytes);
});

it('prints a PDF with one A4 page for each image', async () => {
  NativePrint.print.mockImplementation(async ({ filePath }) =>
    PDFDocument.load(await files.readBytes(filePath)),
  );

  await printer.printPages(REQUEST);

  const pdf = await NativePrint.print.mock.results[0].value;
  const a4Size = {
    width: expect.closeTo(595.3, 1),
    height: expect.closeTo(841.9, 1),
  };
  expect(pdf.getPages().map(page => page.getSize())).toEqual([a4Size, a4Size]);
});

it('leaves no temporary file after printing', async () => {
  await printer.printPages(REQUEST);

  expect(await files.listFileNames('/cache')).toEqual([]);
});

it('leaves no temporary file when printing fails', async () => {
  NativePrint.print.mockRejectedValue(new Error('Printer is unavailable'));

  await expect(printer.printPages(REQUEST)).rejects.toThrow('unavailable');

  expect(await files.listFileNames('/cache')).toEqual([]);
});
