import type { SkImage } from '@shopify/react-native-skia';

import type { Rectangle } from '../../domain/geometry';
import type { Fonts } from '../text/loadFonts';
import { measureText, type TextStyle } from '../text/paragraph';
import { CONTENT_WIDTH } from './quoteStyle';

export type QuoteElement = Rectangle &
  (
    | {
        type: 'text';
        text: string;
        style: TextStyle;
        /** Set on a slice of a long text: the height of the lines above the slice. */
        sliceOffset?: number;
      }
    | { type: 'fill'; color: string; radius: number }
    | {
        type: 'image';
        image: SkImage;
        radius: number;
        /** The fraction of the image's height to crop above the element. The default centres it. */
        cropTop?: number | null;
      }
  );

/** Elements that a page break cannot separate, positioned from the block's top left. */
export interface Block {
  height: number;
  elements: QuoteElement[];
}

interface TextBlockInput {
  text?: string | null;
  style: TextStyle;
  x?: number;
  /** Defaults to the width of the page's content. */
  width?: number;
}

const UNBOUNDED_WIDTH = 100_000;

export function createSpacer(height: number): Block {
  return { height, elements: [] };
}

/** A filled rectangle across the width of the page's content. */
export function createFillBlock(
  color: string,
  height: number,
  radius = 0,
): Block {
  return {
    height,
    elements: [
      { type: 'fill', color, radius, x: 0, y: 0, width: CONTENT_WIDTH, height },
    ],
  };
}

/** Positions each block below the previous one. */
export function stackBlocks(blocks: readonly Block[]): Block {
  const elements: QuoteElement[] = [];
  let height = 0;
  for (const block of blocks) {
    for (const element of block.elements) {
      elements.push({ ...element, y: element.y + height });
    }
    height += block.height;
  }
  return { height, elements };
}

/** Aligns the tops of blocks that occupy different columns. */
export function joinColumns(blocks: readonly Block[]): Block {
  return {
    height: Math.max(...blocks.map(block => block.height)),
    elements: blocks.flatMap(block => block.elements),
  };
}

/** The narrowest box in which `text` does not wrap. */
export function measureLineWidth(
  fonts: Fonts,
  text: string,
  style: TextStyle,
): number {
  return (
    Math.ceil(
      measureText(fonts, { text, style, width: UNBOUNDED_WIDTH }).width,
    ) + 1
  );
}

/** Wraps the text. Absent text takes no space. */
export function createTextBlock(
  fonts: Fonts,
  { text, style, x = 0, width = CONTENT_WIDTH }: TextBlockInput,
): Block {
  if (!text) {
    return createSpacer(0);
  }
  const { height } = measureText(fonts, { text, style, width });
  return {
    height,
    elements: [{ type: 'text', text, style, x, y: 0, width, height }],
  };
}

/** Reduces the font size until the text fits on one line, because a wrapped number is misread. */
export function createFittedTextBlock(
  fonts: Fonts,
  input: TextBlockInput & { text: string; width: number },
): Block {
  const lineWidth = measureLineWidth(fonts, input.text, input.style);
  const scale = lineWidth <= input.width ? 1 : (input.width - 2) / lineWidth;
  return createTextBlock(fonts, {
    ...input,
    style: { ...input.style, fontSize: input.style.fontSize * scale },
  });
}
