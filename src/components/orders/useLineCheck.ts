import { useTranslation } from 'react-i18next';

import type { PricedLine, PricedOrder } from '../../domain/pricing/priceOrder';
import type { Order } from '../../domain/records';
import { useDialog, useToast } from '../design-system';
import { useRowText } from './useRowText';

const MAX_LISTED_LINE_COUNT = 5;

/**
 * Returns the check that precedes confirming an order or sharing its quote. It resolves true when
 * the order has a line and every line is complete; otherwise it offers to show the lines.
 */
export function useLineCheck(
  order: Order,
  onShowLines: () => void,
): (priced: PricedOrder) => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog, confirmAction } = useDialog();
  const { showToast } = useToast();
  const { describeRow } = useRowText();

  function describeLine({ line, rows }: PricedLine): string {
    const blockedRow = rows.find(row => row.blocker);
    const reason = blockedRow
      ? describeRow(blockedRow)
      : t('orders.incomplete.estimated');
    return t('orders.incomplete.entry', { name: line.name, reason });
  }

  return async ({ spaces, incompleteLines }) => {
    // A charge or part that this version does not know would be missing from the total.
    if (order.isReadOnly) {
      showToast({ message: t('common.readOnly'), isError: true });
      return false;
    }
    if (spaces.every(({ lines }) => lines.length === 0)) {
      await showDialog({
        title: t('orders.incomplete.noLinesTitle'),
        message: t('orders.incomplete.noLinesMessage'),
        actions: [{ id: 'dismiss', label: t('orders.incomplete.dismiss') }],
      });
      return false;
    }
    if (incompleteLines.length === 0) {
      return true;
    }

    const shouldShowLines = await confirmAction({
      title: t('orders.incomplete.title', { count: incompleteLines.length }),
      message: incompleteLines
        .slice(0, MAX_LISTED_LINE_COUNT)
        .map(describeLine)
        .join('\n'),
      confirmLabel: t('orders.incomplete.show'),
    });
    if (shouldShowLines) {
      onShowLines();
    }
    return false;
  };
}
