import isDeepEqual from 'fast-deep-equal';
import { groupByKey } from '../../grouping';
import type { Product, ProductData } from '../../records';
import { normalizeSearchText } from '../../search';
import { applyRow, createProductFromRow, type CellRefusal } from './productRow';
import { getCell, type ImportOptions } from './importOptions';
import type { PriceListRow } from './parsePriceList';
import { parseCategory } from './vocabulary';

const TOTAL_PATTERN = /^(sub|grand)?[ -]?totals?:?$/i;

export type RowRefusal =
  | CellRefusal
  | { code: 'repeated'; firstRowNumber: number }
  | { code: 'extraCells' | 'total' | 'severalMatches' | 'readOnly' };

export interface AcceptedRow {
  rowNumber: number;
  action: 'create' | 'update' | 'keep';
  /** The existing product that the row matches. */
  product?: Product;
  data: ProductData;
}

export interface RefusedRow {
  rowNumber: number;
  /** The row's name or model, which can be empty. */
  label: string;
  refusal: RowRefusal;
}

export interface ImportPlan {
  acceptedRows: AcceptedRow[];
  refusedRows: RefusedRow[];
}

/** A product is identified by its model or, without one, by its category and name. */
function createMatchKey({
  model,
  category,
  name,
}: Pick<ProductData, 'model' | 'category' | 'name'>): string {
  return normalizeSearchText(
    model ? `model:${model}` : `${category}:${name}`,
  ).replace(/\s+/g, ' ');
}

/** Decides what each row does to the catalogue. Rows are added singly, so a caller can yield between them. */
export class ImportPlanner {
  readonly plan: ImportPlan = { acceptedRows: [], refusedRows: [] };
  private readonly productsByKey: Map<string, Product[]>;
  private readonly rowNumbersByKey = new Map<string, number>();

  constructor(
    private readonly headers: readonly string[],
    private readonly options: ImportOptions,
    products: readonly Product[],
  ) {
    this.productsByKey = groupByKey(products, product =>
      createMatchKey(product.data),
    );
  }

  addRow(row: PriceListRow): void {
    const { mapping } = this.options;
    const result = this.evaluateRow(row);
    if ('code' in result) {
      const label =
        getCell(row, mapping, 'name') || getCell(row, mapping, 'model');
      this.plan.refusedRows.push({
        rowNumber: row.rowNumber,
        label,
        refusal: result,
      });
    } else {
      this.plan.acceptedRows.push(result);
    }
  }

  private evaluateRow(row: PriceListRow): AcceptedRow | RowRefusal {
    const { headers, options } = this;
    const { mapping, defaultCategory } = options;
    // An unquoted delimiter, as in 1,200, shifts every later cell.
    if (row.cells.slice(headers.length).some(Boolean)) {
      return { code: 'extraCells' };
    }
    if (TOTAL_PATTERN.test(getCell(row, mapping, 'name'))) {
      return { code: 'total' };
    }

    const rowCategory = parseCategory(getCell(row, mapping, 'category'));
    const key = createMatchKey({
      model: getCell(row, mapping, 'model'),
      name: getCell(row, mapping, 'name'),
      category: rowCategory ?? defaultCategory,
    });
    const firstRowNumber = this.rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      return { code: 'repeated', firstRowNumber };
    }

    const matches = this.productsByKey.get(key) ?? [];
    const product = matches.at(0);
    if (matches.length > 1) {
      return { code: 'severalMatches' };
    }
    if (product?.isReadOnly) {
      return { code: 'readOnly' };
    }

    const input = { row, headers, options };
    const result = product
      ? applyRow(
          { ...product.data, category: rowCategory ?? product.data.category },
          input,
        )
      : createProductFromRow(rowCategory ?? defaultCategory, input);
    if ('refusal' in result) {
      return result.refusal;
    }

    const { rowNumber } = row;
    const { data } = result;
    this.rowNumbersByKey.set(key, rowNumber);
    if (!product) {
      return { rowNumber, action: 'create', data };
    }
    const action = isDeepEqual(data, product.data) ? 'keep' : 'update';
    return { rowNumber, action, product, data };
  }
}
