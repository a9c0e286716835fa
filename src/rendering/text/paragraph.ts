import {
  Skia,
  TextAlign,
  type SkCanvas,
  type SkParagraph,
  type SkParagraphBuilder,
} from '@shopify/react-native-skia';

import type { FontName, Fonts } from './loadFonts';

export interface TextStyle {
  font: FontName;
  fontSize: number;
  lineHeight: number;
  color: string;
  align?: 'left' | 'center' | 'right';
  /** Text beyond this many lines ends in an ellipsis. */
  maxLines?: number;
  hasTabularFigures?: boolean;
}

export interface TextBox {
  text: string;
  style: TextStyle;
  /** The width at which the text wraps. */
  width: number;
}

const TEXT_ALIGNS = {
  left: TextAlign.Left,
  center: TextAlign.Center,
  right: TextAlign.Right,
};

function getBuilder(
  fonts: Fonts,
  { align = 'left', maxLines }: TextStyle,
): SkParagraphBuilder {
  const cacheKey = `${align}:${maxLines}`;
  let builder = fonts.builders.get(cacheKey);
  if (!builder) {
    builder = Skia.ParagraphBuilder.Make(
      {
        textAlign: TEXT_ALIGNS[align],
        replaceTabCharacters: true,
        ...(maxLines && { maxLines, ellipsis: '…' }),
      },
      fonts.provider,
    );
    fonts.builders.set(cacheKey, builder);
  }
  return builder;
}

function createParagraph(
  fonts: Fonts,
  { text, style, width }: TextBox,
): SkParagraph {
  const builder = getBuilder(fonts, style);
  builder.reset();
  builder.pushStyle({
    color: Skia.Color(style.color),
    fontFamilies: [style.font, ...fonts.fallbackFamilies],
    fontFeatures: [
      { name: 'lnum', value: 1 },
      { name: 'tnum', value: style.hasTabularFigures ? 1 : 0 },
    ],
    fontSize: style.fontSize,
    heightMultiplier: style.lineHeight / style.fontSize,
    halfLeading: true,
  });
  builder.addText(text);

  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}

/** The width of the longest line and the height of all lines. */
export function measureText(
  fonts: Fonts,
  box: TextBox,
): { width: number; height: number } {
  const paragraph = createParagraph(fonts, box);
  // Skia reports a negative width for empty text.
  const size = {
    width: Math.max(paragraph.getLongestLine(), 0),
    height: paragraph.getHeight(),
  };
  paragraph.dispose();
  return size;
}

/** `x` and `y` locate the top left of the box. */
export function drawText(
  canvas: SkCanvas,
  fonts: Fonts,
  box: TextBox & { x: number; y: number },
): void {
  const paragraph = createParagraph(fonts, box);
  paragraph.paint(canvas, box.x, box.y);
  paragraph.dispose();
}
