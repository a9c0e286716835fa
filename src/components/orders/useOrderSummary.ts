import { useMemo } from 'react';

import {
  summarizeOrder,
  type OrderSummary,
} from '../../domain/orders/summarizeOrder';
import type { Order } from '../../domain/records';
import { useChildRecords } from '../../hooks/useChildRecords';
import { useRecord } from '../../hooks/useRecord';

export function useOrderSummary({
  id,
  data,
}: Pick<Order, 'id' | 'data'>): OrderSummary {
  const status = useRecord('orderStatus', id)?.data.status;
  const payments = useChildRecords('payment', id);
  return useMemo(
    () => summarizeOrder({ id, data, status, payments }),
    [id, data, status, payments],
  );
}
