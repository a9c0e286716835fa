import type { SpaceLines } from '../pricing/priceOrder';
import type { ProductSnapshot } from '../records';
import { replaceSnapshots } from './productRows';

// Products and charges are priced in the account's current currency. An order that was made in
// another currency takes products without their prices, so that its total never mixes two.

export function removeProductPrice(product: ProductSnapshot): ProductSnapshot {
  return { ...product, price: null };
}

/** Removes the price of every product, and every charge. */
export function removeLinePrices<Lines extends SpaceLines>(
  lines: Lines,
): Lines {
  const curtainLines = lines.curtainLines.map(line => ({
    ...line,
    charges: [],
  }));
  return replaceSnapshots({ ...lines, curtainLines }, removeProductPrice);
}
