import type { Customer, CustomerData, CustomerType, Order } from '../records';
import { createSearchIndex, searchItems, type SearchIndex } from '../search';
import { sortByText } from '../sorting';

export const CUSTOMER_TYPES: readonly CustomerType[] = [
  'prospective',
  'key',
  'purchased',
];

const PHONE_QUERY_PATTERN = /^[\d\s()+./-]*\d[\d\s()+./-]*$/;

export function createCustomerData(name: string): CustomerData {
  return { name: name.trim(), type: 'prospective', archived: false };
}

/** A customer deleted on one device while another added an order counts as archived. */
export function selectArchivedCustomers(
  customers: readonly Customer[],
  orders: readonly Order[],
): Customer[] {
  const customerIdsWithOrders = new Set(
    orders.map(order => order.data.customerId),
  );
  return customers.filter(customer =>
    customer.deleted
      ? customerIdsWithOrders.has(customer.id)
      : customer.data.archived,
  );
}

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Indexes the customers in the order of their names. */
export function createCustomerIndex(
  customers: readonly Customer[],
): SearchIndex<Customer> {
  return createSearchIndex(
    sortByText(customers, customer => customer.data.name),
    ({ data }) => [data.name, data.address, extractDigits(data.phone ?? '')],
  );
}

export function searchCustomers(
  index: SearchIndex<Customer>,
  query: string,
): readonly Customer[] {
  const textMatches = searchItems(index, query);
  if (!PHONE_QUERY_PATTERN.test(query.normalize('NFKC'))) {
    return textMatches;
  }
  // Without its trunk prefix, "07700 900123" also matches "+44 7700 900123".
  const digits = extractDigits(query).replace(/^0+(?=\d{3})/, '');
  return [...new Set([...searchItems(index, digits), ...textMatches])];
}
