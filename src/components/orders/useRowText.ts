import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PricedRow } from '../../domain/pricing/pricedRow';
import type { TaggedLine } from '../../domain/pricing/priceOrder';
import { joinTextParts } from '../../domain/text';
import { useFormat, type Formatter } from '../../hooks/useFormat';

export interface RowText {
  /** "Main · Oatmeal linen" */
  getRowTitle: (row: PricedRow) => string;
  /** "16.4 m", or "" for a row that has no quantity. */
  formatQuantity: (row: Pick<PricedRow, 'quantity' | 'unit'>) => string;
  /** "16.4 m · 6 widths of 2.72 m", or why the row has no amount. `currency` defaults to the account's. */
  describeRow: (row: PricedRow, currency?: string) => string;
  /** "3.30 × 2.42 m", or null for a line that has no sizes. */
  formatLineSize: (line: TaggedLine) => string | null;
}

export function createRowText(t: TFunction, format: Formatter): RowText {
  function getRowTitle({ role, name }: PricedRow): string {
    return role === 'wall' || role === 'item' || role === 'charge'
      ? name ?? t('pricing.noWallProduct')
      : joinTextParts([t(`pricing.role.${role}`), name]);
  }

  function formatQuantity({
    quantity,
    unit,
  }: Pick<PricedRow, 'quantity' | 'unit'>): string {
    return quantity
      ? t(`pricing.quantity.${unit}`, {
          count: Number(quantity),
          quantity: format.formatNumber(
            quantity,
            unit === 'm' || unit === 'm2' ? 1 : 0,
          ),
        })
      : '';
  }

  function describeRow(row: PricedRow, currency?: string): string {
    const { blocker, working, unitPrice } = row;
    const quantity = formatQuantity(row);
    if (blocker || !unitPrice) {
      return t(`pricing.blocker.${blocker ?? 'missingPrice'}`, { quantity });
    }
    if (row.isQuantityEdited) {
      // The calculated quantity stays visible, because a later change of size can overtake the edit.
      const calculated = formatQuantity({
        ...row,
        quantity: row.calculatedQuantity,
      });
      return calculated
        ? t('pricing.working.editedFrom', { quantity, calculated })
        : t('pricing.working.edited', { quantity });
    }

    switch (working?.method) {
      case 'panels':
        return t('pricing.working.panels', {
          quantity,
          count: working.panelCount,
          length: format.formatMetres(working.cutLengthM),
        });
      case 'fixedHeight':
        return t('pricing.working.fixedHeight', { quantity });
      case 'strips':
        return t('pricing.working.strips', {
          quantity,
          count: working.stripCount,
          stripsPerRoll: working.stripsPerRoll,
        });
      case 'wallCloth':
        return row.unit === 'm2'
          ? t('pricing.working.wallClothArea', {
              quantity,
              length: format.formatMetres(working.clothLengthM),
            })
          : t('pricing.working.wallCloth', { quantity });
      case undefined:
        return t('pricing.working.atPrice', {
          quantity,
          price: format.formatMoney(unitPrice, currency),
        });
    }
  }

  function formatLineSize({ kind, line }: TaggedLine): string | null {
    if (kind === 'item') {
      return null;
    }
    const [widthM, heightM] =
      kind === 'curtain'
        ? [line.widthM, line.dropM]
        : [line.wallWidthM, line.wallHeightM];
    if (!widthM || !heightM) {
      return null;
    }
    const value = t('pricing.size', {
      width: format.formatNumber(widthM, 2),
      height: format.formatNumber(heightM, 2),
    });
    return line.isSizeEstimated ? t('pricing.approximate', { value }) : value;
  }

  return { getRowTitle, formatQuantity, describeRow, formatLineSize };
}

/** Formats the rows of an estimate, an order or a quote. */
export function useRowText(): RowText {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => createRowText(t, format), [t, format]);
}
