import type { SkImage } from '@shopify/react-native-skia';

import type { Fonts } from '../text/loadFonts';
import {
  createSpacer,
  createTextBlock,
  joinColumns,
  measureLineWidth,
  stackBlocks,
  type Block,
} from './blocks';
import type { QuoteAssets, QuoteContent } from './quoteContent';
import { CONTENT_WIDTH, QUOTE_COLORS, QUOTE_TEXT } from './quoteStyle';

const DETAILS_WIDTH = 156;
const COLUMN_GAP = 12;
const LOGO_MAX_WIDTH = 104;
const LOGO_MAX_HEIGHT = 52;

function createLogoBlock(image: SkImage): Block & { width: number } {
  const scale = Math.min(
    LOGO_MAX_WIDTH / image.width(),
    LOGO_MAX_HEIGHT / image.height(),
  );
  const size = { width: image.width() * scale, height: image.height() * scale };
  const y = (LOGO_MAX_HEIGHT - size.height) / 2;
  return {
    width: size.width,
    height: LOGO_MAX_HEIGHT,
    elements: [{ type: 'image', image, radius: 4, x: 0, y, ...size }],
  };
}

function createBusinessBlock(
  { businessName, contact, logoKey }: QuoteContent,
  { fonts, images }: QuoteAssets,
): Block {
  const logoImage = logoKey ? images.get(logoKey) : undefined;
  const logo = logoImage && createLogoBlock(logoImage);
  const x = logo ? logo.width + COLUMN_GAP : 0;
  const column = { x, width: CONTENT_WIDTH - DETAILS_WIDTH - COLUMN_GAP - x };
  const isLongName =
    measureLineWidth(fonts, businessName, QUOTE_TEXT.businessName) >
    column.width;
  const nameStyle = isLongName ? QUOTE_TEXT.spaceName : QUOTE_TEXT.businessName;

  const text = stackBlocks([
    createTextBlock(fonts, { ...column, text: businessName, style: nameStyle }),
    createTextBlock(fonts, {
      ...column,
      text: contact,
      style: { ...QUOTE_TEXT.label, maxLines: 12 },
    }),
  ]);
  return logo ? joinColumns([logo, text]) : text;
}

function createDetailsBlock(content: QuoteContent, fonts: Fonts): Block {
  const lines = [
    { text: content.title, style: QUOTE_TEXT.strong },
    { text: content.customerName, style: QUOTE_TEXT.body },
    { text: content.date, style: QUOTE_TEXT.label },
    {
      text: content.notice,
      style: { ...QUOTE_TEXT.heading, color: QUOTE_COLORS.due },
    },
  ];
  return stackBlocks(
    lines.map(({ text, style }) =>
      createTextBlock(fonts, {
        text,
        style: { ...style, align: 'right' },
        x: CONTENT_WIDTH - DETAILS_WIDTH,
        width: DETAILS_WIDTH,
      }),
    ),
  );
}

export function createHeaderBlock(
  content: QuoteContent,
  assets: QuoteAssets,
): Block {
  return stackBlocks([
    joinColumns([
      createBusinessBlock(content, assets),
      createDetailsBlock(content, assets.fonts),
    ]),
    createSpacer(2),
  ]);
}

export function createFooterBlock(
  fonts: Fonts,
  title: string,
  pageLabel: string,
): Block {
  const { small } = QUOTE_TEXT;
  return joinColumns([
    createTextBlock(fonts, { text: title, style: small }),
    createTextBlock(fonts, {
      text: pageLabel,
      style: { ...small, align: 'right' },
    }),
  ]);
}
