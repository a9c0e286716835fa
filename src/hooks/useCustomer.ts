import type { Customer } from '../domain/records';
import { findCustomer } from '../services/customers/findCustomer';
import { useStoreSelector } from './useStoreSelector';

export function useCustomer(
  customerId: string | null | undefined,
): Customer | undefined {
  return useStoreSelector(({ recordStore }) =>
    findCustomer(recordStore, customerId),
  );
}
