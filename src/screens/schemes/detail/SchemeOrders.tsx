import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/design-system';
import { OrderRow } from '../../../components/orders/OrderRow';
import { useRecords } from '../../../hooks/useRecords';

export function SchemeOrders({
  schemeId,
}: {
  schemeId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const orders = useRecords('order').filter(({ data }) =>
    data.spaces.some(space => space.schemeId === schemeId),
  );
  if (orders.length === 0) {
    return null;
  }
  return (
    <Section title={t('schemes.detail.orders')}>
      {orders.map(order => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Section>
  );
}
