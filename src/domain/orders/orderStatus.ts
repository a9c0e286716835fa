import type { OrderStatus } from '../records';

/** The statuses that an order passes through, in order. */
export const STATUS_SEQUENCE = [
  'draft',
  'confirmed',
  'inProduction',
  'installed',
  'closed',
] as const;

const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  draft: ['confirmed', 'cancelled'],
  confirmed: ['inProduction', 'cancelled'],
  inProduction: ['installed', 'cancelled'],
  installed: ['closed', 'cancelled'],
  closed: [],
  cancelled: [],
};

export function canMoveStatus(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** A closed or cancelled order is read-only apart from its payments. */
export function isFinalStatus(status: OrderStatus): boolean {
  return status === 'closed' || status === 'cancelled';
}
