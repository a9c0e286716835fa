import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '../design-system';

/** Replaces the order and quote screens when another device has deleted the order. */
export function MissingOrder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen testID="missing-order-screen">
      <Header title={t('orders.title')} onBack={navigation.goBack} />
      <EmptyState
        testID="missing-order"
        icon={ReceiptText}
        title={t('orders.missingTitle')}
        message={t('orders.missingMessage')}
      />
    </Screen>
  );
}
