import Papa from 'papaparse';
import { normalizePrice } from './cellValues';
import { matchColumns } from './vocabulary';

export const MAX_ROW_COUNT = 20_000;
export const MAX_FILE_SIZE_MB = 10;

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is one of this many first rows; the rows above it are titles. */
const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 500;

export interface PriceListRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface PriceList {
  /** One for each column; empty strings when the file has no header. */
  headers: string[];
  rows: PriceListRow[];
}

export interface PriceListFailure {
  status:
    | 'tooLarge'
    | 'notUtf8'
    | 'empty'
    | 'tooManyRows'
    | 'tooManyColumns'
    | 'unmatchedQuote';
  rowNumber?: number;
}

export type PriceListResult =
  | { status: 'parsed'; priceList: PriceList }
  | PriceListFailure;

function findIndexOfMaximum(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

function countKnownHeaders(cells: readonly string[]): number {
  const headers = cells.slice(0, MAX_COLUMN_COUNT).map(cell => cell.trim());
  return Object.keys(matchColumns(headers)).length;
}

/**
 * Returns the delimiter that reveals the most known headers, or "" to let Papa Parse guess.
 * Its guess counts fields, which a title row and decimal commas mislead.
 */
function selectDelimiter(text: string): string {
  const headerCounts = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return Math.max(...data.map(countKnownHeaders));
  });
  return Math.max(...headerCounts) > 1
    ? DELIMITERS[findIndexOfMaximum(headerCounts)]
    : '';
}

function splitHeader(rows: PriceListRow[]): PriceList {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerCounts = firstRows.map(row => countKnownHeaders(row.cells));
  const hasKnownHeader = Math.max(...headerCounts) > 1;
  // Without known headers, the table starts at the first row that fills more cells than a title.
  const startIndex = hasKnownHeader
    ? findIndexOfMaximum(headerCounts)
    : Math.max(
        0,
        firstRows.findIndex(row => row.cells.filter(Boolean).length > 1),
      );
  const { cells } = rows[startIndex];
  const hasNumber = cells.some(cell => Number(normalizePrice(cell, '.')) > 0);
  return hasKnownHeader || !hasNumber
    ? { headers: cells, rows: rows.slice(startIndex + 1) }
    : { headers: cells.map(() => ''), rows: rows.slice(startIndex) };
}

/** Splits CSV text into a header and its non-empty rows. */
export function parsePriceList(text: string): PriceListResult {
  const rows: PriceListRow[] = [];
  let rowNumber = 0;
  let failure: PriceListFailure | undefined;
  // Papa Parse accepts one kind of line ending in a file.
  const normalizedText = text.replace(/\r\n?/g, '\n').trimEnd();

  Papa.parse<string[]>(normalizedText, {
    delimiter: selectDelimiter(normalizedText),
    step: ({ data, errors }, parser) => {
      rowNumber++;
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells });
      }
      if (errors.some(error => error.type === 'Quotes')) {
        failure = { status: 'unmatchedQuote', rowNumber };
      } else if (cells.length > MAX_COLUMN_COUNT) {
        failure = { status: 'tooManyColumns', rowNumber };
      } else if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        failure = { status: 'tooManyRows' };
      }
      if (failure) {
        parser.abort();
      }
    },
  });

  if (failure || rows.length === 0) {
    return failure ?? { status: 'empty' };
  }
  const priceList = splitHeader(rows);
  if (priceList.rows.length > MAX_ROW_COUNT) {
    return { status: 'tooManyRows' };
  }
  return priceList.rows.length > 0
    ? { status: 'parsed', priceList }
    : { status: 'empty' };
}
