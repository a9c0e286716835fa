import { v4 as createUuid } from 'uuid';
import type { CustomerData, FollowUpData } from '../../domain/records';

export function buildCustomerData(
  overrides: Partial<CustomerData> = {},
): CustomerData {
  return {
    name: 'Mara Ellis',
    type: 'prospective',
    archived: false,
    ...overrides,
  };
}

export function buildFollowUpData(
  overrides: Partial<FollowUpData> = {},
): FollowUpData {
  return {
    customerId: createUuid(),
    stage: 'preSale',
    text: 'Bring linen samples',
    at: '2027-01-04',
    ...overrides,
  };
}
