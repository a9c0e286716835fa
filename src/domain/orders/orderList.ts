import { sumDecimals } from '../decimal';
import { groupByKey } from '../grouping';
import type { DecimalString, Order, OrderStatus, Payment } from '../records';
import { createSearchIndex, type SearchIndex } from '../search';
import { sortByKey } from '../sorting';
import { getOrderReference } from './createOrder';
import {
  joinSpaceNames,
  summarizeOrder,
  type OrderSummary,
} from './summarizeOrder';

export interface OrderEntry {
  order: Order;
  status: OrderStatus;
  customerName: string;
}

export function createOrderIndex(
  entries: readonly OrderEntry[],
): SearchIndex<OrderEntry> {
  return createSearchIndex(entries, ({ order: { id, data }, customerName }) => [
    customerName,
    joinSpaceNames(data),
    getOrderReference({ id, createdOn: data.createdOn }),
  ]);
}

export function sortOrdersByNewest(orders: readonly Order[]): Order[] {
  return sortByKey(
    orders,
    ({ data, updatedAt }) => data.createdOn + updatedAt,
    'descending',
  );
}

/** The orders that have an amount outstanding. A draft is not yet owed. */
export function listDueOrders(
  entries: readonly { order: Order; status: OrderStatus }[],
  payments: readonly Payment[],
): OrderSummary[] {
  const paymentsByOrderId = groupByKey(
    payments,
    payment => payment.data.orderId,
  );
  return entries
    .filter(({ status }) => status !== 'draft' && status !== 'cancelled')
    .map(({ order, status }) =>
      summarizeOrder({
        ...order,
        status,
        payments: paymentsByOrderId.get(order.id) ?? [],
      }),
    )
    .filter(({ balance }) => balance.state === 'due');
}

/** Amounts in different currencies are never added together. */
export function sumOutstandingByCurrency(
  summaries: readonly OrderSummary[],
): { currency: string; amount: DecimalString }[] {
  return [...groupByKey(summaries, ({ data }) => data.currency)].map(
    ([currency, group]) => ({
      currency,
      amount: sumDecimals(
        group.map(({ balance }) => balance.outstanding),
      ).toFixed(),
    }),
  );
}
