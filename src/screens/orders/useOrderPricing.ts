import { removeProductPrice } from '../../domain/orders/orderCurrency';
import type { Charge, ProductSnapshot } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { useOrderEditor } from './OrderEditorContext';

interface OrderPricing {
  /** The charges of a new curtain line. */
  defaultCharges: Charge[];
  /** Returns `product` as a row of the order takes it. */
  adaptProduct: (product: ProductSnapshot) => ProductSnapshot;
}

/** The account's prices apply only to an order in the account's currency. */
export function useOrderPricing(): OrderPricing {
  const { currency, charges } = useSettings();
  const { summary } = useOrderEditor();
  return summary.data.currency === currency
    ? { defaultCharges: charges, adaptProduct: product => product }
    : { defaultCharges: [], adaptProduct: removeProductPrice };
}
