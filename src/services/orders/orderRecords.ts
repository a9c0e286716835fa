import type { OrderStatus } from '../../domain/records';
import type { RecordStore } from '../storage/RecordStore';

/** A draft has no status record. */
export function getOrderStatus(
  recordStore: RecordStore,
  orderId: string,
): OrderStatus {
  return recordStore.getRecord('orderStatus', orderId)?.data.status ?? 'draft';
}

/**
 * Only an unpaid draft can be deleted. If another device confirmed it or recorded a payment
 * meanwhile, the order is restored, because no screen could show that payment otherwise.
 */
export async function restoreOrdersInUse(
  recordStore: RecordStore,
): Promise<void> {
  const ordersInUse = recordStore
    .getDeletedRecords('order')
    .filter(
      ({ id }) =>
        recordStore.getChildRecords('payment', id).length > 0 ||
        !['draft', 'cancelled'].includes(getOrderStatus(recordStore, id)),
    );
  for (const { id } of ordersInUse) {
    await recordStore.restoreRecord('order', id);
  }
}
