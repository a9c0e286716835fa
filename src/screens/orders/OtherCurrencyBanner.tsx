import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useDialog } from '../../components/design-system';
import { updatePrices } from '../../domain/orders/updatePrices';
import { priceOrder } from '../../domain/pricing/priceOrder';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { useOrderEditor } from './OrderEditorContext';

/** For an order whose currency is no longer the account's. */
export function OtherCurrencyBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { confirmAction } = useDialog();
  const { summary, applyEdit } = useOrderEditor();
  const products = useRecords('product');
  const settings = useSettings();
  const { currency } = settings;
  const { data, priced, status, payments } = summary;
  const label = t('settings.money.change', { currency });
  // A payment has no currency of its own, so changing the order's would change what was paid.
  const canChangeCurrency = status === 'draft' && payments.length === 0;

  async function changeCurrency(): Promise<void> {
    const { total } = priceOrder(
      updatePrices({ order: data, products, settings }),
    );
    const isConfirmed = await confirmAction({
      title: t('orders.otherCurrency.question', { currency }),
      message: t('orders.otherCurrency.explanation', {
        previousTotal: formatMoney(priced.total, data.currency),
        total: formatMoney(total),
      }),
      confirmLabel: label,
    });
    if (isConfirmed) {
      await applyEdit(
        order => updatePrices({ order, products, settings }),
        t('orders.outdated.done'),
      );
    }
  }

  return (
    <Banner
      testID="order-other-currency"
      tone="neutral"
      icon={Coins}
      title={t('orders.otherCurrency.title', { orderCurrency: data.currency })}
      message={t('orders.otherCurrency.message', { currency })}
      actions={
        canChangeCurrency
          ? [
              {
                testID: 'order-change-currency',
                label,
                onPress: changeCurrency,
              },
            ]
          : []
      }
    />
  );
}
