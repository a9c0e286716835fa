import { useMemo } from 'react';

import {
  sortOrdersByNewest,
  type OrderEntry,
} from '../../domain/orders/orderList';
import { useDeletedRecords } from '../../hooks/useDeletedRecords';
import { useRecords } from '../../hooks/useRecords';

/** Every order, newest first. An order that synced before its customer is omitted. */
export function useOrderEntries(): OrderEntry[] {
  const orders = useRecords('order');
  const statuses = useRecords('orderStatus');
  const customers = useRecords('customer');
  const deletedCustomers = useDeletedRecords('customer');

  return useMemo(() => {
    const statusByOrderId = new Map(
      statuses.map(({ id, data }) => [id, data.status]),
    );
    const nameByCustomerId = new Map(
      [...customers, ...deletedCustomers].map(({ id, data }) => [
        id,
        data.name,
      ]),
    );
    return sortOrdersByNewest(orders).flatMap(order => {
      const customerName = nameByCustomerId.get(order.data.customerId);
      const status = statusByOrderId.get(order.id) ?? 'draft';
      return customerName ? [{ order, status, customerName }] : [];
    });
  }, [orders, statuses, customers, deletedCustomers]);
}
