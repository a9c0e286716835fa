import Big from 'big.js';
import type { TFunction } from 'i18next';

import type { OrderSummary } from '../../domain/orders/summarizeOrder';
import type { DecimalString } from '../../domain/records';
import type { Formatter } from '../../hooks/useFormat';
import type { QuoteContent } from '../../rendering/quote/quoteContent';

/** The total, paid and outstanding figures, worded once for the order screens and the quote. */
export function getBalanceFigures(
  { data, priced, balance }: OrderSummary,
  t: TFunction,
  { formatMoney }: Formatter,
): Pick<QuoteContent, 'total' | 'paid' | 'outstanding'> {
  function formatTotal(amount: DecimalString): string {
    const value = formatMoney(amount, data.currency);
    const isApproximate =
      priced.incompleteLines.length > 0 && Big(amount).gt(0);
    return isApproximate ? t('pricing.approximate', { value }) : value;
  }
  const remainder = balance.state === 'overpaid' ? 'overpaid' : 'outstanding';

  return {
    total: {
      label: t('orders.totals.total'),
      value: formatTotal(priced.total),
    },
    paid: {
      label: t(
        balance.state === 'paidInFull'
          ? 'orders.totals.paidInFull'
          : 'orders.totals.paid',
      ),
      value: formatMoney(balance.paid, data.currency),
    },
    outstanding: {
      label: t(`orders.totals.${remainder}`),
      value: formatTotal(balance[remainder]),
      isSettled: Big(balance[remainder]).eq(0),
    },
  };
}
