import type { Customer } from '../domain/records';
import { useChildRecords } from './useChildRecords';
import { useRecord } from './useRecord';

/** A deleted customer is returned only while they have an order, and then counts as archived. */
export function useCustomer(
  customerId: string | null | undefined,
): Customer | undefined {
  const customer = useRecord('customer', customerId);
  const orders = useChildRecords('order', customerId ?? '');
  return customer?.deleted && orders.length === 0 ? undefined : customer;
}
