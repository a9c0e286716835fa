import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/design-system';
import type { Customer } from '../../domain/records';
import { useContactLinks } from './useContactLinks';

export function CustomerContact({
  customer,
}: {
  customer: Customer;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDialer, openMap } = useContactLinks();
  const { phone, address } = customer.data;

  if (phone || address) {
    return (
      <ListGroup>
        {phone ? (
          <ListRow
            testID="customer-phone"
            icon={Phone}
            title={phone}
            onPress={() => openDialer(phone)}
          />
        ) : null}
        {address ? (
          <ListRow
            testID="customer-address"
            icon={MapPin}
            title={address}
            onPress={() => openMap(address)}
          />
        ) : null}
      </ListGroup>
    );
  }
  if (customer.deleted || customer.isReadOnly) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        testID="customer-add-contact"
        icon={Plus}
        title={t('customers.detail.addContact')}
        onPress={() =>
          navigation.navigate('CustomerForm', { customerId: customer.id })
        }
      />
    </ListGroup>
  );
}
