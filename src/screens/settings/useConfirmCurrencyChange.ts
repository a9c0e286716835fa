import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/design-system';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useSettings';

/** Returns a function that shows what a new currency does to existing amounts, and resolves whether to proceed. */
export function useConfirmCurrencyChange(): (
  currency: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { confirmAction } = useDialog();
  const { recordStore } = useAccountServices();
  const { charges } = useSettings();

  return async currency => {
    const example =
      recordStore.getRecords('product').at(0)?.data ?? charges.at(0);
    const paragraphs = [
      example &&
        t('settings.money.pricesKeepNumbers', {
          name: example.name,
          previousPrice: formatMoney(example.price),
          price: formatMoney(example.price, currency),
        }),
      recordStore.getRecords('order').length > 0 &&
        t('settings.money.ordersKeepCurrency'),
    ].filter(Boolean);
    return (
      paragraphs.length === 0 ||
      confirmAction({
        title: t('settings.money.changeTitle', { currency }),
        message: paragraphs.join('\n\n'),
        confirmLabel: t('settings.money.change', { currency }),
      })
    );
  };
}
