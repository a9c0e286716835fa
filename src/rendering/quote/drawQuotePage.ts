import {
  ClipOp,
  ImageFormat,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';

import type { Rectangle } from '../../domain/geometry';
import { drawScaledImage, renderOffscreen } from '../scene';
import type { Fonts } from '../text/loadFonts';
import { drawText } from '../text/paragraph';
import type { QuoteElement } from './blocks';
import type { QuotePage } from './layOutQuote';
import { PAGE_MARGIN, PAGE_WIDTH, QUOTE_COLORS } from './quoteStyle';

interface PageDrawing {
  page: QuotePage;
  fonts: Fonts;
  width: number;
}

function clipToRectangle(
  canvas: SkCanvas,
  { x, y, width, height }: Rectangle,
  radius = 0,
): void {
  canvas.clipRRect(
    { rect: { x, y, width, height }, rx: radius, ry: radius },
    ClipOp.Intersect,
    true,
  );
}

/** Scales the image to cover its element, and crops the overflow. */
function drawCoveringImage(
  canvas: SkCanvas,
  element: Extract<QuoteElement, { type: 'image' }>,
): void {
  const { image, x, y, width, height, radius, cropTop } = element;
  const scale = Math.max(width / image.width(), height / image.height());
  const size = { width: image.width() * scale, height: image.height() * scale };
  const overflowY = size.height - height;
  const offsetY =
    typeof cropTop === 'number'
      ? Math.min(cropTop * size.height, overflowY)
      : overflowY / 2;
  clipToRectangle(canvas, element, radius);
  canvas.translate(x + (width - size.width) / 2, y - offsetY);
  drawScaledImage(canvas, image, size);
}

function drawElement(
  canvas: SkCanvas,
  fonts: Fonts,
  element: QuoteElement,
): void {
  switch (element.type) {
    case 'text':
      if (element.sliceOffset !== undefined) {
        clipToRectangle(canvas, element);
      }
      drawText(canvas, fonts, {
        ...element,
        y: element.y - (element.sliceOffset ?? 0),
      });
      break;
    case 'fill':
      clipToRectangle(canvas, element, element.radius);
      canvas.drawColor(Skia.Color(element.color));
      break;
    case 'image':
      drawCoveringImage(canvas, element);
  }
}

/** The height of `page` when it is drawn `width` wide. */
export function scalePageHeight(page: QuotePage, width: number): number {
  return Math.round((page.height * width) / PAGE_WIDTH);
}

/** Draws the page from the canvas origin, scaled to `width`. */
export function drawQuotePage(
  canvas: SkCanvas,
  { page, fonts, width }: PageDrawing,
): void {
  canvas.drawColor(Skia.Color(QUOTE_COLORS.paper));
  canvas.scale(width / PAGE_WIDTH, width / PAGE_WIDTH);
  canvas.translate(PAGE_MARGIN, PAGE_MARGIN);
  for (const element of page.elements) {
    canvas.save();
    drawElement(canvas, fonts, element);
    canvas.restore();
  }
}

/** Returns the bytes of a PNG file that is `width` pixels wide. */
export function encodeQuotePage({
  page,
  fonts,
  width,
}: PageDrawing): Uint8Array {
  const height = scalePageHeight(page, width);
  const image = renderOffscreen({ width, height }, canvas =>
    drawQuotePage(canvas, { page, fonts, width }),
  );
  try {
    return image.encodeToBytes(ImageFormat.PNG);
  } finally {
    image.dispose();
  }
}
