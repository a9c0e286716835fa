import { v4 as createUuid } from 'uuid';

import type { CalendarDate, OrderData, SettingsData, Space } from '../records';

export function createSpace(name: string): Space {
  return {
    id: createUuid(),
    name,
    curtainLines: [],
    wallLines: [],
    itemLines: [],
  };
}

export function createOrder({
  customerId,
  space,
  settings,
  createdOn,
}: {
  customerId: string;
  space: Space;
  settings: SettingsData;
  createdOn: CalendarDate;
}): OrderData {
  return {
    customerId,
    schemeId: space.schemeId ?? null,
    createdOn,
    spaces: [space],
    discount: '0',
    currency: settings.currency,
    taxRate: settings.taxRate,
    allowances: settings.allowances,
  };
}

/** For example "270109-3F2A". Offline devices need no shared counter. */
export function getOrderReference({
  id,
  createdOn,
}: {
  id: string;
  createdOn: CalendarDate;
}): string {
  const shortDate = createdOn.replace(/-/g, '').slice(2);
  return `${shortDate}-${id.slice(-4).toUpperCase()}`;
}
