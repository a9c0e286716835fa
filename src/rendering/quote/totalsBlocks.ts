import type { Fonts } from '../text/loadFonts';
import { measureText } from '../text/paragraph';
import {
  createFillBlock,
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
const PANEL_RADIUS = 8;
const TERMS_LINES_PER_BLOCK = 4;

function createAdjustmentBlock(
  fonts: Fonts,
  { label, value }: QuoteFigure,
): Block {
  const { secondary, number } = QUOTE_TEXT;
  const cells = joinColumns([
    createTextBlock(fonts, { text: label, style: secondary }),
    createTextBlock(fonts, { text: value, style: { ...number, ...secondary } }),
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
  const panel = createFillBlock(QUOTE_COLORS.panel, PANEL_HEIGHT, PANEL_RADIUS);
  return joinColumns([panel, ...figureBlocks]);
}

/** Slices the terms between lines, so that long terms can cross a page break. */
function createTermsBlocks(terms: string, fonts: Fonts): Block[] {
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
        elements: [{ type: 'text', ...box, x: 0, y: 0, height, sliceOffset }],
      };
    },
  );
}

/** The totals and terms. The start of the terms shares the totals' block, and so their page. */
export function createClosingBlocks(
  content: QuoteContent,
  fonts: Fonts,
): FlowBlock[] {
  const [firstTerms, ...otherTerms] = content.terms
    ? createTermsBlocks(content.terms, fonts)
    : [];
  const totals = stackBlocks([
    ...content.adjustments.map(figure => createAdjustmentBlock(fonts, figure)),
    createSpacer(6),
    createBalanceBlock(fonts, content),
    ...(firstTerms ? [createSpacer(12), firstTerms] : []),
  ]);
  return [{ ...totals, marginTop: 10 }, ...otherTerms];
}
