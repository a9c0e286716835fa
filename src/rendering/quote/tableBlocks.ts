import type { Fonts } from '../text/loadFonts';
import type { TextStyle } from '../text/paragraph';
import {
  createFillBlock,
  createFittedTextBlock,
  createSpacer,
  createTextBlock,
  joinColumns,
  measureLineWidth,
  stackBlocks,
  type Block,
} from './blocks';
import type { FlowBlock } from './paginate';
import type {
  QuoteContent,
  QuoteRow,
  QuoteRowGroup,
  QuoteSpace,
} from './quoteContent';
import { CONTENT_WIDTH, QUOTE_COLORS, QUOTE_TEXT } from './quoteStyle';

type ColumnName = Exclude<keyof QuoteRow, 'note'>;
type Columns = Record<ColumnName, { x: number; width: number }>;

const NUMBER_COLUMNS = ['quantity', 'price', 'amount'] as const;
const COLUMN_GAP = 14;
const MAX_COLUMN_WIDTHS = { model: 72, quantity: 64, price: 76, amount: 92 };
const ROW_PADDING = 4.5;
const HEADING_MARGIN_TOP = 7;
const RULE = createFillBlock(QUOTE_COLORS.rule, 1);

/** Sizes the columns from right to left to fit their cells. The item column takes the rest. */
export function measureColumns(content: QuoteContent, fonts: Fonts): Columns {
  const groups = content.spaces.flatMap(space => space.groups);
  const rows = [content.columnLabels, ...groups.flatMap(group => group.rows)];

  function measureColumn(
    name: keyof typeof MAX_COLUMN_WIDTHS,
    style: TextStyle,
    right: number,
  ): Columns[ColumnName] {
    const cells = [...new Set(rows.map(row => row[name]))];
    const cellWidths = cells.map(cell => measureLineWidth(fonts, cell, style));
    const width = Math.min(Math.max(...cellWidths), MAX_COLUMN_WIDTHS[name]);
    return { x: right - width, width };
  }

  const amount = measureColumn('amount', QUOTE_TEXT.number, CONTENT_WIDTH);
  const price = measureColumn(
    'price',
    QUOTE_TEXT.number,
    amount.x - COLUMN_GAP,
  );
  const quantity = measureColumn(
    'quantity',
    QUOTE_TEXT.number,
    price.x - COLUMN_GAP,
  );
  const model = measureColumn(
    'model',
    QUOTE_TEXT.label,
    quantity.x - COLUMN_GAP,
  );
  return {
    item: { x: 0, width: model.x - COLUMN_GAP },
    model,
    quantity,
    price,
    amount,
  };
}

function createRowBlock(
  fonts: Fonts,
  columns: Columns,
  row: QuoteRow,
  style: TextStyle,
): Block {
  const cells = joinColumns([
    createTextBlock(fonts, { ...columns.item, text: row.item, style }),
    createTextBlock(fonts, {
      ...columns.model,
      text: row.model,
      style: { ...QUOTE_TEXT.label, maxLines: 6 },
    }),
    ...NUMBER_COLUMNS.map(name =>
      createFittedTextBlock(fonts, {
        ...columns[name],
        text: row[name],
        style: { ...QUOTE_TEXT.number, ...style },
      }),
    ),
  ]);
  const note = createTextBlock(fonts, {
    text: row.note,
    style: QUOTE_TEXT.small,
  });
  return stackBlocks([
    createSpacer(ROW_PADDING),
    cells,
    note,
    createSpacer(ROW_PADDING),
    RULE,
  ]);
}

/** One block per row. The heading belongs to the first, so that it never ends a page. */
function createGroupBlocks(
  fonts: Fonts,
  columns: Columns,
  { heading, note, rows }: QuoteRowGroup,
): Block[] {
  const [firstRow = createSpacer(0), ...otherRows] = rows.map(row =>
    createRowBlock(fonts, columns, row, QUOTE_TEXT.body),
  );
  const firstBlock = stackBlocks([
    createSpacer(heading ? HEADING_MARGIN_TOP : 0),
    createTextBlock(fonts, { text: heading, style: QUOTE_TEXT.heading }),
    createTextBlock(fonts, { text: note, style: QUOTE_TEXT.small }),
    firstRow,
  ]);
  return [firstBlock, ...otherRows];
}

/** The title, column labels and rows of one space. */
export function createTableBlocks({
  space,
  columnLabels,
  columns,
  fonts,
}: {
  space: QuoteSpace;
  columnLabels: QuoteRow;
  columns: Columns;
  fonts: Fonts;
}): FlowBlock[] {
  const labels = createRowBlock(fonts, columns, columnLabels, QUOTE_TEXT.label);
  const createTableHeader = (text: string): Block =>
    stackBlocks([
      createTextBlock(fonts, { text, style: QUOTE_TEXT.spaceName }),
      labels,
    ]);
  const continuationHeader = createTableHeader(space.continuedName);

  const rowBlocks = space.groups.flatMap(group =>
    createGroupBlocks(fonts, columns, group),
  );
  return rowBlocks.map((block, index) =>
    index === 0
      ? stackBlocks([createTableHeader(space.name), block])
      : { ...block, continuationHeader },
  );
}
