import type { Customer } from '../../domain/records';
import type { RecordStore } from '../storage/RecordStore';

/** A deleted customer is returned only while they have an order, and then counts as archived. */
export function findCustomer(
  recordStore: RecordStore,
  customerId: string | null | undefined,
): Customer | undefined {
  const customer = recordStore.getRecord('customer', customerId ?? '');
  const isHidden =
    customer?.deleted &&
    recordStore.getChildRecords('order', customer.id).length === 0;
  return isHidden ? undefined : customer;
}
