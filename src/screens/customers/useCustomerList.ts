import { useMemo } from 'react';
import {
  createCustomerIndex,
  searchCustomers,
  selectArchivedCustomers,
} from '../../domain/customers/customers';
import type { Customer, CustomerType } from '../../domain/records';
import { useDeletedRecords } from '../../hooks/useDeletedRecords';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useRecords } from '../../hooks/useRecords';

export type CustomerFilter = 'all' | 'archived' | CustomerType;

interface CustomerList {
  /** The customers that match the filter and the query, by name. */
  customers: readonly Customer[];
  totalCount: number;
  archivedCount: number;
}

export function useCustomerList(
  filter: CustomerFilter,
  query: string,
): CustomerList {
  const liveCustomers = useFocusedValue(useRecords('customer'));
  const deletedCustomers = useDeletedRecords('customer');
  const orders = useFocusedValue(useRecords('order'));

  const activeCustomers = useMemo(
    () => liveCustomers.filter(({ data }) => !data.archived),
    [liveCustomers],
  );
  const archivedCustomers = useMemo(
    () =>
      selectArchivedCustomers([...liveCustomers, ...deletedCustomers], orders),
    [deletedCustomers, liveCustomers, orders],
  );
  const index = useMemo(
    () =>
      createCustomerIndex(
        filter === 'archived'
          ? archivedCustomers
          : activeCustomers.filter(
              ({ data }) => filter === 'all' || data.type === filter,
            ),
      ),
    [activeCustomers, archivedCustomers, filter],
  );
  const customers = useMemo(
    () => searchCustomers(index, query),
    [index, query],
  );

  return {
    customers,
    totalCount: activeCustomers.length + archivedCustomers.length,
    archivedCount: archivedCustomers.length,
  };
}
