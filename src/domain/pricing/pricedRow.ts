import Big from 'big.js';

import { sumDecimals } from '../decimal';
import { roundMoney } from '../money';
import type {
  CurtainPart,
  DecimalString,
  OrderData,
  ProductSnapshot,
  Unit,
} from '../records';

/** The values that an order copies from the settings when it is created. */
export type PricingTerms = Pick<
  OrderData,
  'currency' | 'taxRate' | 'allowances'
>;

type RowRole = CurtainPart['role'] | 'join' | 'charge' | 'wall' | 'item';
export type RowUnit = Unit | 'panel' | 'window';

/** The reason why a row has no amount. */
export type RowBlocker =
  | 'missingProduct'
  | 'missingSize'
  | 'missingRollSize'
  | 'missingQuantity'
  | 'missingPrice'
  | 'missingPanelCount'
  | 'wallHigherThanRoll'
  | 'bandExceedsDrop';

/** A caution about a row that does have an amount. */
export type RowWarning =
  | 'belowCalculatedQuantity'
  | 'fabricTooShort'
  | 'noTrimmingMargin'
  | 'wallHigherThanCloth';

/** The intermediate values that explain a calculated quantity. */
export type RowWorking =
  | { method: 'panels'; panelCount: number; cutLengthM: DecimalString }
  | { method: 'fixedHeight'; panelCount: number }
  | { method: 'strips'; stripCount: number; stripsPerRoll: number }
  | { method: 'wallCloth'; clothLengthM: DecimalString };

export type RowUsage =
  | { quantity: DecimalString; working?: RowWorking; warning?: RowWarning }
  | { blocker: RowBlocker };

/** One product or charge: a row of the estimate, the order editor and the quote. */
export interface PricedRow {
  /** Unique within its line. */
  id: string;
  role: RowRole;
  /** Null until a product is chosen. */
  name: string | null;
  product: ProductSnapshot | null;
  quantity: DecimalString | null;
  calculatedQuantity: DecimalString | null;
  isQuantityEdited: boolean;
  unit: RowUnit;
  unitPrice: DecimalString | null;
  /** Null exactly when `blocker` is set. */
  amount: DecimalString | null;
  working: RowWorking | null;
  blocker: RowBlocker | null;
  warning: RowWarning | null;
}

interface RowInput {
  source: Pick<
    CurtainPart,
    'id' | 'product' | 'unitPrice' | 'quantityOverride'
  >;
  role: RowRole;
  name?: string;
  unit: RowUnit;
  usage: RowUsage;
  currency: string;
}

function findBlocker({ source, usage }: RowInput): RowBlocker | null {
  if ('blocker' in usage) {
    // A typed quantity replaces a failed calculation, but not a missing product.
    if (!source.quantityOverride || usage.blocker === 'missingProduct') {
      return usage.blocker;
    }
  }
  return source.unitPrice ? null : 'missingPrice';
}

function findWarning({ source, usage }: RowInput): RowWarning | null {
  if ('blocker' in usage) {
    return null;
  }
  // A typed quantity stays as it is when the sizes grow afterwards.
  const isBelowCalculated = Big(source.quantityOverride ?? usage.quantity).lt(
    usage.quantity,
  );
  return isBelowCalculated ? 'belowCalculatedQuantity' : usage.warning ?? null;
}

export function priceRow(input: RowInput): PricedRow {
  const { source, role, name, unit, usage, currency } = input;
  const calculated = 'blocker' in usage ? null : usage;
  const quantity = source.quantityOverride ?? calculated?.quantity ?? null;
  const unitPrice = source.unitPrice ?? null;
  const blocker = findBlocker(input);

  return {
    id: source.id,
    role,
    name: name ?? source.product?.name ?? null,
    product: source.product ?? null,
    quantity,
    calculatedQuantity: calculated?.quantity ?? null,
    isQuantityEdited: Boolean(source.quantityOverride),
    unit,
    unitPrice,
    amount:
      quantity && unitPrice && !blocker
        ? roundMoney({ amount: Big(quantity).times(unitPrice), currency })
        : null,
    working: calculated?.working ?? null,
    blocker,
    warning: findWarning(input),
  };
}

/** Sums the items that have an amount. */
export function sumAmounts(
  items: readonly { amount: DecimalString | null }[],
  currency: string,
): DecimalString {
  const amount = sumDecimals(items.map(item => item.amount ?? 0));
  return roundMoney({ amount, currency });
}
