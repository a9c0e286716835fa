import { groupByKey } from '../../../domain/grouping';
import type { Customer, Scheme } from '../../../domain/records';
import {
  groupOptions,
  type FindScheme,
  type OptionGroup,
} from '../../../domain/schemes/options';
import { sortByText } from '../../../domain/sorting';

interface CustomerSection {
  customer: Customer | undefined;
  /** Empty when the customer's schemes follow in rows of their own. */
  schemes: Scheme[];
}

/** One full-width row of the list. */
export type SchemeRow = { key: string } & (
  | { type: 'customers'; sections: CustomerSection[] }
  | { type: 'options'; group: OptionGroup }
  | { type: 'tiles'; schemes: Scheme[] }
);

interface RowInput {
  schemes: readonly Scheme[];
  columnCount: number;
  findScheme: FindScheme;
}

/** A single scheme fills the last row of tiles even across a group, so that the grid has no gaps. */
export function buildRecentRows({
  schemes,
  columnCount,
  findScheme,
}: RowInput): SchemeRow[] {
  const rows: SchemeRow[] = [];
  let tiles: Scheme[] = [];
  for (const group of groupOptions(schemes, findScheme)) {
    if (group.options.length > 1) {
      rows.push({ type: 'options', key: group.options[0].id, group });
    } else if (tiles.length % columnCount === 0) {
      tiles = [group.latest];
      rows.push({ type: 'tiles', key: group.latest.id, schemes: tiles });
    } else {
      tiles.push(group.latest);
    }
  }
  return rows;
}

/**
 * Customers are in the order of their names; schemes without a customer come last. Consecutive
 * customers share a row where their tiles fit in it.
 */
export function buildCustomerRows({
  customersById,
  ...input
}: RowInput & { customersById: ReadonlyMap<string, Customer> }): SchemeRow[] {
  const schemesByCustomer = groupByKey(input.schemes, scheme =>
    customersById.get(scheme.data.customerId ?? ''),
  );
  const customers = [...schemesByCustomer.keys()].filter(
    customer => customer !== undefined,
  );
  const sortedCustomers = sortByText(customers, customer => customer.data.name);

  const rows: SchemeRow[] = [];
  let sections: CustomerSection[] = [];
  let freeColumnCount = 0;
  for (const customer of [...sortedCustomers, undefined]) {
    const schemes = schemesByCustomer.get(customer);
    if (!schemes) {
      continue;
    }
    const key = customer?.id ?? 'none';
    const customerRows = buildRecentRows({ ...input, schemes });
    const [firstRow] = customerRows;
    if (customerRows.length > 1 || firstRow.type !== 'tiles') {
      rows.push(
        { type: 'customers', key, sections: [{ customer, schemes: [] }] },
        ...customerRows,
      );
      freeColumnCount = 0;
      continue;
    }
    if (schemes.length > freeColumnCount) {
      sections = [];
      freeColumnCount = input.columnCount;
      rows.push({ type: 'customers', key, sections });
    }
    sections.push({ customer, schemes: firstRow.schemes });
    freeColumnCount -= schemes.length;
  }
  return rows;
}
