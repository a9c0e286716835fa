import type { Order, OrderStatus, Space } from '../records';
import { isFinalStatus } from './orderStatus';

/** An existing order that a scheme can go into. */
export interface OrderDestination {
  order: Order;
  /** Set when the order already has the scheme's room. */
  replacedSpace?: Space;
}

/**
 * An open order that already has the room is offered only for replacement, so that the room is
 * not billed twice. Otherwise every draft is offered.
 */
export function listOrderDestinations({
  orders,
  roomSchemeIds,
}: {
  orders: readonly { order: Order; status: OrderStatus }[];
  roomSchemeIds: readonly string[];
}): OrderDestination[] {
  const replacements = orders
    .filter(({ status }) => !isFinalStatus(status))
    .flatMap(({ order }) =>
      order.data.spaces
        .filter(({ schemeId }) => schemeId && roomSchemeIds.includes(schemeId))
        .map(replacedSpace => ({ order, replacedSpace })),
    );
  const drafts = orders
    .filter(({ status }) => status === 'draft')
    .map(({ order }) => ({ order }));
  return replacements.length > 0 ? replacements : drafts;
}
