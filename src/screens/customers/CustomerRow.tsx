import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CustomerCard } from '../../components/customers/CustomerCard';
import { PendingBadge } from '../../components/media/PendingBadge';
import type { Customer } from '../../domain/records';
import { colors, spacing } from '../../theme/theme';
import { CustomerTypeBadge } from './CustomerTypeBadge';

interface CustomerRowProps {
  customer: Customer;
  isSelected: boolean;
  onPress: () => void;
}

export function CustomerRow({
  customer,
  isSelected,
  onPress,
}: CustomerRowProps): ReactElement {
  const { name, address, phone, type } = customer.data;
  return (
    <CustomerCard
      testID="customer-row"
      name={name}
      caption={address ?? phone}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <PendingBadge isPending={customer.isPending} />
      <CustomerTypeBadge type={type} />
    </CustomerCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  selected: { borderColor: colors.primary },
});
