import { useMemo } from 'react';
import { selectArchivedCustomers } from '../../../domain/customers/customers';
import type { Customer, Scheme } from '../../../domain/records';
import { createSearchIndex, searchItems } from '../../../domain/search';
import { useDeletedRecords } from '../../../hooks/useDeletedRecords';
import { useFocusedValue } from '../../../hooks/useFocusedValue';
import { useRecords } from '../../../hooks/useRecords';

interface SchemeSearch {
  matches: readonly Scheme[];
  customersById: ReadonlyMap<string, Customer>;
}

/** Searches schemes by their name, their customer, and their products' names and models. */
export function useSchemeSearch(
  schemes: readonly Scheme[],
  query: string,
): SchemeSearch {
  const customers = useRecords('customer');
  const deletedCustomers = useDeletedRecords('customer');
  const orders = useFocusedValue(useRecords('order'));
  const hasQuery = query.trim() !== '';

  const customersById = useMemo(
    () =>
      new Map(
        [
          ...customers,
          ...selectArchivedCustomers(deletedCustomers, orders),
        ].map(customer => [customer.id, customer]),
      ),
    [customers, deletedCustomers, orders],
  );
  const index = useMemo(
    () =>
      hasQuery &&
      createSearchIndex(schemes, ({ data }) => [
        data.name,
        customersById.get(data.customerId ?? '')?.data.name,
        ...data.layers
          .flatMap(layer => layer.productSnapshots)
          .flatMap(({ name, model }) => [name, model]),
      ]),
    [customersById, hasQuery, schemes],
  );
  const matches = useMemo(
    () => (index ? searchItems(index, query) : schemes),
    [index, query, schemes],
  );
  return { matches, customersById };
}
