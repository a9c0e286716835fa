import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '../design-system';

/** Replaces the order and quote screens when another device has deleted the order. */
export function MissingOrderScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <UnavailableScreen
      testID="missing-order"
      icon={ReceiptText}
      title={t('orders.missingTitle')}
      message={t('orders.missingMessage')}
    />
  );
}
