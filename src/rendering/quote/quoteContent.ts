import type { SkImage } from '@shopify/react-native-skia';

import type { MediaKey } from '../../domain/records';
import type { Fonts } from '../text/loadFonts';

export interface QuoteRow {
  item: string;
  model: string;
  quantity: string;
  price: string;
  amount: string;
  note?: string | null;
}

/** The rows of one order line, or of all the items of a space. */
export interface QuoteRowGroup {
  heading: string | null;
  note?: string | null;
  rows: QuoteRow[];
}

export interface QuoteSpace {
  name: string;
  /** The title on each further page that the space reaches. */
  continuedName: string;
  imageKey?: MediaKey | null;
  imageCropTop?: number | null;
  groups: QuoteRowGroup[];
}

export interface QuoteFigure {
  label: string;
  value: string;
}

/** Everything that a quote prints, already translated and formatted. */
export interface QuoteContent {
  businessName: string;
  logoKey?: MediaKey | null;
  contact?: string | null;
  title: string;
  customerName: string;
  date: string;
  /** Shown under the date, such as "Cancelled". */
  notice: string | null;
  columnLabels: QuoteRow;
  spaces: QuoteSpace[];
  /** Subtotal, discount and tax, where they apply. */
  adjustments: QuoteFigure[];
  total: QuoteFigure;
  paid: QuoteFigure;
  outstanding: QuoteFigure & { isSettled: boolean };
  terms?: string | null;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

export interface QuoteAssets {
  fonts: Fonts;
  /** An image that is not on this device is absent, and the quote closes the gap. */
  images: ReadonlyMap<MediaKey, SkImage>;
}
