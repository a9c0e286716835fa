import type { ProductCategory, Unit } from '../../records';
import { normalizeSearchText } from '../../search';

/** The headers that name each field, from the most to the least specific. */
const HEADERS_BY_FIELD = {
  name: [
    'product name',
    'name',
    'item name',
    'product',
    'title',
    'design',
    'fabric',
    'item',
    'description',
  ],
  model: [
    'model',
    'model number',
    'model no',
    'sku',
    'product code',
    'item code',
    'code',
    'article number',
    'item number',
    'item no',
    'reference',
    'ref',
  ],
  price: [
    'price',
    'unit price',
    'retail price',
    'regular price',
    'selling price',
    'list price',
    'rrp',
    'retail',
  ],
  category: ['category', 'categories', 'product type', 'type'],
  unit: ['unit', 'units', 'uom', 'unit of measure', 'sold by', 'per'],
  rollWidthM: ['roll width', 'fabric width', 'usable width', 'width'],
  rollLengthM: ['roll length', 'length'],
  patternRepeatM: ['pattern repeat', 'vertical repeat', 'repeat'],
  fixedHeight: ['fixed height', 'railroaded'],
  notes: [
    'notes',
    'note',
    'comments',
    'remarks',
    'details',
    'description',
    'short description',
  ],
};

export type ImportField = keyof typeof HEADERS_BY_FIELD;

export const IMPORT_FIELDS = Object.keys(HEADERS_BY_FIELD) as ImportField[];

/** The index of the column that holds each imported field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Ignores case, accents, spaces, punctuation and a plural "s". */
function normalizeTerm(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9]/g, '')
    .replace(/s$/, '');
}

function createTermParser<Value extends string>(
  termsByValue: Record<Value, string[]>,
): (text: string) => Value | undefined {
  const valuesByTerm = new Map<string, Value>();
  for (const value of Object.keys(termsByValue) as Value[]) {
    for (const term of [value, ...termsByValue[value]]) {
      valuesByTerm.set(normalizeTerm(term), value);
    }
  }
  return text => valuesByTerm.get(normalizeTerm(text));
}

export const parseCategory = createTermParser<ProductCategory>({
  curtainFabric: ['fabric', 'curtain', 'drapery', 'lining'],
  sheer: ['voile'],
  wallpaper: [],
  wallCloth: ['wall fabric'],
  panelFinish: ['panel', 'wall panel'],
  flooring: ['floor', 'carpet'],
  tile: ['floor tile'],
  ceiling: [],
  featureWall: [],
  furniture: [],
  accessory: ['accessories'],
});

export const parseUnit = createTermParser<Unit>({
  m: ['metre', 'meter', 'mtr', 'lm', 'linear metre', 'linear meter'],
  roll: [],
  m2: [
    'sq m',
    'm sq',
    'square metre',
    'square meter',
    'metre squared',
    'meter squared',
  ],
  piece: ['each', 'ea', 'pc', 'item', 'unit'],
  set: [],
});

export const parseYesOrNo = createTermParser({
  yes: ['y', 'true', '1', 'x'],
  no: ['n', 'false', '0'],
});

const PRICE_UNIT_PATTERN =
  /(?:[\s_(](?:or per|per|or)[\s_]|\/)\s*((?:sq\.?|square|linear)?[\s_]?[a-z0-9^]+(?: sq\w*)?)/gi;
const IMPERIAL_UNIT_PATTERN = /(yard|yd|foot|ft)$/i;

/** "Price per unit" suits any product, so a piece is not a measure. */
function isMeasure(text: string): boolean {
  const unit = parseUnit(text);
  return unit ? unit !== 'piece' : IMPERIAL_UNIT_PATTERN.test(text);
}

/** Returns "metre" for "Price per metre". Of several, as in "Price per m/roll", `preferredUnit` wins. */
export function findPriceUnitText(
  priceHeader: string,
  preferredUnit: Unit,
): string {
  const texts = Array.from(
    priceHeader.matchAll(PRICE_UNIT_PATTERN),
    match => match[1],
  );
  return (
    texts.find(text => parseUnit(text) === preferredUnit) ??
    texts.find(isMeasure) ??
    ''
  );
}

/** Matches a trailing qualifier, as in "Width (cm)", "width_cm", "Price per metre" or "Price GBP". */
const HEADER_QUALIFIER_PATTERN =
  /[([/].*|[\s_](per|inc|incl|ex|excl)[\s_.].*|[\s_-](mm|cm|m|inches|ft|yd|usd|eur|gbp)$/is;

export function matchColumns(headers: readonly string[]): ColumnMapping {
  const terms = headers.map(header =>
    normalizeTerm(
      header.normalize('NFKC').replace(HEADER_QUALIFIER_PATTERN, ''),
    ),
  );
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = [...HEADERS_BY_FIELD[field], field]
      .map(header => terms.indexOf(normalizeTerm(header)))
      .find(index => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  return mapping;
}
