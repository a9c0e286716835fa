import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  Screen,
  UnavailableScreen,
} from '../../components/design-system';
import { useCustomer } from '../../hooks/useCustomer';
import { CustomerDetail } from './CustomerDetail';
import { CustomerMenu } from './CustomerMenu';

export function CustomerDetailScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useCustomer(route.params.customerId);

  if (!customer) {
    return (
      <UnavailableScreen
        testID="customer-missing"
        icon={UserX}
        title={t('customers.detail.missingTitle')}
        message={t('customers.detail.missingMessage')}
      />
    );
  }
  return (
    <Screen testID="customer-screen">
      <Header
        onBack={navigation.goBack}
        actions={
          <CustomerMenu customer={customer} onDeleted={navigation.goBack} />
        }
      />
      <CustomerDetail customer={customer} />
    </Screen>
  );
}
