import { createContext, useContext } from 'react';

import type { OrderSummary } from '../../domain/orders/summarizeOrder';
import type { DecimalString } from '../../domain/records';
import type { OrderSheet } from './orderSheet';
import type { OrderEdits } from './useOrderEdits';
import type { OrderScroll } from './useOrderScroll';

export interface OrderEditor extends Omit<OrderEdits, 'data'> {
  /** Includes the size that is being typed. */
  summary: OrderSummary;
  isReadOnly: boolean;
  scroll: OrderScroll;
  /** Formats in the order's currency. A blocked amount shows as a dash. */
  formatAmount: (
    amount: DecimalString | null,
    isApproximate?: boolean,
  ) => string;
  openSheet: (sheet: OrderSheet) => void;
  /** Saves the size that is being typed, then resolves whether the order can be confirmed or shared. */
  checkOrder: () => Promise<boolean>;
}

export const OrderEditorContext = createContext<OrderEditor | null>(null);

export function useOrderEditor(): OrderEditor {
  const editor = useContext(OrderEditorContext);
  if (!editor) {
    throw new Error('useOrderEditor requires an OrderEditorProvider ancestor');
  }
  return editor;
}
