import type { OrderStatus } from '../records';

export type TargetStatus = Exclude<OrderStatus, 'draft'>;
export type FinalStatus = 'closed' | 'cancelled';

/** The statuses that an order passes through, in order. */
export const STATUS_SEQUENCE = [
  'draft',
  'confirmed',
  'inProduction',
  'installed',
  'closed',
] as const;

/** The forward move comes first. */
export const NEXT_STATUSES: Record<OrderStatus, readonly TargetStatus[]> = {
  draft: ['confirmed', 'cancelled'],
  confirmed: ['inProduction', 'cancelled'],
  inProduction: ['installed', 'cancelled'],
  installed: ['closed', 'cancelled'],
  closed: [],
  cancelled: [],
};

export function canMoveStatus(from: OrderStatus, to: TargetStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** A closed or cancelled order is read-only apart from its payments. */
export function isFinalStatus(status: OrderStatus): status is FinalStatus {
  return status === 'closed' || status === 'cancelled';
}
