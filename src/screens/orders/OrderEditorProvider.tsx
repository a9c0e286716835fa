import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetHost } from '../../components/design-system';
import { useLineCheck } from '../../components/orders/useLineCheck';
import { useOrderSummary } from '../../components/orders/useOrderSummary';
import { isFinalStatus } from '../../domain/orders/orderStatus';
import type { DecimalString, Order } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { OrderEditorContext, type OrderEditor } from './OrderEditorContext';
import type { OrderSheet } from './orderSheet';
import { ActiveSheet } from './sheets/ActiveSheet';
import { useOrderEdits } from './useOrderEdits';
import { useOrderScroll } from './useOrderScroll';

/** Holds the order editor's state and shows its open sheet. */
export function OrderEditorProvider({
  order,
  children,
}: {
  order: Order;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const scroll = useOrderScroll();
  const isStatusUnknown =
    useRecord('orderStatus', order.id)?.isReadOnly ?? false;
  // A closed sheet stays rendered, so that it can animate out.
  const [sheet, setSheet] = useState<OrderSheet | null>(null);
  const [closedSheet, setClosedSheet] = useState<OrderSheet | null>(null);
  const { data, ...edits } = useOrderEdits(order, showPayments);
  const summary = useOrderSummary({ id: order.id, data });
  const checkLines = useLineCheck(order, () =>
    scroll.scrollToTarget('incompleteLine'),
  );

  function closeSheet(): void {
    setClosedSheet(sheet);
  }

  function showPayments(): void {
    closeSheet();
    scroll.scrollToTarget('payments');
  }

  function formatAmount(
    amount: DecimalString | null,
    isApproximate = false,
  ): string {
    if (!amount || (isApproximate && Number(amount) === 0)) {
      return t('orders.noAmount');
    }
    const value = formatMoney(amount, data.currency);
    return isApproximate ? t('pricing.approximate', { value }) : value;
  }

  const editor: OrderEditor = {
    ...edits,
    summary,
    isReadOnly:
      isFinalStatus(summary.status) || order.isReadOnly || isStatusUnknown,
    scroll,
    formatAmount,
    openSheet: setSheet,
    checkOrder: async () =>
      (await edits.commitPreview()) && checkLines(summary.priced),
  };

  return (
    <OrderEditorContext value={editor}>
      <SheetHost>
        {children}
        {sheet && (
          <ActiveSheet
            sheet={sheet}
            visibility={{
              isVisible: sheet !== closedSheet,
              onClose: closeSheet,
            }}
          />
        )}
      </SheetHost>
    </OrderEditorContext>
  );
}
