import Big from 'big.js';

import { getMaximum } from '../decimal';
import { roundMoney } from '../money';
import { sumAmounts } from '../pricing/pricedRow';
import type { DecimalString, OrderStatus } from '../records';

export interface Balance {
  state: 'due' | 'paidInFull' | 'overpaid' | 'nothingDue';
  paid: DecimalString;
  outstanding: DecimalString;
  overpaid: DecimalString;
}

interface BalanceInput {
  total: DecimalString;
  payments: readonly { amount: DecimalString }[];
  status: OrderStatus;
  currency: string;
}

function getBalanceState(
  total: DecimalString,
  paid: DecimalString,
  status: OrderStatus,
): Balance['state'] {
  if (Big(paid).gt(total)) {
    return 'overpaid';
  }
  if (status === 'cancelled' || Big(total).eq(0)) {
    return 'nothingDue';
  }
  return Big(paid).eq(total) ? 'paidInFull' : 'due';
}

export function calculateBalance({
  total,
  payments,
  status,
  currency,
}: BalanceInput): Balance {
  const paid = sumAmounts(payments, currency);
  const state = getBalanceState(total, paid, status);
  const unpaid = Big(total).minus(paid);
  return {
    state,
    paid,
    outstanding: roundMoney({ amount: state === 'due' ? unpaid : 0, currency }),
    overpaid: roundMoney({ amount: getMaximum(unpaid.neg(), 0), currency }),
  };
}

/** An overpaid order still accepts an edit that does not lower its total. */
export function isTotalChangeAllowed({
  previousTotal,
  nextTotal,
  paid,
}: {
  previousTotal: DecimalString;
  nextTotal: DecimalString;
  paid: DecimalString;
}): boolean {
  return Big(nextTotal).gte(paid) || Big(nextTotal).gte(previousTotal);
}
