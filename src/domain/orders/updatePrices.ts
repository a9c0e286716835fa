import Big from 'big.js';

import { createProductSnapshot } from '../layers';
import { priceOrder } from '../pricing/priceOrder';
import type { OrderData, Product, SettingsData, Space } from '../records';
import { replaceSnapshots } from './productRows';

interface CurrentPrices {
  order: OrderData;
  products: readonly Product[];
  settings: SettingsData;
}

/** Takes a new snapshot of each product of the order that is among `products`. */
function refreshProducts(
  order: OrderData,
  products: readonly Product[],
): OrderData {
  const spaces = order.spaces.map(space =>
    replaceSnapshots(space, ({ productId }) => {
      const product = products.find(({ id }) => id === productId);
      return product && createProductSnapshot(product);
    }),
  );
  return { ...order, spaces };
}

/** Gives the product's roll sizes to its rows that lack them. No price changes. */
export function fillRollSizes(order: OrderData, product: Product): OrderData {
  const { rollWidthM, rollLengthM, patternRepeatM, fixedHeight } = product.data;
  const spaces = order.spaces.map(space =>
    replaceSnapshots(space, snapshot => {
      const lacksRollSize =
        !snapshot.rollWidthM ||
        (snapshot.unit === 'roll' && !snapshot.rollLengthM);
      return snapshot.productId === product.id && lacksRollSize
        ? { ...snapshot, rollWidthM, rollLengthM, patternRepeatM, fixedHeight }
        : undefined;
    }),
  );
  return { ...order, spaces };
}

/** A charge edited on a line has an id of its own, so it stays as edited. */
function refreshCharges(space: Space, settings: SettingsData): Space {
  const curtainLines = space.curtainLines.map(line => ({
    ...line,
    charges: line.charges.map(charge => ({
      ...charge,
      ...settings.charges.find(({ id }) => id === charge.id),
    })),
  }));
  return { ...space, curtainLines };
}

/** Brings the order up to date with the current products and settings. */
export function updatePrices({
  order,
  products,
  settings,
}: CurrentPrices): OrderData {
  const { currency, taxRate, allowances } = settings;
  const spaces = refreshProducts(order, products).spaces.map(space =>
    refreshCharges(space, settings),
  );
  return { ...order, spaces, currency, taxRate, allowances };
}

function listRowAmounts(order: OrderData): string {
  return priceOrder(order)
    .spaces.flatMap(space => space.lines)
    .flatMap(line => line.rows)
    .map(row => row.amount)
    .join();
}

/** Whether `updatePrices` would change an amount or the tax rate. */
export function hasOutdatedPrices(currentPrices: CurrentPrices): boolean {
  const { order, settings } = currentPrices;
  return (
    !Big(order.taxRate).eq(settings.taxRate) ||
    listRowAmounts(order) !== listRowAmounts(updatePrices(currentPrices))
  );
}
