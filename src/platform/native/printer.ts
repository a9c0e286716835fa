import { PageSizes, PDFDocument } from 'pdf-lib';
import NativePrint from 'react-native-print';
import type { Printer } from '../PlatformServices';
import { files } from './files';
import { imageResizer } from './imageResizer';

const [PAGE_WIDTH_PT] = PageSizes.A4;
// The long edge of an A4 page at 300 dpi.
const MAX_PAGE_EDGE_PX = 3508;
const PAGE_JPEG_QUALITY = 95;

/** pdf-lib embeds a JPEG as it is, whereas it decodes and compresses a PNG in JavaScript. */
async function addImagePage(pdf: PDFDocument, pngPath: string): Promise<void> {
  const jpeg = await imageResizer.resizeImage({
    path: pngPath,
    maxEdgePx: MAX_PAGE_EDGE_PX,
    format: 'jpeg',
    quality: PAGE_JPEG_QUALITY,
  });
  const image = await pdf.embedJpg(await files.readBytes(jpeg.path));
  await files.remove(jpeg.path);
  const { width, height } = image.scale(PAGE_WIDTH_PT / image.width);
  pdf.addPage([width, height]).drawImage(image, { width, height });
}

export const printer: Printer = {
  // PDF is the only multi-page format that the library prints on both platforms.
  async printPages({ title, pagePaths }) {
    const pdf = await PDFDocument.create();
    for (const pagePath of pagePaths) {
      await addImagePage(pdf, pagePath);
    }
    const filePath = `${files.cacheDirectory}/print.pdf`;
    await files.writeBytes(filePath, await pdf.save());
    try {
      await NativePrint.print({ filePath, jobName: title });
    } finally {
      // The file holds a customer's details, and is outside the directories erased with an account.
      await files.remove(filePath);
    }
  },
};
