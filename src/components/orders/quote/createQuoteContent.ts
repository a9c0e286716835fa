import Big from 'big.js';
import type { TFunction } from 'i18next';

import { formatFullDate } from '../../../domain/dates';
import { convertToPercent } from '../../../domain/decimal';
import { getMinorUnitDigits } from '../../../domain/money';
import type { OrderSummary } from '../../../domain/orders/summarizeOrder';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import type {
  PricedLine,
  PricedSpace,
} from '../../../domain/pricing/priceOrder';
import type {
  DecimalString,
  SettingsData,
  Space,
} from '../../../domain/records';
import { joinTextParts } from '../../../domain/text';
import type { Formatter } from '../../../hooks/useFormat';
import type {
  QuoteContent,
  QuoteFigure,
  QuoteRow,
  QuoteRowGroup,
  QuoteSpace,
} from '../../../rendering/quote/quoteContent';
import { getBalanceFigures } from '../balanceFigures';
import { createRowText } from '../useRowText';

interface QuoteSource {
  summary: OrderSummary;
  customerName: string;
  settings: SettingsData;
  t: TFunction;
  format: Formatter;
}

/** Formats a priced order for print. It calculates nothing. */
export function createQuoteContent({
  summary,
  customerName,
  settings,
  t,
  format,
}: QuoteSource): QuoteContent {
  const { data, priced, status, reference } = summary;
  const rowText = createRowText(t, format);
  const spaces = priced.spaces.filter(({ lines }) => lines.length > 0);

  function formatAmount(amount: DecimalString | null): string {
    return amount
      ? format.formatNumber(amount, getMinorUnitDigits(data.currency))
      : t('orders.noAmount');
  }

  function createRow(row: PricedRow): QuoteRow {
    return {
      item:
        row.role === 'main' && row.name ? row.name : rowText.getRowTitle(row),
      model: row.product?.model ?? '',
      quantity: rowText.formatQuantity(row) || t('orders.noAmount'),
      price: formatAmount(row.unitPrice),
      amount: formatAmount(row.amount),
    };
  }

  function createLineGroup(pricedLine: PricedLine): QuoteRowGroup {
    const { kind, line, rows } = pricedLine;
    const style =
      kind === 'curtain' ? t(`pricing.styleInSentence.${line.style}`) : null;
    return {
      heading: joinTextParts([
        line.name,
        style,
        rowText.formatLineSize(pricedLine),
      ]),
      note: line.note,
      rows: rows.map(createRow),
    };
  }

  /** The default name of a design is a prompt for the user, so the client does not see it. */
  function getSpaceHeading({ name }: Space, index: number): string {
    return name === t('design.defaultName')
      ? t('quote.unnamedRoom', { count: spaces.length, number: index + 1 })
      : name;
  }

  function createSpace(
    { space, lines }: PricedSpace,
    index: number,
  ): QuoteSpace {
    const { imageKey, imageCropTop } = space;
    const name = getSpaceHeading(space, index);
    const groups = lines
      .filter(({ kind }) => kind !== 'item')
      .map(createLineGroup);
    const itemRows = lines
      .filter(({ kind }) => kind === 'item')
      .map(({ line, rows }) => ({ ...createRow(rows[0]), note: line.note }));
    if (itemRows.length > 0) {
      groups.push({
        heading: groups.length > 0 ? t('quote.otherItems') : null,
        rows: itemRows,
      });
    }
    return {
      name,
      continuedName: t('quote.continued', { name }),
      imageKey,
      imageCropTop,
      groups,
    };
  }

  function listAdjustments(): QuoteFigure[] {
    const figures: QuoteFigure[] = [];
    if (Big(priced.discount).gt(0)) {
      figures.push({
        label: t('orders.totals.discount'),
        value: t('orders.totals.deduction', {
          amount: formatAmount(priced.discount),
        }),
      });
    }
    if (Big(data.taxRate).gt(0)) {
      const rate = format.formatNumber(convertToPercent(data.taxRate));
      figures.push({
        label: t('orders.totals.tax', { rate }),
        value: formatAmount(priced.tax),
      });
    }
    const subtotal = {
      label: t('orders.totals.subtotal'),
      value: formatAmount(priced.subtotal),
    };
    return figures.length > 0 ? [subtotal, ...figures] : [];
  }

  function getNotice(): string | null {
    if (status === 'cancelled') {
      return t('orders.status.cancelled');
    }
    return priced.incompleteLines.length > 0 ? t('quote.incomplete') : null;
  }

  return {
    businessName: settings.businessName,
    logoKey: settings.logoKey,
    contact: settings.contact,
    title: t('quote.reference', { reference }),
    customerName,
    date: formatFullDate(data.createdOn),
    notice: getNotice(),
    columnLabels: t('quote.column', { returnObjects: true }),
    spaces: spaces.map(createSpace),
    adjustments: listAdjustments(),
    ...getBalanceFigures(summary, t, format),
    terms: settings.terms,
    formatPageNumber: (pageNumber, pageCount) =>
      t('quote.page', { pageNumber, pageCount }),
  };
}
