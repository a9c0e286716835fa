import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { addDays, getToday } from '../../src/domain/dates';
import { convertLayersToLines } from '../../src/domain/orders/convertLayersToLines';
import { createOrder } from '../../src/domain/orders/createOrder';
import { fillComputedFields } from '../../src/domain/orders/orderEdits';
import { createSchemeSpace } from '../../src/domain/orders/createSchemeSpace';
import { estimateScheme } from '../../src/domain/pricing/estimate';
import type {
  OrderStatus,
  Scheme,
  SettingsData,
} from '../../src/domain/records';
import type { SeedRecord } from '../AccountSeeder';
import { CUSTOMER_IDS } from './demoCustomers';
import type { DemoDesign } from './demoDesigns';

interface DemoOrder {
  spaceName: string;
  status: OrderStatus;
  paidShare: number;
}

const ORDER_BY_DESIGN_SLUG: Partial<Record<string, DemoOrder>> = {
  linen: { spaceName: 'Living room', status: 'confirmed', paidShare: 0.5 },
  'guest-room': {
    spaceName: 'Guest room',
    status: 'inProduction',
    paidShare: 0.5,
  },
  chapel: { spaceName: 'Reading room', status: 'draft', paidShare: 0 },
  hotel: { spaceName: 'Room 4', status: 'installed', paidShare: 0.3 },
  'drawing-room': { spaceName: 'Drawing room', status: 'closed', paidShare: 1 },
};

/** Returns the order, status and payment of a design, or nothing for one that was not ordered. */
export function createOrderRecords(
  design: DemoDesign,
  scheme: Pick<Scheme, 'id' | 'data'>,
  settings: SettingsData,
): SeedRecord[] {
  const demoOrder = ORDER_BY_DESIGN_SLUG[design.slug];
  if (!demoOrder) {
    return [];
  }
  const { spaceName, status, paidShare } = demoOrder;
  const { layers } = scheme.data;
  const orderId = randomUUID();
  const createdOn = addDays(getToday(), -design.ageDays);
  const space = {
    ...createSchemeSpace({
      scheme,
      roomOptions: [],
      lines: convertLayersToLines({ layers, settings }),
      imageKey: null,
    }),
    name: spaceName,
  };
  const order = createOrder({
    customerId: CUSTOMER_IDS[design.customer],
    space,
    settings,
    createdOn,
  });
  const records: SeedRecord[] = [
    { type: 'order', id: orderId, data: fillComputedFields(order) },
    { type: 'orderStatus', id: orderId, data: { status } },
  ];
  if (paidShare > 0) {
    const amount = Big(estimateScheme({ layers, settings }).total)
      .times(paidShare)
      .toFixed(2);
    records.push({
      type: 'payment',
      data: { orderId, amount, at: createdOn, note: 'Bank transfer' },
    });
  }
  return records;
}
