import isDeepEqual from 'fast-deep-equal';
import { isTotalChangeAllowed } from '../../domain/orders/balance';
import {
  fillComputedFields,
  type OrderEdit,
} from '../../domain/orders/orderEdits';
import {
  isFinalStatus,
  type FinalStatus,
} from '../../domain/orders/orderStatus';
import {
  summarizeOrder,
  type OrderSummary,
} from '../../domain/orders/summarizeOrder';
import { priceOrder } from '../../domain/pricing/priceOrder';
import type { DecimalString, OrderData } from '../../domain/records';
import { countJsonBytes, MAX_RECORD_BYTES } from '../../domain/recordSize';
import type { RecordStore } from '../storage/RecordStore';
import { getOrderStatus } from './orderRecords';

export type OrderEditRefusal =
  | { reason: FinalStatus | 'tooLarge' }
  | {
      reason: 'belowPaid';
      paid: DecimalString;
      total: DecimalString;
      currency: string;
    };

function findRefusal(
  { status, priced, balance: { paid } }: OrderSummary,
  editedData: OrderData,
): OrderEditRefusal | null {
  // A sync can close the order while one of its sheets is open.
  if (isFinalStatus(status)) {
    return { reason: status };
  }
  if (countJsonBytes(editedData) > MAX_RECORD_BYTES) {
    return { reason: 'tooLarge' };
  }
  const { total } = priceOrder(editedData);
  return isTotalChangeAllowed({
    previousTotal: priced.total,
    nextTotal: total,
    paid,
  })
    ? null
    : { reason: 'belowPaid', paid, total, currency: editedData.currency };
}

/** Applies `edit` to the stored order. Resolves null, or the reason why nothing was saved. */
export async function saveOrderEdit(
  recordStore: RecordStore,
  orderId: string,
  edit: OrderEdit,
): Promise<OrderEditRefusal | null> {
  let refusal: OrderEditRefusal | null = null;
  await recordStore.editRecord('order', orderId, ({ data }) => {
    const editedData = fillComputedFields(edit(data));
    if (isDeepEqual(data, editedData)) {
      return null;
    }
    const summary = summarizeOrder({
      id: orderId,
      data,
      status: getOrderStatus(recordStore, orderId),
      payments: recordStore.getChildRecords('payment', orderId),
    });
    refusal = findRefusal(summary, editedData);
    return refusal ? null : editedData;
  });
  return refusal;
}
