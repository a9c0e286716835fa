import { priceOrder, type PricedOrder } from '../pricing/priceOrder';
import type { OrderData, OrderStatus, Payment } from '../records';
import { calculateBalance, type Balance } from './balance';
import { getOrderReference } from './createOrder';

interface OrderRecords {
  id: string;
  data: OrderData;
  /** Absent for a draft, which has no status record. */
  status?: OrderStatus;
  payments: readonly Payment[];
}

/** An order with everything that is derived from its records. */
export interface OrderSummary extends Required<OrderRecords> {
  reference: string;
  priced: PricedOrder;
  balance: Balance;
}

export function summarizeOrder({
  id,
  data,
  status = 'draft',
  payments,
}: OrderRecords): OrderSummary {
  const priced = priceOrder(data);
  const balance = calculateBalance({
    total: priced.total,
    payments: payments.map(payment => payment.data),
    status,
    currency: data.currency,
  });
  const reference = getOrderReference({ id, createdOn: data.createdOn });
  return { id, data, status, payments, reference, priced, balance };
}

export function joinSpaceNames(order: OrderData): string {
  return order.spaces.map(space => space.name).join(', ');
}
