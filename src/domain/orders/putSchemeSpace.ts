import type { OrderData, Scheme, Space } from '../records';
import { getRoomName } from '../schemes/roomName';
import { removeLinePrices } from './orderCurrency';
import { upsertById } from './orderEdits';
import { replaceSpace } from './replaceSpace';

interface SchemeSpaceInput {
  space: Space;
  /** The currency of the prices in `space`. */
  currency: string;
  roomOptions: readonly Scheme[];
  replacedSpaceId?: string;
}

function isNamedAfterOption(
  { name }: Space,
  roomOptions: readonly Scheme[],
): boolean {
  return roomOptions.some(
    ({ data }) => name === data.name || name === getRoomName(data, roomOptions),
  );
}

/** Adds a scheme's space to an order, or replaces a space with it. A name typed in the order stays. */
export function putSchemeSpace(
  order: OrderData,
  { space, currency, roomOptions, replacedSpaceId }: SchemeSpaceInput,
): OrderData {
  const previous = order.spaces.find(({ id }) => id === replacedSpaceId);
  let next = currency === order.currency ? space : removeLinePrices(space);
  if (previous) {
    const { name } = isNamedAfterOption(previous, roomOptions)
      ? next
      : previous;
    next = { ...replaceSpace({ previous, next }), name };
  }
  const spaces = upsertById(order.spaces, next);
  return {
    ...order,
    spaces,
    schemeId: spaces.find(({ schemeId }) => schemeId)?.schemeId,
  };
}
