import { groupByKey } from '../../../domain/grouping';
import type { Customer, Scheme } from '../../../domain/records';
import {
  groupOptions,
  type FindScheme,
  type OptionGroup,
} from '../../../domain/schemes/options';
import { sortByText } from '../../../domain/sorting';

/** One full-width row of the list. */
export type SchemeRow = { key: string } & (
  | { type: 'customer'; customer: Customer | undefined }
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

/** Customers are in the order of their names; schemes without a customer come last. */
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
  return [
    ...sortByText(customers, customer => customer.data.name),
    undefined,
  ].flatMap((customer): SchemeRow[] => {
    const schemes = schemesByCustomer.get(customer);
    return schemes
      ? [
          { type: 'customer', key: customer?.id ?? 'none', customer },
          ...buildRecentRows({ ...input, schemes }),
        ]
      : [];
  });
}
