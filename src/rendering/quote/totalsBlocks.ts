import type { Fonts } from '../text/loadFonts';
import { measureText } from '../text/paragraph';
import {
  createFittedTextBlock,
  createSpacer,
  createTextBlock,
  joinColumns,
  stackBlocks,
  type Block,
} from './blocks';
import type { FlowBlock } from './paginate';
import type { QuoteContent, QuoteFigure } from './quoteContent';
import { CONTENT_WIDTH, QUOTE_COLORS, QUOTE_TEXT } from './quoteStyle';

const PANEL_HEIGHT = 66;
const PANEL_PADDING = 16;
const TERMS_LINES_PER_BLOCK = 4;

function createAdjustmentBlock(
  fonts: Fonts,
  { label, value }: QuoteFigure,
): Block {
  const { secondary, number } = QUOTE_TEXT;
  const cells = joinColumns([
    createTextBlock(fonts, {
      text: label,
      style: secondary,
      width: CONTENT_WIDTH,
    }),
    createTextBlock(fonts, {
      text: value,
      style: { ...number, ...secondary },
      width: CONTENT_WIDTH,
    }),
  ]);
  return stackBlocks([cells, createSpacer(2)]);
}

function createBalanceBlock(
  fonts: Fonts,
  { total, paid, outstanding }: QuoteContent,
): Block {
  const figures = [
    { ...total, color: QUOTE_COLORS.text, align: 'left' },
    { ...paid, color: QUOTE_COLORS.paid, align: 'center' },
    {
      ...outstanding,
      color: outstanding.isSettled ? QUOTE_COLORS.text : QUOTE_COLORS.due,
      align: 'right',
    },
  ] as const;
  const width =
    (CONTENT_WIDTH - PANEL_PADDING) / figures.length - PANEL_PADDING;

  const figureBlocks = figures.map(({ label, value, color, align }, index) => {
    const column = {
      x: PANEL_PADDING + index * (width + PANEL_PADDING),
      width,
    };
    return stackBlocks([
      createSpacer(12),
      createTextBlock(fonts, {
        ...column,
        text: label,
        style: { ...QUOTE_TEXT.secondary, align },
      }),
      createFittedTextBlock(fonts, {
        ...column,
        text: value,
        style: { ...QUOTE_TEXT.total, color, align },
      }),
    ]);
  });
  const panel: Block = {
    height: PANEL_HEIGHT,
    elements: [
      {
        type: 'fill',
        color: QUOTE_COLORS.panel,
        radius: 8,
        x: 0,
        y: 0,
        width: CONTENT_WIDTH,
        height: PANEL_HEIGHT,
      },
    ],
  };
  return joinColumns([panel, ...figureBlocks]);
}

export function createTotalsBlock(
  content: QuoteContent,
  fonts: Fonts,
): FlowBlock {
  const adjustments = content.adjustments.map(figure =>
    createAdjustmentBlock(fonts, figure),
  );
  return {
    ...stackBlocks([
      ...adjustments,
      createSpacer(6),
      createBalanceBlock(fonts, content),
    ]),
    marginTop: 10,
  };
}

/** Slices the terms between lines, so that long terms can cross a page break. */
export function createTermsBlocks(terms: string, fonts: Fonts): FlowBlock[] {
  const box = { text: terms, style: QUOTE_TEXT.small, width: CONTENT_WIDTH };
  const textHeight = measureText(fonts, box).height;
  const sliceHeight = TERMS_LINES_PER_BLOCK * box.style.lineHeight;

  return Array.from(
    { length: Math.ceil(textHeight / sliceHeight) },
    (_value, index) => {
      const sliceOffset = index * sliceHeight;
      const height = Math.min(sliceHeight, textHeight - sliceOffset);
      return {
        height,
        marginTop: index === 0 ? 12 : 0,
        elements: [{ type: 'text', ...box, x: 0, y: 0, height, sliceOffset }],
      };
    },
  );
}
