import { v4 as createUuid } from 'uuid';

import {
  createCurtainLine,
  createCurtainPart,
  createItemLine,
  createWallLine,
} from '../../domain/orders/createLines';
import { createOrder, createSpace } from '../../domain/orders/createOrder';
import type {
  CurtainLine,
  CurtainPart,
  ItemLine,
  OrderData,
  PaymentData,
  Space,
  WallLine,
} from '../../domain/records';
import { buildSettings } from './settings';

/** Builds a main part whose price comes from `product`. */
export function buildCurtainPart(
  overrides: Partial<CurtainPart> = {},
): CurtainPart {
  return { ...createCurtainPart('main', overrides.product), ...overrides };
}

/** Builds a measured 3 x 2.7 m curtain at fullness 2. */
export function buildCurtainLine(
  overrides: Partial<CurtainLine> = {},
): CurtainLine {
  return {
    ...createCurtainLine('Picture window', buildSettings()),
    widthM: '3',
    dropM: '2.7',
    ...overrides,
  };
}

/** Builds a measured 4 x 2.6 m wall whose price comes from `product`. */
export function buildWallLine(overrides: Partial<WallLine> = {}): WallLine {
  return {
    ...createWallLine('Sofa wall', overrides.product),
    wallWidthM: '4',
    wallHeightM: '2.6',
    ...overrides,
  };
}

export function buildItemLine(overrides: Partial<ItemLine> = {}): ItemLine {
  return {
    ...createItemLine('Cushion'),
    quantity: '1',
    unitPrice: '100',
    ...overrides,
  };
}

export function buildSpace(overrides: Partial<Space> = {}): Space {
  return { ...createSpace('Living room'), ...overrides };
}

export function buildOrderData(overrides: Partial<OrderData> = {}): OrderData {
  return {
    ...createOrder({
      customerId: createUuid(),
      space: buildSpace({ itemLines: [buildItemLine()] }),
      settings: buildSettings(),
      createdOn: '2027-01-09',
    }),
    ...overrides,
  };
}

export function buildPaymentData(
  overrides: Partial<PaymentData> = {},
): PaymentData {
  return {
    orderId: createUuid(),
    amount: '50',
    at: '2027-01-09',
    ...overrides,
  };
}
